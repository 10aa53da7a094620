import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/Feedback/Notice';
import { isNumberRepeated } from '@/domain/stand-list/stand-number';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';

export function RepeatedNumberNotice({
  standId,
}: {
  readonly standId: string;
}): ReactElement | null {
  const { stands } = useTexts();
  const number: string = useWatch({ name: 'number' }) ?? '';
  const repeated = useRecords((records) =>
    isNumberRepeated(records.all('stand'), { id: standId, number }),
  );
  return repeated ? <Notice tone="warning" text={stands.numberRepeated(number.trim())} /> : null;
}
