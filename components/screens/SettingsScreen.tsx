import { router } from 'expo-router';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { Screen } from '@/components/Layout/Screen';
import { DefaultSpeciesSetting } from '@/components/Plot/DefaultSpeciesSetting';
import { DisplaySettings } from '@/components/Settings/DisplaySettings';
import { TemplateList } from '@/components/Settings/TemplateList';
import { AppText } from '@/components/Text/AppText';
import { colors } from '@/constants/theme';
import { useQueueLength } from '@/hooks/usePlans';
import { useIsOffline } from '@/hooks/useSync';
import { useTexts } from '@/hooks/useTexts';
import { APP_VERSION } from '@/store/about-app';
import { ask } from '@/store/QuestionStore';
import { signOut } from '@/store/session-actions';
import { useSessionStore } from '@/store/SessionStore';

export function SettingsScreen(): ReactElement {
  const { settings: texts, common, privacy, offlineMaps } = useTexts();
  const email = useSessionStore((session) => session.email);
  const queued = useQueueLength();
  const isOffline = useIsOffline();

  async function confirmSignOut(): Promise<void> {
    const warnings = compact([
      queued > 0 && texts.signOutMessage(queued),
      isOffline && texts.signOutOfflineMessage,
    ]);
    const question = {
      title: queued > 0 ? texts.signOutTitle : texts.signOutOfflineTitle,
      message: warnings.join(' '),
      confirmLabel: texts.signOut,
      destructive: true,
    };
    if (warnings.length === 0 || (await ask(question))) await signOut();
  }

  return (
    <Screen title={common.tabs.settings}>
      <DefaultSpeciesSetting />
      <TemplateList />
      <DisplaySettings />
      <Group>
        <Row
          icon="map-outline"
          label={offlineMaps.title}
          onPress={() => router.push('/offline-maps')}
        />
        <Row
          icon="shield-checkmark-outline"
          label={privacy.title}
          onPress={() => router.push('/privacy')}
        />
      </Group>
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
      <AppText variant="secondary" style={styles.version}>
        {texts.version(APP_VERSION.version, APP_VERSION.build)}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
