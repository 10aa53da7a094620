import { useEffect, useRef } from 'react';

import { showToast } from '@/store/ToastStore';
import { wordNotice } from '@/utils/word-notice';

import { useOpenPlan } from './usePlans';
import { currentRecords } from './useRecords';
import { useFormat, useTexts } from './useTexts';

/** Says at once what sync has just done to the open plan, for a planner who is on the map. */
export function useNoticeToast(): void {
  const texts = useTexts();
  const format = useFormat();
  const newest = useOpenPlan()?.notices?.at(-1);
  const shown = useRef(newest);
  useEffect(() => {
    if (newest && newest !== shown.current)
      showToast({ text: wordNotice(newest, { texts, format, records: currentRecords() }) });
    shown.current = newest;
  }, [newest, texts, format]);
}
