import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { FormScreen } from '@/components/Form/FormScreen';
import { NumberField } from '@/components/Form/NumberField';
import { TableField } from '@/components/Form/TableField';
import { AppText } from '@/components/Text/AppText';
import { FigureChange } from '@/components/Work/FigureChange';
import { bringForward, listOldStands, type OldStand } from '@/domain/commands/bring-forward';
import { changedFields } from '@/domain/commands/command';
import { forecastFigures, GROWING_FIGURES, type Lack } from '@/domain/rules/figures-this-year';
import { STAND_FIELDS } from '@/domain/schema/stand';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFigureCheck } from '@/hooks/useFigureCheck';
import { currentRecords } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';

import { GoneScreen } from './GoneScreen';

function BringForwardForm({ stand, productiveHa, lacks }: OldStand): ReactElement {
  const { terms, work } = useTexts();
  const format = useFormat();
  const checkFigures = useFigureCheck();
  const thisYear = new Date().getFullYear();
  const withoutGrowth = forecastFigures({ ...stand, growthM3ha: null }, productiveHa, thisYear);
  const isAsked = (name: Lack): boolean => withoutGrowth.lacks.includes(name);
  const schemaOf = (name: Lack): z.ZodType<number | null | undefined> =>
    STAND_FIELDS[name].schema.refine((value) => !isAsked(name) || typeof value === 'number');
  const schema = z.object({
    growthM3ha: schemaOf('growthM3ha'),
    meanHeightM: schemaOf('meanHeightM'),
  });
  const { form, title, initial, problem, submit, save } = useDraftForm({
    href: `/bring-forward?id=${stand.id}`,
    title: (each) => `${each.work.bringUpTitle} · ${each.terms.standNamed(stand.number)}`,
    schema,
    initial: { growthM3ha: stand.growthM3ha ?? null, meanHeightM: null },
    recordIds: [stand.id],
  });
  const typed = useWatch({ control: form.control });
  const growthM3ha = schema.shape.growthM3ha.safeParse(typed.growthM3ha).data;
  const meanHeightM = schema.shape.meanHeightM.safeParse(typed.meanHeightM).data;
  const { figures } = forecastFigures({ ...stand, growthM3ha }, productiveHa, thisYear, {
    meanHeightM,
  });

  const onSave = submit(async (given) => {
    if (await checkFigures(changedFields(initial, given)))
      await save(bringForward([stand.id], given), work.broughtUp(1));
  });

  return (
    <FormScreen title={title} form={form} problem={problem} onSave={onSave}>
      {isAsked('growthM3ha') && (
        <Card>
          {lacks.includes('growthM3ha') && <Notice tone="info" text={work.askGrowth} />}
          <TableField
            name="growthM3ha"
            autoFocus={lacks.includes('growthM3ha')}
            onSubmit={onSave}
          />
        </Card>
      )}
      <Card>
        <AppText variant="card" role="heading">
          {work.beforeAndAfter}
        </AppText>
        {(['inventoryYear', ...GROWING_FIGURES] as const).map((name) => (
          <FigureChange key={name} stand={stand} name={name}>
            {name === 'meanHeightM' && isAsked(name) ? (
              <NumberField
                hideLabel
                name={name}
                label={terms.fields[name]}
                spec={STAND_FIELDS[name]}
                onSubmit={onSave}
              />
            ) : (
              <AppText variant="figure">{format.number(figures[name])}</AppText>
            )}
          </FigureChange>
        ))}
        {isAsked('meanHeightM') && <Notice tone="info" text={work.askHeight} />}
        <AppText variant="secondary">{work.estimated}</AppText>
      </Card>
    </FormScreen>
  );
}

function OpenedForm({ id }: { readonly id: string }): ReactElement {
  const [[old]] = useState(() => listOldStands(currentRecords(), [id], new Date().getFullYear()));
  return old ? <BringForwardForm {...old} /> : <GoneScreen />;
}

export function BringForwardScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OpenedForm key={id} id={id} />;
}
