import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icons';
import { colors, radii, softShadow } from '@/constants/theme';
import { TOOL_KINDS, TOOLS, type ToolKind } from '@/domain/editor/tool';
import { startTool } from '@/hooks/useMapTool';
import { useTexts } from '@/hooks/useTexts';

type Entry = ToolKind | 'plot';

const iconOf = (entry: Entry): IconName => (entry === 'plot' ? 'disc-outline' : TOOLS[entry].icon);
const OUTLINES = TOOL_KINDS.filter((kind) => TOOLS[kind].group === 'outlines');
const POINTS = TOOL_KINDS.filter((kind) => TOOLS[kind].group === 'points');
/** Each group is one row on a phone, which scrolls if it must. */
const ALL: Entry[][] = [OUTLINES, [...POINTS, 'plot']];
const FOR_A_STAND: Entry[][] = [[...OUTLINES, ...POINTS]];

/** A row that scrolls gives its names no width to wrap at. */
const inTwoLines = (name: string): string => name.replace(/ (?=\S+$)/, '\n');

interface Props {
  readonly standId: string | undefined;
  /** Over the stand sheet there is room for one row. The sheet adds plots itself. */
  readonly brief: boolean;
}

export function Toolbar({ standId, brief }: Props): ReactElement {
  const texts = useTexts().map;

  function open(kind: Entry): void {
    if (kind === 'plot') router.push(standId ? `/plot?standId=${standId}` : '/plot');
    else void startTool({ kind, standId });
  }

  return (
    <View role="toolbar" aria-label={texts.toolbar} style={styles.bar}>
      {(brief ? FOR_A_STAND : ALL).map((group) => (
        <ScrollView
          key={group[0]}
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={styles.group}
          contentContainerStyle={styles.tools}
        >
          {group.map((kind) => (
            <Touchable
              key={kind}
              aria-label={texts.tools[kind]}
              onPress={() => open(kind)}
              style={styles.tool}
            >
              <Icon name={iconOf(kind)} size={22} color={colors.accentText} />
              <AppText
                variant="label"
                color={colors.text}
                maxFontSizeMultiplier={1.3}
                style={styles.name}
              >
                {inTwoLines(texts.tools[kind])}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...softShadow,
  },
  group: { flexGrow: 1, maxWidth: '100%' },
  tools: { flexGrow: 1 },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 5,
  },
  name: { textAlign: 'center' },
});
