import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import { sizes, spacing } from '@/constants/theme';
import { useTexts } from '@/hooks/useTexts';
import { useWideScreen } from '@/hooks/useWideScreen';

import { PlanMenu } from './PlanMenu';

export function MapHeader(): ReactElement {
  const { stands } = useTexts();
  const listIsBeside = useWideScreen();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {!listIsBeside && (
          <RoundButton
            look="floating"
            icon="list-outline"
            label={stands.list}
            onPress={() => router.push('/stands')}
          />
        )}
      </View>
      <View style={styles.middle}>
        <SyncBanner />
      </View>
      <PlanMenu />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.tight, pointerEvents: 'box-none' },
  side: { width: sizes.target, pointerEvents: 'box-none' },
  middle: { flex: 1, pointerEvents: 'box-none' },
});
