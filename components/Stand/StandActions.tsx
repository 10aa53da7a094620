import type { ReactElement } from 'react';

import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { colors } from '@/constants/theme';
import { listLosses } from '@/domain/commands/belongings';
import { deleteStand } from '@/domain/commands/delete-stand';
import { needsStand, TOOL_KINDS, TOOLS } from '@/domain/editor/tool';
import type { Stand } from '@/domain/schema/stand';
import { isSaved } from '@/domain/sync/build-action';
import { startTool } from '@/hooks/tool-actions';
import { currentRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { ask } from '@/store/QuestionStore';
import { selectStand } from '@/store/SelectionStore';
import { wordEntry } from '@/utils/word-changes';

export function StandActions({ stand }: { readonly stand: Stand }): ReactElement {
  const texts = useTexts();
  const { terms, stands, common, map } = texts;
  const format = useFormat();
  const save = useSave();

  async function confirmAndDelete(): Promise<void> {
    const records = currentRecords();
    const items = listLosses(records, stand.id, 'onDelete').map((entry) =>
      wordEntry(entry, { texts, format, records }),
    );
    const sentences = [
      records.children('marker', stand.id).length > 0 && stands.markersStay,
      items.length > 0 && stands.deletedWithIt,
    ];
    const confirmed = await ask({
      title: stands.deleteTitle(stand.number),
      message: sentences.filter(Boolean).join(' ') || undefined,
      items,
      confirmLabel: common.delete,
      destructive: true,
    });
    if (!confirmed) return;
    const outcome = await save(deleteStand(stand.id), { message: stands.deleted(stand.number) });
    if (isSaved(outcome)) selectStand(null);
  }

  return (
    <Group heading={terms.fields.geometry}>
      {TOOL_KINDS.filter(needsStand).map((kind) => (
        <Row
          key={kind}
          icon={TOOLS[kind].icon}
          label={map.tools[kind]}
          onPress={() => startTool({ kind, standId: stand.id })}
        />
      ))}
      <Row
        icon="trash-outline"
        color={colors.destructive}
        label={stands.delete}
        trailing={null}
        onPress={confirmAndDelete}
      />
    </Group>
  );
}
