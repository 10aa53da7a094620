import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { bringForward, listOldStands } from '@/domain/commands/bring-forward';
import { hasOldFigures } from '@/domain/rules/figures-this-year';
import type { ListedStand } from '@/domain/stand-list/listed-stand';
import { currentRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { ask, choose } from '@/store/QuestionStore';
import { changeStandFilter } from '@/store/StandFilterStore';
import { describeWood } from '@/utils/describe-treatment';

interface Props {
  readonly listed: readonly ListedStand[];
}

/** Says how many of the listed stands have old figures, and brings them all up to this year. */
export function BringAllForward({ listed }: Props): ReactElement | null {
  const texts = useTexts();
  const { work, common } = texts;
  const format = useFormat();
  const save = useSave();
  const thisYear = new Date().getFullYear();
  const stands = listed.map(({ stand }) => stand);
  const oldIds = stands.filter((stand) => hasOldFigures(stand, thisYear)).map(({ id }) => id);
  if (oldIds.length === 0) return null;

  async function confirmAndSave(): Promise<void> {
    const old = listOldStands(currentRecords(), oldIds, thisYear);
    const [noGrowth, ready] = partition(old, 'lacksGrowth');
    const noCurve = ready.filter(({ stand, figures }) => stand.meanHeightM && !figures.meanHeightM);
    const undated = stands.filter((stand) => !stand.inventoryYear && !!stand.volumeM3ha);
    const items = [
      ready.some(({ figures }) => figures.earlierFigures) && work.movedToEarlier,
      noCurve.length > 0 && work.withoutCurve(noCurve.length),
      noGrowth.length > 0 && work.skippedForGrowth(noGrowth.length),
      undated.length > 0 && work.skippedForYear(undated.length),
    ].filter((item) => item !== false);
    if (ready.length === 0) {
      const prompt = { title: work.noneReady, message: work.oneByOne, items };
      return void (await choose(prompt, [{ value: true, label: common.close, tone: 'grey' }]));
    }
    const [before, after] = (['stand', 'figures'] as const).map((side) =>
      sumBy(ready, (each) => (each[side].volumeM3ha ?? 0) * each.productiveHa),
    );
    const isAgreed = await ask({
      title: work.bringAllTitle(ready.length, thisYear),
      message: work.bringAllMessage(format.count(before), describeWood(after, texts, format)),
      items,
      confirmLabel: work.bringUpTitle,
    });
    const readyIds = ready.map(({ stand }) => stand.id);
    if (isAgreed) await save(bringForward(readyIds), { message: work.broughtUp(ready.length) });
  }

  return (
    <Notice tone="info" text={work.oldCount(oldIds.length)}>
      <Button tone="accent" label={work.bringAllUp} onPress={confirmAndSave} />
      {oldIds.length < listed.length && (
        <Button
          tone="tinted"
          label={work.showOld}
          onPress={() => changeStandFilter({ group: { label: work.oldFigures, standIds: oldIds } })}
        />
      )}
    </Notice>
  );
}
