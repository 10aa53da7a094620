import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { RELASCOPE_FACTORS, withFactor } from '@/domain/rules/relascope';
import type { BasalArea } from '@/domain/schema/sample-plot';
import { changeSetting, useSettings } from '@/hooks/useSettings';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { ask } from '@/store/QuestionStore';

/** The rows may have been typed or counted, so a new factor asks before it changes them. */
export function FactorChips({ rows }: { readonly rows: readonly BasalArea[] }): ReactElement {
  const { plots } = useTexts();
  const format = useFormat();
  const { setValue } = useFormContext();
  const factor = useSettings((settings) => settings.relascopeFactor);

  async function choose(next: number): Promise<void> {
    if (next === factor) return;
    await changeSetting('relascopeFactor', next);
    const question = {
      title: plots.recountTitle(format.number(next)),
      message: plots.recountMessage(format.number(factor)),
      confirmLabel: plots.recount,
      cancelLabel: plots.keepValues,
    };
    if (!rows.some((row) => row.basalAreaM2 > 0) || !(await ask(question))) return;
    for (const { species, basalAreaM2 } of rows) {
      setValue(`counts.${species}`, withFactor(basalAreaM2, factor, next));
    }
  }

  return (
    <Labelled label={plots.factorHelp}>
      <Chips
        label={plots.factor}
        choices={RELASCOPE_FACTORS.map((value) => ({ value, label: `× ${format.number(value)}` }))}
        selected={[factor]}
        onPress={choose}
      />
    </Labelled>
  );
}
