import type { ReactElement } from 'react';

import { FigureTile } from '@/components/Card/FigureTile';
import { Inline } from '@/components/Layout/Inline';
import type { Stand } from '@/domain/schema/stand';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { UNKNOWN } from '@/utils/create-format';

import { openStandForm } from './stand-links';

// prettier-ignore
const MAIN_FIELDS = ['siteIndex', 'ageYears', 'meanHeightM', 'volumeM3ha', 'basalAreaM2', 'meanDiameterCm'] as const;
const ALL_FIELDS = [...MAIN_FIELDS, 'stemsPerHa', 'cuttingClass', 'goalClass'] as const;

interface Props {
  readonly stand: Stand;
  readonly mainOnly?: boolean;
}

/** Each tile opens the form at its own field. */
export function StandFigures({ stand, mainOnly }: Props): ReactElement {
  const { terms } = useTexts();
  const format = useFormat();
  const units: Partial<Record<string, string>> = terms.units;
  return (
    <Inline>
      {(mainOnly ? MAIN_FIELDS : ALL_FIELDS).map((field) => {
        const value = stand[field];
        const decimals = field === 'basalAreaM2' ? 1 : undefined;
        return (
          <FigureTile
            key={field}
            small
            label={terms.fields[field]}
            value={typeof value === 'string' ? value || UNKNOWN : format.number(value, decimals)}
            unit={units[field]}
            onPress={() => openStandForm(stand.id, field)}
          />
        );
      })}
    </Inline>
  );
}
