import { useEffect, useRef } from 'react';

import { showToast } from '@/store/ToastStore';
import { wordNotice } from '@/utils/word-notice';

import { useOpenPlan } from './usePlans';
import { useTexts } from './useTexts';

/** Says at once what sync has just done to the open plan, for a planner who is on the map. */
export function useNoticeToast(): void {
  const texts = useTexts();
  const newest = useOpenPlan()?.notices?.at(-1);
  const shown = useRef(newest);
  useEffect(() => {
    if (newest && newest !== shown.current) showToast({ text: wordNotice(newest, texts) });
    shown.current = newest;
  }, [newest, texts]);
}
