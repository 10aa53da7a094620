import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icons';
import { colors, radii, softShadow, spacing } from '@/constants/theme';
import { TOOL_KINDS, TOOLS } from '@/domain/editor/tool';
import { TOOL_GROUPS, type ToolGroup } from '@/domain/editor/tool-module';
import { startTool } from '@/hooks/tool-actions';
import { useTexts } from '@/hooks/useTexts';

import { MapMenu } from './MapMenu';

const GROUP_ICONS: Record<ToolGroup, IconName> = {
  stands: 'pencil-outline',
  borders: 'analytics-outline',
  marks: 'location-outline',
};
const WIDEST_BUTTON = 72;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  /** One word, so that it never wraps. */
  readonly name: string;
  readonly hasMenu?: boolean;
}

function ToolButton({ icon, name, hasMenu, ...rest }: ButtonProps): ReactElement {
  return (
    <Touchable aria-label={name} {...rest} style={styles.button}>
      <View>
        <Icon name={icon} size={22} color={colors.accentText} />
        {hasMenu && (
          <View style={styles.caret}>
            <Icon name="caret-up" size={10} color={colors.mutedText} />
          </View>
        )}
      </View>
      <AppText variant="label" color={colors.text} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {name}
      </AppText>
    </Touchable>
  );
}

interface Props {
  readonly standId: string | undefined;
  /** The stand sheet has a button of its own for that. */
  readonly offersPlot: boolean;
}

/** One button for each group of tools, however many tools there are. */
export function Toolbar({ standId, offersPlot }: Props): ReactElement {
  const texts = useTexts().map;

  function renderGroup(group: ToolGroup): ReactElement {
    const look = { icon: GROUP_ICONS[group], name: texts.toolGroups[group] };
    const items = TOOL_KINDS.filter((kind) => TOOLS[kind].group === group).map((kind) => ({
      icon: TOOLS[kind].icon,
      label: texts.tools[kind],
      onPress: () => startTool({ kind, standId }),
    }));
    const [{ label, onPress }] = items;
    if (items.length === 1)
      return <ToolButton key={group} {...look} aria-label={label} onPress={onPress} />;
    return (
      <MapMenu key={group} title={look.name} items={items} opens="up" style={styles.grown}>
        {(button) => <ToolButton hasMenu {...look} {...button} />}
      </MapMenu>
    );
  }

  const maxWidth = WIDEST_BUTTON * (TOOL_GROUPS.length + (offersPlot ? 1 : 0));
  return (
    <View role="toolbar" aria-label={texts.toolbar} style={[styles.bar, { maxWidth }]}>
      {TOOL_GROUPS.map(renderGroup)}
      {offersPlot && (
        <ToolButton
          icon="disc-outline"
          name={texts.toolGroups.plot}
          aria-label={texts.tools.plot}
          onPress={() => router.push(standId ? `/plot?standId=${standId}` : '/plot')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 2,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...softShadow,
  },
  grown: { flexGrow: 1 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.tight,
  },
  caret: { position: 'absolute', top: 0, right: -12 },
});
