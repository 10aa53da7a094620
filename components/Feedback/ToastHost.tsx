import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RootSiblingParent } from 'react-native-root-siblings';
import Toast from 'react-native-root-toast';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button/Button';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, sizes, softShadow, spacing } from '@/constants/theme';
import { showToast, useToastStore } from '@/store/ToastStore';

const SHOWN_MS = 5000;
/** Left free at each side for a header's Back and Close. */
const CORNER = sizes.target + spacing.card;
const LEAST_WIDTH = 230;
const MOST_WIDTH = 340;

/**
 * Shows what `showToast` was given, one message at a time. It lies over a header's title, never
 * over the stand sheet, and Undo comes first, because a header's buttons stand at the right.
 */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = toast && setTimeout(() => showToast(null), SHOWN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);

  const right = Math.max(0, Math.min(CORNER, (window.width - LEAST_WIDTH) / 2));
  const left = window.width > window.height ? insets.left + sizes.sideSheet + spacing.gap : right;
  const room = Math.max(LEAST_WIDTH, window.width - left - right);
  const width = Math.min(room, MOST_WIDTH * window.fontScale);
  const action = toast?.action;
  return (
    <View style={[styles.frame, { right, width }]}>
      <RootSiblingParent>
        {toast && (
          <Toast
            visible
            position={spacing.tight}
            opacity={1}
            animation={false}
            shadow={false}
            hideOnPress={false}
            onPress={() => showToast(null)}
            containerStyle={[styles.toast, { width }]}
          >
            <View style={styles.line}>
              {action && (
                <Button
                  tone="tinted"
                  label={action.label}
                  onPress={() => {
                    showToast(null);
                    action.run();
                  }}
                />
              )}
              <AppText
                variant="strong"
                color={colors.onDark}
                maxFontSizeMultiplier={1.3}
                style={styles.text}
              >
                {toast.text}
              </AppText>
            </View>
          </Toast>
        )}
      </RootSiblingParent>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: 0,
    padding: 0,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    ...softShadow,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target + 8,
    padding: 4,
    pointerEvents: 'auto',
  },
  text: { flex: 1, paddingHorizontal: spacing.gap, paddingVertical: 4 },
});
