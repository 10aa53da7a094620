import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Pill } from '@/components/Card/Pill';
import { Notice } from '@/components/Feedback/Notice';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';
import { olderSideOf } from '@/domain/schema/api-level';
import type { LocalPlan } from '@/domain/schema/plan';
import { standIdOf, type ConflictCard } from '@/domain/sync/conflicts/cards';
import { obstaclesTo, outlinesOf } from '@/domain/sync/conflicts/card-sides';
import { isRestOfSweep } from '@/domain/sync/conflicts/take-apart';
import type { LocalView } from '@/domain/sync/local-view';
import { useCardPreview } from '@/hooks/useCardPreview';
import { useDecide } from '@/hooks/useDecide';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { firstLines, recordName, wordAction } from '@/utils/word-changes';
import { wordConflict, wordFailure } from '@/utils/word-conflicts';

import { ComparisonTable } from './ComparisonTable';
import { OutlineComparison } from './OutlineComparison';

const FAILED_LINES = 5;

interface Props {
  readonly card: ConflictCard;
  readonly local: LocalPlan;
  readonly view: LocalView;
}

export function ConflictCardView({ card, local, view }: Props): ReactElement {
  const texts = useTexts();
  const wording = { texts, format: useFormat(), records: view.records };
  const { decide, problem } = useDecide(card, wording);
  const failed = card.kind === 'failed';
  const [first] = card.actions[0].changes;
  const standId = standIdOf(first, view);
  const subject = isRestOfSweep(card)
    ? texts.work.bringUp
    : recordName(standId ? 'stand' : first.entity, standId ?? first.entityId, wording);
  const title = card.cause?.reason === 'forbidden' ? local.plan.name : subject;
  const preview = useCardPreview(card, view);
  const outlines = !failed && outlinesOf(card, view);
  const canFit = !failed && ['overlap', 'shareTotal'].includes(card.cause?.violation?.rule ?? '');
  const waiting = card.waiting || (!failed && local.assigned && !!local.awaitsPull);
  const cannotSend = waiting || !local.assigned;

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.head}>
        <AppText variant="card" style={styles.title}>
          {title}
        </AppText>
        <Pill label={texts.sync.states[card.kind]} color={colors.errorText} />
      </View>
      <AppText color={colors.secondaryText}>
        {preview
          ? wordConflict(card, preview, view, wording)
          : wordFailure(card, wording, olderSideOf(local.plan))}
      </AppText>
      {outlines && <OutlineComparison {...outlines} />}
      {!preview ? (
        <AppText variant="strong">
          {firstLines(
            card.actions.flatMap((action) => wordAction(action, wording)),
            FAILED_LINES,
            texts,
          ).join('\n')}
        </AppText>
      ) : (
        <ComparisonTable
          title={title}
          preview={preview}
          obstacles={obstaclesTo(card, view)}
          wording={wording}
        />
      )}
      {waiting && <Notice tone="info" text={texts.sync.waiting} />}
      {problem && <Notice text={problem} />}
      <Inline style={styles.buttons}>
        <Button
          label={failed ? texts.sync.retry : texts.sync.keepMine}
          disabled={cannotSend}
          onPress={() => decide(failed ? 'retry' : 'keepMine')}
          style={styles.button}
        />
        <Button
          tone="grey"
          label={failed ? texts.common.discard : texts.sync.useServer}
          disabled={card.waiting}
          onPress={() => decide('drop')}
          style={styles.button}
        />
      </Inline>
      {canFit && (
        <Button
          tone="tinted"
          label={texts.sync.fitMine}
          disabled={cannotSend}
          onPress={() => decide('fitMine')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
  buttons: { gap: spacing.gap },
  button: { flexGrow: 1 },
});
