import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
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
  const { map } = useTexts();
  const mostHeight = useWindowDimensions().height * HEIGHT_SHARE;
  const [state, setState] = useState<'fitting' | 'folded' | 'unfolded'>('fitting');
  const isFolded = state === 'folded';
  return (
    <>
      {state !== 'fitting' && (
        <NoticeStrip
          icon={isFolded ? 'warning-outline' : 'chevron-up'}
          text={isFolded ? map.showNotices(count) : map.foldNotices}
          aria-expanded={!isFolded}
          onPress={() => setState(isFolded ? 'unfolded' : 'folded')}
        />
      )}
      {!isFolded && (
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.notices, state === 'fitting' && { maxHeight: mostHeight }]}
        >
          <View
            style={styles.content}
            onLayout={({ nativeEvent }) => {
              if (state === 'fitting' && nativeEvent.layout.height > mostHeight) setState('folded');
            }}
          >
            {children}
          </View>
        </ScrollView>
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
  notices: { flexGrow: 0, width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
  content: { gap: spacing.tight },
});
