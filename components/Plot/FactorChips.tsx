import { useRef, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { recount, RELASCOPE_FACTORS, type Counts, type Recount } from '@/domain/rules/relascope';
import { withUnknown } from '@/domain/schema/unknown-values';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { choose } from '@/store/QuestionStore';

/** The rows may have been typed or counted, so a new factor asks before it changes them. */
export function FactorChips(): ReactElement {
  const { plots, terms } = useTexts();
  const format = useFormat();
  const { getValues, setValue } = useFormContext();
  const factor: number | null = useWatch({ name: 'relascopeFactor' });
  const lastRecount = useRef<Recount>(undefined);

  async function change(next: number): Promise<void> {
    if (next === factor) return;
    const counts: Counts = getValues('counts');
    // Without a factor of its own, nobody knows what the plot's rows were counted with.
    if (factor && Object.values(counts).some(Boolean)) {
      const prompt = {
        title: plots.recountTitle(format.number(next)),
        message: plots.recountMessage(format.number(factor)),
      };
      const answer = await choose(prompt, [
        { value: 'keep', label: plots.keepValues, tone: 'grey' },
        { value: 'recount', label: plots.recount },
        { value: undefined, tone: 'grey' },
      ]);
      if (!answer) return;
      if (answer === 'recount') {
        lastRecount.current = recount(counts, factor, next, lastRecount.current);
        setValue('counts', lastRecount.current.counts);
      }
    }
    setValue('relascopeFactor', next);
  }

  return (
    <Labelled label={factor ? plots.factorHelp : plots.noFactor}>
      <Chips
        label={terms.fields.relascopeFactor}
        choices={withUnknown<number>(RELASCOPE_FACTORS, factor ? [factor] : []).map((value) => ({
          value,
          label: `× ${format.number(value)}`,
        }))}
        selected={[factor]}
        onPress={change}
      />
    </Labelled>
  );
}
