import { router } from 'expo-router';

import { lineSvg } from '@/constants/line-looks';
import { colors, sizes } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { lengthM } from '@/domain/geometry/line';
import { findLinesNear } from '@/domain/geometry/lines-near';
import { standAt } from '@/domain/geometry/stand-at';
import type { PlanLine } from '@/domain/schema/plan-line';
import type { Position } from '@/domain/schema/polygon';
import { currentRecords } from '@/hooks/useRecords';
import { choose } from '@/store/QuestionStore';
import { selectTappedStand, useSelectionStore } from '@/store/SelectionStore';
import type { Format } from '@/utils/create-format';

const REACH_PX = 16;
/** Stands are tapped far more often than lines, so zoomed out a line takes few of their taps. */
const LONGEST_REACH_IN_STAND_M = 12;
const MOST_OFFERED = 8;

const STAND_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M4 7l9-3 7 5-2 10-12 1z" fill="${colors.accentTint}" stroke="${colors.accent}" stroke-width="1.5"/></svg>`;

const openLineForm = ({ id }: PlanLine): void => router.push(`/line?id=${id}`);

/** Selects the stand or opens the line at a tap, and asks when the tap may mean several. */
export async function tapPlan(
  position: Position,
  metresPerPixel: number,
  { terms, points }: Texts,
  format: Format,
): Promise<void> {
  const records = currentRecords();
  const stand = standAt(records, position);
  const isNewStand = !!stand && stand.id !== useSelectionStore.getState().standId;
  const reachM = Math.min(
    REACH_PX * metresPerPixel,
    isNewStand ? LONGEST_REACH_IN_STAND_M : Infinity,
  );
  const lines = findLinesNear(records, position, reachM).map(({ line }) => line);
  const select = (): void => selectTappedStand(stand?.id ?? null);
  if (lines.length === 0) return select();
  if (lines.length === 1 && !isNewStand) return openLineForm(lines[0]);

  const open = await choose({ title: points.whichOne }, [
    ...(isNewStand
      ? [{ value: select, label: terms.standNamed(stand.number), svg: STAND_SVG }]
      : []),
    ...lines.slice(0, MOST_OFFERED).map((line) => ({
      value: () => openLineForm(line),
      label: line.label || nameOf(terms.lineKinds, line.kind),
      detail: format.length(lengthM(line.geometry.coordinates)),
      svg: lineSvg(line.kind, sizes.target),
    })),
    { value: undefined, tone: 'grey' },
  ]);
  open?.();
}
