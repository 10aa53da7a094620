import { useLocalSearchParams } from 'expo-router';
import isNil from 'lodash/isNil';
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
import { FORECAST_FIGURES, forecastFigures } from '@/domain/rules/figures-this-year';
import { STAND_FIELDS } from '@/domain/schema/stand';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFigureCheck } from '@/hooks/useFigureCheck';
import { currentRecords } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { nameInStand } from '@/utils/describe-draft';
import { describeValue } from '@/utils/describe-field';

import { GoneScreen } from './GoneScreen';

function BringForwardForm({ stand, productiveHa, lacksGrowth }: OldStand): ReactElement {
  const texts = useTexts();
  const { terms, work } = texts;
  const format = useFormat();
  const checkFigures = useFigureCheck();
  const thisYear = new Date().getFullYear();
  const withoutGrowth = forecastFigures({ ...stand, growthM3ha: null }, productiveHa, thisYear);
  const needsGrowth = withoutGrowth.lacksGrowth;
  const lacksCurve = !isNil(stand.meanHeightM) && withoutGrowth.figures.meanHeightM === null;
  const schema = z.object({
    growthM3ha: STAND_FIELDS.growthM3ha.schema.refine((value) => !needsGrowth || !isNil(value)),
    meanHeightM: STAND_FIELDS.meanHeightM.schema,
  });
  const { form, title, initial, problem, submit, save } = useDraftForm({
    href: `/bring-forward?id=${stand.id}`,
    title: (each) => nameInStand(each.work.bringUpTitle, stand, each),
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

  const shown = FORECAST_FIGURES.filter(
    (name) => !isNil(stand[name]) && !(name === 'cuttingClass' && figures[name]),
  );

  const onSave = submit(async (given) => {
    if (await checkFigures(changedFields(initial, given)))
      await save(bringForward([stand.id], given), work.broughtUp(1));
  });

  return (
    <FormScreen title={title} form={form} problem={problem} onSave={onSave}>
      {needsGrowth && (
        <Card>
          {lacksGrowth && <Notice tone="info" text={work.askGrowth} />}
          <TableField name="growthM3ha" autoFocus={lacksGrowth} onSubmit={onSave} />
        </Card>
      )}
      <Card>
        <AppText variant="card" role="heading">
          {work.beforeAndAfter}
        </AppText>
        {(['inventoryYear', ...shown] as const).map((name) => (
          <FigureChange key={name} stand={stand} name={name}>
            {name === 'meanHeightM' && lacksCurve ? (
              <NumberField
                hideLabel
                name={name}
                label={terms.fields[name]}
                spec={STAND_FIELDS[name]}
                onSubmit={onSave}
              />
            ) : (
              <AppText variant="figure">
                {describeValue(STAND_FIELDS[name], figures[name], texts, format)}
              </AppText>
            )}
          </FigureChange>
        ))}
        {lacksCurve && <Notice tone="info" text={work.askHeight} />}
        <AppText variant="secondary">{work.estimated}</AppText>
        {figures.earlierFigures && (
          <AppText variant="secondary">{work.keptAsEarlier(figures.earlierFigures)}</AppText>
        )}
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
