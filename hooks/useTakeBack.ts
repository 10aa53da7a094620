import type { PastAction } from '@/domain/history/past-action';
import { takeBack } from '@/domain/history/take-back';
import type { Consequence } from '@/domain/sync/consequence';
import { ask } from '@/store/QuestionStore';
import { showToast } from '@/store/ToastStore';
import { recordName } from '@/utils/word-changes';
import { wordConsequence } from '@/utils/word-conflicts';

import { currentRecords } from './useRecords';
import { useSave } from './useSave';
import { useFormat, useTexts } from './useTexts';

export function useTakeBack(): (action: PastAction, newer: readonly PastAction[]) => Promise<void> {
  const texts = useTexts();
  const format = useFormat();
  const save = useSave();
  const { history } = texts;

  return async function run(action, newer, agreed?: readonly Consequence[]): Promise<void> {
    const outcome = await save(takeBack(action, newer, agreed), { message: history.takenBack });
    const wording = { texts, format, records: currentRecords() };
    if (outcome.type === 'alreadyBack') showToast({ text: history.alreadyBack });
    if (outcome.type === 'builtOn')
      showToast({ text: history.builtOn(recordName(outcome.entity, outcome.id, wording)) });
    if (outcome.type !== 'laterWork') return;
    const isAgreed = await ask({
      title: history.laterWorkTitle,
      message: history.laterWorkMessage,
      items: outcome.consequences.map((each) => wordConsequence(each, wording)),
      confirmLabel: history.takeBack,
      destructive: true,
    });
    if (isAgreed) await run(action, newer, outcome.consequences);
  };
}
