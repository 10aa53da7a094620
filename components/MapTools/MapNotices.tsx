import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { RoundButton } from '@/components/Button/RoundButton';
import { DialogFrame } from '@/components/Feedback/DialogFrame';
import { DraftNotices } from '@/components/Feedback/DraftNotices';
import { Notice } from '@/components/Feedback/Notice';
import { openLocationSettings } from '@/components/Location/open-location-settings';
import { MissingMapPrompt } from '@/components/OfflineMaps/MissingMapPrompt';
import { colors, spacing } from '@/constants/theme';
import { useDrafts } from '@/hooks/useDrafts';
import { useIsLocationApproximate, useLocationPermission } from '@/hooks/useLocation';
import { useTexts } from '@/hooks/useTexts';
import type { Camera } from '@/types/map-scene.types';

import { NoticeStrip } from './NoticeStrip';

/** The most of the screen's height that notices take from the map unasked. */
const HEIGHT_SHARE = 0.27;
const WIDEST = 560;

interface FoldProps {
  readonly count: number;
  readonly children: ReactNode;
}

/** Notices that turn out too high, as with large text, fold into one button that shows them. */
function Fold({ count, children }: FoldProps): ReactElement {
  const { map, common } = useTexts();
  const maxHeight = useWindowDimensions().height * HEIGHT_SHARE;
  const [isFolded, setIsFolded] = useState(false);
  const [isShown, setIsShown] = useState(false);
  const hide = useCallback(() => setIsShown(false), []);
  // A notice's button may lead to another screen.
  useFocusEffect(useCallback(() => hide, [hide]));

  if (!isFolded)
    return (
      <View style={[styles.notices, { maxHeight }]}>
        <View
          style={styles.content}
          onLayout={({ nativeEvent }) => setIsFolded(nativeEvent.layout.height > maxHeight)}
        >
          {children}
        </View>
      </View>
    );
  return (
    <>
      <NoticeStrip
        icon="warning-outline"
        text={map.showNotices(count)}
        onPress={() => setIsShown(true)}
      />
      {isShown && (
        <DialogFrame title={map.notices} onDismiss={hide}>
          {children}
          <Button tone="grey" label={common.close} onPress={hide} />
        </DialogFrame>
      )}
    </>
  );
}

interface Props {
  readonly readOnly: boolean;
  readonly empty: boolean;
  readonly camera: Camera | undefined;
  /** A planner who has said no to location should not lose map to it all day. */
  readonly locationDismissed: boolean;
  readonly onDismissLocation: () => void;
}

export function MapNotices(props: Props): ReactElement {
  const { readOnly, empty, camera, locationDismissed, onDismissLocation } = props;
  const { map, refusals } = useTexts();
  const { height, fontScale } = useWindowDimensions();
  const isApproximate = useIsLocationApproximate();
  const asksForLocation = useLocationPermission() === 'denied' && !locationDismissed;
  const count = useDrafts().length + Number(readOnly || empty) + Number(asksForLocation);
  return (
    <>
      {count > 0 && (
        <Fold key={`${count} ${height} ${fontScale}`} count={count}>
          <DraftNotices />
          {readOnly && <Notice tone="warning" text={refusals.readOnly} />}
          {empty && !readOnly && <Notice tone="info" text={map.emptyPlan} />}
          {asksForLocation && (
            <NoticeStrip
              icon="settings-outline"
              text={isApproximate ? map.locationApproximate : map.locationOff}
              onPress={openLocationSettings}
            >
              <RoundButton
                icon="close"
                color={colors.warningText}
                label={map.hideNotice}
                onPress={onDismissLocation}
              />
            </NoticeStrip>
          )}
        </Fold>
      )}
      {camera && <MissingMapPrompt view={camera} />}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { width: '100%', maxWidth: WIDEST, alignSelf: 'center', pointerEvents: 'box-none' },
  content: { gap: spacing.tight, pointerEvents: 'box-none' },
});
