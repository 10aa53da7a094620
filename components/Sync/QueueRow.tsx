import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { AppText } from '@/components/Text/AppText';
import { spacing } from '@/constants/theme';
import type { QueueItem } from '@/hooks/useQueueItems';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { firstLines, wordAction } from '@/utils/word-changes';

import { ConflictCardView } from './ConflictCardView';

const LINES_PER_ACTION = 3;

export function QueueRow({ item }: { readonly item: QueueItem }): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const { local, view } = item;
  if (item.type === 'card') return <ConflictCardView card={item.card} local={local} view={view} />;
  if (item.type === 'plan') {
    return (
      <View style={styles.plan}>
        <AppText variant="heading" role="heading" style={styles.heading}>
          {local.plan.name} · {format.count(item.count)}
        </AppText>
        {!local.assigned && (
          <Notice
            tone="warning"
            text={local.isLost ? texts.restores.lostPlan : texts.refusals.readOnly}
          />
        )}
      </View>
    );
  }
  const lines = wordAction(item.action, { texts, format, records: view.records });
  return (
    <Card style={styles.action}>
      <AppText style={styles.words}>
        {firstLines(lines, LINES_PER_ACTION, texts).join('\n')}
      </AppText>
      <AppText variant="secondary">{format.moment(item.action.createdAt)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  plan: { gap: spacing.tight, marginTop: spacing.tight },
  heading: { marginLeft: spacing.card },
  action: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
