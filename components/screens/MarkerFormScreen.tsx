import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { NoteList } from '@/components/Note/NoteList';
import { PoorFixNotice } from '@/components/Point/PoorFixNotice';
import { SignPicker } from '@/components/Point/SignPicker';
import { withStandAt } from '@/components/Point/with-stand-at';
import { AppText } from '@/components/Text/AppText';
import { markerSvg } from '@/constants/symbol-catalogue';
import { changedFields } from '@/domain/commands/command';
import { addMarker, deleteMarker, editMarker } from '@/domain/commands/edit-point';
import { MARKER_TYPES, markerFieldsSchema, type Marker } from '@/domain/schema/marker';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePointRoute, type PointRoute } from '@/hooks/usePointRoute';
import { currentRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { ask } from '@/store/QuestionStore';

import { GoneScreen } from './GoneScreen';

const schema = markerFieldsSchema.pick({ type: true, label: true });

function MarkerForm({ query, position, accuracyM, existing }: PointRoute<Marker>): ReactElement {
  const { terms, points, common } = useTexts();
  const { form, title, initial, problem, submit, save } = useDraftForm({
    href: `/marker?${query}`,
    title: (texts) =>
      withStandAt(position, existing ? texts.terms.entities.marker : texts.points.newMarker, texts),
    schema,
    initial: { type: existing?.type ?? 'point', label: existing?.label ?? null },
    recordIds: existing ? [existing.id] : [],
  });
  const onSave = submit((values) =>
    save(
      existing
        ? editMarker(existing.id, changedFields(initial, values))
        : addMarker(position, values),
    ),
  );

  async function onDelete({ id }: Marker): Promise<void> {
    const items = currentRecords()
      .children('note', id)
      .map((note) => note.text);
    const question = {
      title: points.deleteMarkerTitle,
      items,
      confirmLabel: common.delete,
      destructive: true,
    };
    if (items.length === 0 || (await ask(question))) await save(deleteMarker(id), common.deleted);
  }

  const signs = MARKER_TYPES.map((value) => ({
    value,
    label: terms.markerTypes[value],
    svg: markerSvg(value),
  }));
  return (
    <FormScreen
      title={title}
      form={form}
      problem={problem}
      onSave={onSave}
      onDelete={existing && (() => onDelete(existing))}
    >
      <PoorFixNotice accuracyM={accuracyM} />
      <Card>
        <SignPicker name="type" label={terms.fields.type} signs={signs} />
        <TextField name="label" label={points.optionalLabel} onSubmitEditing={onSave} />
        <AppText variant="secondary">{points.moveHint}</AppText>
      </Card>
      {existing && <NoteList targetType="marker" targetId={existing.id} />}
    </FormScreen>
  );
}

export function MarkerFormScreen(): ReactElement {
  const route = usePointRoute('marker');
  return route ? <MarkerForm key={route.query} {...route} /> : <GoneScreen />;
}
