import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { FigureTile } from '@/components/Card/FigureTile';
import { Inline } from '@/components/Layout/Inline';
import { STAND_FIELDS, STAND_FIGURES, type Stand } from '@/domain/schema/stand';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeValue, nameUnit } from '@/utils/describe-field';

import { openStandForm } from './stand-links';

/** Holds the longest Swedish label, and three fit across a phone or the tablet's panel. */
const TILE_WIDTH = 115;

/** Each tile opens the form at its own field. */
export function StandFigures({ stand }: { readonly stand: Stand }): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  return (
    <Inline>
      {STAND_FIGURES.map((name) => (
        <FigureTile
          key={name}
          small
          width={TILE_WIDTH * fontScale}
          label={texts.terms.fields[name]}
          value={describeValue(STAND_FIELDS[name], stand[name], texts, format)}
          unit={nameUnit(STAND_FIELDS[name], texts)}
          onPress={() => openStandForm(stand.id, name)}
        />
      ))}
    </Inline>
  );
}
