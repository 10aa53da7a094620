import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icons';
import { colors, radii, softShadow, spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useTexts } from '@/hooks/useTexts';
import { showToast } from '@/store/ToastStore';

export interface MenuItem {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => unknown;
}

interface MenuProps {
  readonly title: string;
  readonly items: readonly MenuItem[];
  /** Upwards from the button's left edge, or downwards from its right. */
  readonly opens: 'up' | 'down';
}

interface PopupProps extends MenuProps {
  readonly anchor: LayoutRectangle | undefined;
  readonly onClose: () => void;
}

function Popup({ title, items, opens, anchor, onClose }: PopupProps): ReactElement {
  const { common } = useTexts();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);

  const isUp = opens === 'up';
  const { x = 0, y = 0, width = 0, height = 0 } = anchor ?? {};
  const fromSide = isUp ? x : window.width - x - width;
  const fromEnd = isUp ? window.height - y - insets.bottom : y + height - insets.top;
  // The two spacers put the card by its button, and give way if it would leave the screen.
  return (
    <Portal>
      <Touchable aria-label={common.closeMenu} onPress={onClose} style={styles.backdrop} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[
          styles.room,
          { top: insets.top, bottom: insets.bottom, opacity: anchor ? 1 : 0 },
          { flexDirection: isUp ? 'column-reverse' : 'column' },
        ]}
      >
        <View style={[styles.spacer, { height: fromEnd }]} />
        <View style={[styles.across, { flexDirection: isUp ? 'row' : 'row-reverse' }]}>
          <View style={[styles.spacer, { width: Math.max(0, fromSide - spacing.tight) }]} />
          <ScrollView
            role="menu"
            aria-label={title}
            alwaysBounceVertical={false}
            style={styles.card}
          >
            <AppText aria-hidden variant="heading" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            {items.map(({ icon, label, onPress }) => (
              <Touchable
                key={label}
                role="menuitem"
                aria-label={label}
                onPress={() => {
                  onClose();
                  return onPress();
                }}
                style={styles.item}
              >
                <Icon name={icon} color={colors.accentText} />
                <AppText variant="strong" style={styles.label}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </ScrollView>
        </View>
      </View>
    </Portal>
  );
}

interface Props extends MenuProps {
  /** The button that opens it. */
  readonly children: (button: { onPress: () => void; 'aria-expanded': boolean }) => ReactElement;
  readonly style?: StyleProp<ViewStyle>;
}

/** A button over the map with a short list of choices behind it. */
export function MapMenu({ children, style, ...menu }: Props): ReactElement {
  const button = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  const { width: windowWidth } = useWindowDimensions();
  useEffect(() => {
    if (isOpen)
      button.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [isOpen, windowWidth]);

  function open(): void {
    // It could lie over the first choices.
    showToast(null);
    setAnchor(undefined);
    setIsOpen(true);
  }

  return (
    <View ref={button} collapsable={false} style={style}>
      {children({ onPress: open, 'aria-expanded': isOpen })}
      {isOpen && <Popup {...menu} anchor={anchor} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  room: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: spacing.tight,
    pointerEvents: 'box-none',
  },
  across: { maxHeight: '100%', pointerEvents: 'box-none' },
  spacer: { flexShrink: 1, pointerEvents: 'none' },
  card: {
    flexGrow: 0,
    flexShrink: 0,
    minWidth: 220,
    maxWidth: '100%',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...softShadow,
  },
  title: { maxWidth: 300, paddingHorizontal: spacing.formGutter, paddingVertical: spacing.gap },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: spacing.formGutter,
    paddingVertical: spacing.tight,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: { flexShrink: 1 },
});
