import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';

interface Props {
  readonly label: string;
  readonly text: string;
  readonly onPress: () => void;
}

export function DateButton({ label, text, onPress }: Props): ReactElement {
  return (
    <Button
      tone="grey"
      icon="calendar-outline"
      label={text}
      aria-label={`${label}: ${text}`}
      onPress={onPress}
    />
  );
}
