import type { Texts } from '@/constants/translations/catalogue';
import { standAt } from '@/domain/geometry/stand-at';
import type { Position } from '@/domain/schema/polygon';
import { currentRecords } from '@/hooks/useRecords';

/** "Marker · Stand 12", or the name alone where there is no stand. */
export function withStandAt(position: Position, name: string, { terms }: Texts): string {
  const stand = standAt(currentRecords(), position);
  return stand ? `${name} · ${terms.standNamed(stand.number)}` : name;
}
