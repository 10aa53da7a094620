import type { Texts } from '@/constants/translations/catalogue';
import { standAt } from '@/domain/geometry/stand-at';
import type { Position } from '@/domain/schema/polygon';
import { currentRecords } from '@/hooks/useRecords';
import { nameInStand } from '@/utils/describe-draft';

export function withStandAt(position: Position, name: string, texts: Texts): string {
  return nameInStand(name, standAt(currentRecords(), position), texts);
}
