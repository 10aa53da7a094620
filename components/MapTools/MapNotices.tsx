import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { DraftNotices } from '@/components/Feedback/DraftNotices';
import { Notice } from '@/components/Feedback/Notice';
import { LocationPrompt } from '@/components/Location/LocationPrompt';
import { MissingMapPrompt } from '@/components/OfflineMaps/MissingMapPrompt';
import { colors, radii, spacing } from '@/constants/theme';
import { useLocationPermission } from '@/hooks/useLocation';
import { useTexts } from '@/hooks/useTexts';
import type { Camera } from '@/types/map-scene.types';

/** The most of the screen's height that notices take from the map; more of them scroll. */
const HEIGHT_SHARE = 0.27;
const TALLEST = 190;
const WIDEST = 560;

interface Props {
  readonly readOnly: boolean;
  readonly empty: boolean;
  readonly camera: Camera | undefined;
  /** A planner who has said no to location should not lose map to it all day. */
  readonly locationDismissed: boolean;
  readonly onDismissLocation: () => void;
}

export function MapNotices({
  readOnly,
  empty,
  camera,
  locationDismissed,
  onDismissLocation,
}: Props): ReactElement {
  const { map, refusals } = useTexts();
  const denied = useLocationPermission() === 'denied';
  const maxHeight = Math.min(useWindowDimensions().height * HEIGHT_SHARE, TALLEST);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.notices, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      <DraftNotices />
      {readOnly && <Notice tone="warning" text={refusals.readOnly} />}
      {empty && !readOnly && <Notice tone="info" text={map.emptyPlan} />}
      {denied && !locationDismissed && (
        <View style={styles.dismissable}>
          <View style={styles.fill}>
            <LocationPrompt />
          </View>
          <RoundButton
            icon="close"
            color={colors.warningText}
            label={map.hideNotice}
            onPress={onDismissLocation}
          />
        </View>
      )}
      {camera && <MissingMapPrompt view={camera} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
  dismissable: {
    flexDirection: 'row',
    borderRadius: radii.banner,
    backgroundColor: colors.warningTint,
  },
  fill: { flex: 1 },
  content: { gap: spacing.tight },
});
