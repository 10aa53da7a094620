import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/Card/ActionRow';
import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { RefusalPill } from '@/components/Sync/RefusalPill';
import type { NoteFields } from '@/domain/schema/note';
import { useChildren } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';

type Props = Readonly<Pick<NoteFields, 'targetType' | 'targetId'>>;

export function newNoteHref({ targetType, targetId }: Props): string {
  return `/note?targetType=${targetType}&targetId=${targetId}`;
}

export function NoteList(target: Props): ReactElement {
  const texts = useTexts().notes;
  const format = useFormat();
  const notes = sortBy(useChildren('note', target.targetId), 'createdAt');
  return (
    <Group heading={texts.heading}>
      {notes.map((note) => (
        <Row
          key={note.id}
          label={note.text}
          detail={format.date(note.createdAt)}
          badge={<RefusalPill recordId={note.id} />}
          onPress={() => router.push(`/note?id=${note.id}`)}
        />
      ))}
      <ActionRow label={texts.add} onPress={() => router.push(newNoteHref(target))} />
    </Group>
  );
}
