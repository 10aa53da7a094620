import type { ReactElement } from 'react';

import { Pill } from '@/components/Card/Pill';
import { colors } from '@/constants/theme';
import { useRefusalOf } from '@/hooks/useConflicts';
import { useTexts } from '@/hooks/useTexts';

/** Marks a record whose change is in conflict or has failed. */
export function RefusalPill({ recordId }: { readonly recordId: string }): ReactElement | null {
  const { states } = useTexts().sync;
  const state = useRefusalOf(recordId);
  return state && state !== 'pending' ? (
    <Pill label={states[state]} color={colors.errorText} />
  ) : null;
}
