import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Screen } from '@/components/Layout/Screen';
import { AppText } from '@/components/Text/AppText';
import { colors } from '@/constants/theme';
import { useTexts } from '@/hooks/useTexts';
import { API_URL } from '@/store/about-app';

export function PrivacyScreen(): ReactElement {
  const { title, sections, server } = useTexts().privacy;
  return (
    <Screen subPage title={title}>
      {[...sections, { heading: server, text: API_URL }].map(({ heading, text }) => (
        // The page has nothing else by which a keyboard could scroll it.
        <Card key={heading} tabIndex={0}>
          <AppText variant="card" role="heading">
            {heading}
          </AppText>
          <AppText color={colors.secondaryText}>{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
