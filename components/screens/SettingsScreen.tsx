import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { Screen } from '@/components/Layout/Screen';
import { colors } from '@/constants/theme';
import { ask } from '@/hooks/useFeedback';
import { useQueueLength } from '@/hooks/usePlans';
import { signOut, useSession } from '@/hooks/useSession';
import { chooseLanguage, useLanguage, useTexts } from '@/hooks/useTexts';

const LANGUAGES = [
  { value: 'sv', label: 'Svenska' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen(): ReactElement {
  const { settings: texts, common } = useTexts();
  const language = useLanguage();
  const email = useSession((session) => session.email);
  const queued = useQueueLength();

  async function confirmSignOut(): Promise<void> {
    const question = {
      title: texts.signOutTitle,
      message: texts.signOutMessage(queued),
      confirmLabel: texts.signOut,
      destructive: true,
    };
    if (queued === 0 || (await ask(question))) await signOut();
  }

  return (
    <Screen title={common.tabs.settings}>
      <Card>
        <Labelled label={texts.language}>
          <Chips
            label={texts.language}
            choices={LANGUAGES}
            selected={[language]}
            onPress={chooseLanguage}
          />
        </Labelled>
      </Card>
      <Group>
        <Row
          icon="log-out-outline"
          label={texts.signOut}
          detail={email}
          color={colors.destructive}
          trailing={null}
          onPress={confirmSignOut}
        />
      </Group>
    </Screen>
  );
}
