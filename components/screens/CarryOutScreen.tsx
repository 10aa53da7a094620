import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { AppText } from '@/components/Text/AppText';
import { CategoryField } from '@/components/Treatment/CategoryField';
import { openWork, type OpenedWork, type WorkParams } from '@/components/Work/open-work';
import { StandAfterFields } from '@/components/Work/StandAfterFields';
import { useSuggestedValues } from '@/components/Work/useSuggestedValues';
import { WorkFields } from '@/components/Work/WorkFields';
import { nameOf } from '@/constants/translations/bilingual';
import { carryOut, proposeNextStep } from '@/domain/commands/carry-out';
import {
  buildWorkSchema,
  initialWorkValues,
  pickForPart,
  readWorkForm,
  suggestValues,
  type WorkFormValues,
} from '@/domain/forms/work-form';
import { WORK_CATEGORIES } from '@/domain/schema/treatment';
import { closeTool, openTool } from '@/hooks/tool-actions';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFigureCheck } from '@/hooks/useFigureCheck';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { restoreEditor, setEditor } from '@/store/EditorStore';
import { selectTappedStand } from '@/store/SelectionStore';
import { nameInStand } from '@/utils/describe-draft';
import { nameChain } from '@/utils/describe-treatment';

import { GoneScreen } from './GoneScreen';

/** The work's ground, and what is proposed once it is saved. */
function Outcome({ stand, ground, proposal, part }: OpenedWork): ReactElement {
  const texts = useTexts();
  const { work, terms } = texts;
  const format = useFormat();
  const [year, areaSharePct] = useWatch({ name: ['year', 'areaSharePct'] });
  const treatment = proposal?.treatment;
  const area = format.area(ground.productiveHa * (Number(areaSharePct) || 0) * 100);
  const next = treatment && typeof year === 'number' && proposeNextStep(treatment, year);
  return (
    <>
      <AppText variant="card" role="heading">
        {treatment ? `${nameOf(terms.categories, treatment.category)} · ${area}` : area}
      </AppText>
      {part && (
        <AppText variant="secondary">
          {work.partBecomes(ground.stand.number, format.hectares(ground.stand.areaHa))}{' '}
          {treatment && work.restKeeps(stand.number)}
        </AppText>
      )}
      {next && (
        <AppText variant="secondary">
          {work.next(nameChain({ ...treatment, ...next }, texts))}
        </AppText>
      )}
    </>
  );
}

function CarryOutForm(opened: OpenedWork): ReactElement {
  const { href, stand, ground, proposal, part, typed } = opened;
  const { terms, work } = useTexts();
  const checkFigures = useFigureCheck();
  const treatment = proposal?.treatment;
  const thisYear = new Date().getFullYear();
  const [schema] = useState(() => buildWorkSchema(ground, thisYear));
  const { form, title, problem, submit, save, store } = useDraftForm<WorkFormValues>({
    href,
    title: (each) => nameInStand(each.work.title, stand, each),
    schema,
    initial: initialWorkValues(ground, thisYear, treatment, typed),
    recordIds: treatment ? [stand.id, treatment.id] : [stand.id],
  });
  useSuggestedValues(
    form,
    useCallback((values: FieldValues) => suggestValues(ground, values), [ground]),
  );

  const onSave = submit(async (values) => {
    const read = readWorkForm(ground, values);
    if (!(await checkFigures(read.figures))) return;
    const outcome = await save(
      carryOut({ standId: stand.id, proposal, part, ...read }),
      work.saved,
    );
    if (!part || !('action' in outcome)) return;
    restoreEditor();
    setEditor(null);
    const newStand = outcome.action.changes.find((each) => each.entity === 'stand' && !each.before);
    selectTappedStand(newStand?.entityId ?? stand.id);
  });

  async function drawPart(): Promise<void> {
    if (!(await closeTool())) return;
    const values = pickForPart(form.getValues());
    const tool = { kind: 'workPart', standId: stand.id, line: [], form: { href, values } } as const;
    await store(async () => openTool(tool, stand.id));
  }

  return (
    <FormScreen title={title} form={form} problem={problem} onSave={onSave}>
      {!treatment && (
        <Card>
          <CategoryField offered={WORK_CATEGORIES} />
        </Card>
      )}
      <Card>
        <Outcome {...opened} />
        {!part && (
          <Button tone="tinted" icon="cut-outline" label={work.onlyPart} onPress={drawPart} />
        )}
        <WorkFields
          {...ground}
          plannedYear={treatment?.plannedYear}
          asksShare={!treatment && !part}
        />
      </Card>
      <StandAfterFields stand={ground.stand} onSubmit={onSave} />
      <Card>
        <TextField name="comment" label={terms.fields.comment} multiline />
      </Card>
    </FormScreen>
  );
}

function OpenedForm(params: WorkParams): ReactElement {
  const [opened] = useState(() => openWork(params));
  return opened ? <CarryOutForm {...opened} /> : <GoneScreen />;
}

export function CarryOutScreen(): ReactElement {
  const { standId, id, category, part } = useLocalSearchParams<WorkParams>();
  const params = { standId, id, category, part };
  return <OpenedForm key={JSON.stringify(params)} {...params} />;
}
