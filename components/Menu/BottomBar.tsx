import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { colors, radii, sizes, softShadow } from '@/constants/theme';
import { useQueueLength } from '@/hooks/usePlans';
import { useTexts } from '@/hooks/useTexts';

const TABS = [
  { route: 'index', name: 'plans', icon: 'albums-outline' },
  { route: 'map', name: 'map', icon: 'map-outline' },
  { route: 'changes', name: 'sync', icon: 'sync-outline' },
  { route: 'settings', name: 'settings', icon: 'settings-outline' },
] as const;

export function BottomBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { tabs } = useTexts().common;
  const queued = useQueueLength();
  // The only style that a tab sets is the one that hides the bar.
  if (descriptors[state.routes[state.index].key].options.tabBarStyle)
    return <View style={[styles.bare, { height: insets.bottom }]} />;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {TABS.map(({ route, name, icon }) => {
        const active = state.routes[state.index].name === route;
        const color = active ? colors.accentText : colors.mutedText;
        const count = name === 'sync' ? queued : 0;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={active}
            aria-label={count ? `${tabs[name]}, ${count}` : tabs[name]}
            onPress={() => navigation.navigate(route)}
            style={[styles.tab, insets.bottom > 0 && styles.overHomeBar]}
          >
            <Icon name={icon} color={color} />
            <AppText
              variant={active ? 'label' : 'secondary'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
            >
              {tabs[name]}
            </AppText>
            {count > 0 && (
              <View style={styles.badge}>
                <AppText variant="label" color={colors.onDark} maxFontSizeMultiplier={1.3}>
                  {count}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.card,
    ...softShadow,
  },
  bare: { backgroundColor: colors.card },
  tab: {
    flex: 1,
    maxWidth: sizes.column / 4,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  // The home bar's own room is the margin below.
  overHomeBar: { minHeight: sizes.target + 4, paddingTop: 6 },
  badge: {
    position: 'absolute',
    top: 4,
    left: '55%',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.accentText,
  },
});
