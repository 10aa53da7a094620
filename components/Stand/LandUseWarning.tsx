import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { fixLandUse } from '@/domain/commands/fix-land-use';
import { landUseMismatch } from '@/domain/rules/land-use';
import type { Stand } from '@/domain/schema/stand';
import { useChildren } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useFormat, useTexts } from '@/hooks/useTexts';

export function LandUseWarning({ stand }: { readonly stand: Stand }): ReactElement | null {
  const { stands } = useTexts();
  const format = useFormat();
  const save = useSave();
  const missingHa = landUseMismatch(stand, useChildren('landUseArea', stand.id));
  if (missingHa === undefined) return null;

  const total = format.hectares(stand.areaHa - missingHa);
  return (
    <Notice tone="warning" text={stands.landUseOff(total, format.hectares(stand.areaHa))}>
      <Button label={stands.fixLandUse} onPress={() => save(fixLandUse(stand.id))} />
    </Notice>
  );
}
