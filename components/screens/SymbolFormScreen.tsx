import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { FormScreen } from '@/components/Form/FormScreen';
import { TextField } from '@/components/Form/TextField';
import { PoorFixNotice } from '@/components/Point/PoorFixNotice';
import { RotationField } from '@/components/Point/RotationField';
import { SignPicker } from '@/components/Point/SignPicker';
import { withStandAt } from '@/components/Point/with-stand-at';
import { AppText } from '@/components/Text/AppText';
import { SYMBOL_CODES, symbolSvg } from '@/constants/symbol-catalogue';
import { changedFields } from '@/domain/commands/command';
import { addSymbol, deleteSymbol, editSymbol } from '@/domain/commands/edit-point';
import { planSymbolFieldsSchema, type PlanSymbol } from '@/domain/schema/plan-symbol';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePointRoute, type PointRoute } from '@/hooks/usePointRoute';
import { useTexts } from '@/hooks/useTexts';

import { GoneScreen } from './GoneScreen';

const schema = planSymbolFieldsSchema.pick({ symbolCode: true, rotationDeg: true, label: true });

function SymbolForm({
  query,
  position,
  accuracyM,
  existing,
}: PointRoute<PlanSymbol>): ReactElement {
  const { terms, points, common } = useTexts();
  const { form, title, initial, problem, submit, save } = useDraftForm({
    href: `/symbol?${query}`,
    title: (texts) =>
      withStandAt(
        position,
        existing ? texts.terms.entities.planSymbol : texts.points.newSymbol,
        texts,
      ),
    schema,
    initial: {
      symbolCode: existing?.symbolCode ?? '',
      rotationDeg: existing?.rotationDeg ?? 0,
      label: existing?.label ?? null,
    },
    recordIds: existing ? [existing.id] : [],
  });
  const onSave = submit((values) =>
    save(
      existing
        ? editSymbol(existing.id, changedFields(initial, values))
        : addSymbol(position, values),
    ),
  );

  const signs = SYMBOL_CODES.map((value) => ({
    value,
    label: points.symbols[value],
    svg: symbolSvg(value),
  }));
  return (
    <FormScreen
      title={title}
      form={form}
      problem={problem}
      onSave={onSave}
      onDelete={existing && (() => save(deleteSymbol(existing.id), common.deleted))}
    >
      <PoorFixNotice accuracyM={accuracyM} />
      <Card>
        <TextField name="label" label={points.optionalLabel} onSubmitEditing={onSave} />
        <RotationField />
      </Card>
      <Card>
        <SignPicker name="symbolCode" label={terms.fields.symbolCode} signs={signs} />
        <AppText variant="secondary">{points.moveHint}</AppText>
      </Card>
    </FormScreen>
  );
}

export function SymbolFormScreen(): ReactElement {
  const route = usePointRoute('planSymbol');
  return route ? <SymbolForm key={route.query} {...route} /> : <GoneScreen />;
}
