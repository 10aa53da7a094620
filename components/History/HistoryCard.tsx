import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Pill } from '@/components/Card/Pill';
import { OutlineComparison } from '@/components/Sync/OutlineComparison';
import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';
import { concernsStand, type PastAction } from '@/domain/history/past-action';
import type { PlanRecords } from '@/domain/records/plan-records';
import { geometryOf, hasGeometry, type Geometry } from '@/domain/records/geometry-apart';
import { currentRecords } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { firstLines, wordAction } from '@/utils/word-changes';

const LINES = 6;

interface Props {
  readonly action: PastAction;
  /** The stand whose history this is. Its lines come first. */
  readonly standId?: string;
  /** Absent in a read-only plan. */
  readonly onTakeBack?: () => unknown;
}

function listOutlines({ changes }: PastAction, records: PlanRecords): Geometry[][] {
  const sides = changes
    .filter(({ entity }) => hasGeometry(entity))
    .map(({ entity, entityId, op, payload, before }) => {
      const record = records.getEvenIfDeleted(entity, entityId);
      const last = record && geometryOf({ entity, record });
      if (op === 'delete') return [undefined, before?.geometry ?? last];
      return [
        payload?.geometry ?? (payload?.deleted === false ? last : undefined),
        before?.geometry,
      ];
    });
  return [0, 1].map((side) => sides.flatMap((each) => (each[side] as Geometry | undefined) ?? []));
}

export function HistoryCard({ action, standId, onTakeBack }: Props): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const { history } = texts;
  const { at, madeAt, by, state } = action;
  const records = currentRecords();
  const changes = standId
    ? partition(action.changes, (change) => concernsStand(change, standId, records)).flat()
    : action.changes;
  const lines = wordAction({ ...action, changes }, { texts, format, records });
  const [after, before] = listOutlines(action, records);
  const canTakeBack = onTakeBack && (state === 'synced' || state === 'pending');

  return (
    <Card role="group" aria-label={lines[0]}>
      <AppText variant="strong">{firstLines(lines, LINES, texts).join('\n')}</AppText>
      {after.length + before.length > 0 && (
        <OutlineComparison
          mine={after}
          server={before}
          names={history.sides}
          label={history.outlines}
        />
      )}
      <View style={styles.foot}>
        <View style={styles.about}>
          <AppText variant="secondary">
            {format.dateAndTime(madeAt ?? at)}
            {'\n'}
            {by ?? history.you}
            {madeAt && `\n${history.synced(format.dateAndTime(at))}`}
          </AppText>
          {state !== 'synced' && (
            <Pill
              label={history.states[state]}
              color={state === 'pending' ? colors.warningText : colors.errorText}
            />
          )}
        </View>
        {canTakeBack && (
          <Button
            tone="grey"
            icon="arrow-undo-outline"
            label={history.takeBack}
            onPress={onTakeBack}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.gap },
  about: { flexGrow: 1, flexBasis: 140, alignItems: 'flex-start', gap: spacing.tight },
});
