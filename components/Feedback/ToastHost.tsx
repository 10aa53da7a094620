import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-root-toast';

import { Button } from '@/components/Button/Button';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { showToast, useToast } from '@/hooks/useFeedback';

const SHOWN_MS = 5000;
/** Below the header and the sync banner, and clear of the sheet's buttons. */
const TOP_OFFSET = 64;

/** Shows what `showToast` was given, one message at a time. */
export function ToastHost(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  useEffect(() => {
    const timer = toast && setTimeout(() => showToast(null), SHOWN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);
  if (!toast) return null;

  const { text, action } = toast;
  return (
    <Toast
      visible
      position={TOP_OFFSET}
      opacity={1}
      shadow={false}
      hideOnPress={false}
      onPress={() => showToast(null)}
      containerStyle={styles.toast}
    >
      <View style={styles.line}>
        <AppText variant="strong" color={colors.onDark} style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Button
            tone="tinted"
            icon="arrow-undo-outline"
            label={action.label}
            onPress={() => {
              showToast(null);
              action.run();
            }}
          />
        )}
      </View>
    </Toast>
  );
}

const styles = StyleSheet.create({
  toast: { padding: 0, borderRadius: radii.card, backgroundColor: colors.text },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    padding: 4,
    pointerEvents: 'auto',
  },
  text: { flexShrink: 1, paddingHorizontal: spacing.card, paddingVertical: spacing.tight },
});
