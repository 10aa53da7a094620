import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Inline } from '@/components/Layout/Inline';
import { useDrafts } from '@/hooks/useDrafts';
import { useFormat, useLanguage, useTexts } from '@/hooks/useTexts';
import { discardDraft } from '@/store/DraftStore';
import { openPlan } from '@/store/plan-actions';
import { ask } from '@/store/QuestionStore';
import type { Draft } from '@/types/draft.types';
import { describeDraft } from '@/utils/describe-draft';

import { Notice } from './Notice';

/** Offers again the work that a kill or a reload cut short. */
export function DraftNotices(): ReactElement {
  const { common, forms } = useTexts();
  const drafts = useDrafts();
  const language = useLanguage();
  const format = useFormat();
  const nameOf = (draft: Draft): string => describeDraft(draft, language, format);

  async function resume(draft: Draft): Promise<void> {
    if (draft.planId) await openPlan(draft.planId);
    // So that the form does not ask once more.
    router.navigate(`${draft.href}${draft.href.includes('?') ? '&' : '?'}resume=1`);
  }

  async function discard(draft: Draft): Promise<void> {
    const question = {
      title: forms.leaveTitle,
      items: [nameOf(draft)],
      confirmLabel: common.discard,
      destructive: true,
    };
    if (await ask(question)) await discardDraft(draft.key);
  }

  return (
    <>
      {drafts.map((draft) => (
        <Notice key={draft.key} tone="warning" text={forms.unsavedWork(nameOf(draft))}>
          <Inline style={{ justifyContent: 'space-between' }}>
            <Button tone="dangerText" label={common.discard} onPress={() => discard(draft)} />
            <Button label={forms.resume} onPress={() => resume(draft)} />
          </Inline>
        </Notice>
      ))}
    </>
  );
}
