import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { FormScreen } from '@/components/Form/FormScreen';
import { TableField } from '@/components/Form/TableField';
import { TextField } from '@/components/Form/TextField';
import { Labelled } from '@/components/Input/Labelled';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { nameOf } from '@/constants/translations/bilingual';
import { changedFields } from '@/domain/commands/command';
import { deleteLine, editLine } from '@/domain/commands/edit-line';
import { openLine } from '@/domain/editor/tools/line';
import { areaM2 } from '@/domain/geometry/area';
import { lengthM } from '@/domain/geometry/line';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { findEnclosed } from '@/domain/geometry/property';
import { planLineFieldsSchema, type PlanLine } from '@/domain/schema/plan-line';
import { isSaved } from '@/domain/sync/build-action';
import { closeTool, openTool } from '@/hooks/tool-actions';
import { useDraftForm } from '@/hooks/useDraftForm';
import { currentRecords, useRecordEvenIfDeleted } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';

import { GoneScreen } from './GoneScreen';

const schema = planLineFieldsSchema.pick({ kind: true, label: true });

function LineFigures({ line }: { readonly line: PlanLine }): ReactElement {
  const { lines } = useTexts();
  const format = useFormat();
  const enclosed = findEnclosed(line);
  return (
    <Inline>
      <Labelled label={lines.length} style={styles.figure}>
        <AppText variant="figure">{format.length(lengthM(line.geometry.coordinates))}</AppText>
      </Labelled>
      {enclosed && !findOutlineFault(enclosed) && (
        <Labelled label={lines.enclosed} style={styles.figure}>
          <AppText variant="figure">{format.area(areaM2(enclosed))}</AppText>
        </Labelled>
      )}
    </Inline>
  );
}

function LineForm({ line }: { readonly line: PlanLine }): ReactElement {
  const { lines, points, common } = useTexts();
  const { form, title, initial, problem, submit, save } = useDraftForm({
    href: `/line?id=${line.id}`,
    title: ({ terms }) => nameOf(terms.lineKinds, line.kind),
    schema,
    initial: { kind: line.kind, label: line.label ?? null },
    recordIds: [line.id],
  });
  const onSave = submit((values) => save(editLine(line.id, changedFields(initial, values))));
  const onChangeCorners = submit(async (values) => {
    if (!(await closeTool())) return;
    const outcome = await save(editLine(line.id, changedFields(initial, values)));
    const saved = isSaved(outcome) && currentRecords().getEvenIfDeleted('planLine', line.id);
    if (saved) openTool(openLine(saved), null);
  });

  return (
    <FormScreen
      title={title}
      form={form}
      problem={problem}
      onSave={onSave}
      onDelete={() => save(deleteLine(line.id), common.deleted)}
    >
      <Card>
        <LineFigures line={line} />
        <Button
          tone="tinted"
          icon="move-outline"
          label={lines.changeCorners}
          onPress={onChangeCorners}
        />
      </Card>
      <Card>
        <TableField name="kind" />
        <TextField name="label" label={points.optionalLabel} onSubmitEditing={onSave} />
      </Card>
    </FormScreen>
  );
}

export function LineFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const line = useRecordEvenIfDeleted('planLine', id);
  return line ? <LineForm key={line.id} line={line} /> : <GoneScreen />;
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
