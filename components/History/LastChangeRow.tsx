import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { lastChangeOf } from '@/domain/sync/last-change';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { usePlanStore } from '@/store/PlanStore';
import { useSessionStore } from '@/store/SessionStore';

export function LastChangeRow({ standId }: { readonly standId: string }): ReactElement {
  const { history } = useTexts();
  const format = useFormat();
  const myEmail = useSessionStore((state) => state.email);
  const last = usePlanStore(useShallow(({ view }) => lastChangeOf(standId, view)));
  const when = last && format.dateAndTime(last.at);
  const colleague = last?.by === myEmail ? null : last?.by;
  const detail = !when
    ? history.unchanged
    : colleague
      ? history.lastChanged(colleague, when)
      : history.lastChangedByYou(when);
  return (
    <Group>
      <Row
        icon="time-outline"
        label={history.title}
        detail={detail}
        onPress={() => router.push({ pathname: '/history', params: { standId } })}
      />
    </Group>
  );
}
