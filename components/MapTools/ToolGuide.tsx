import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { Texts } from '@/constants/translations/catalogue';
import type { Editor } from '@/domain/editor/editor';
import type { Sketch } from '@/domain/editor/sketch';
import { cornersOfTool, remediesOf } from '@/domain/editor/tool';
import type { Remedy } from '@/domain/editor/tool-module';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';
import { describeRefusal } from '@/utils/describe-refusal';

import { GuidePill } from './GuidePill';
import { WalkGuide } from './WalkGuide';

/** Two fit across the narrowest phone; larger text stacks them. */
const REMEDY_WIDTH = 130;
const REMEDY_ICONS: Record<Remedy, IconName> = {
  trim: 'crop-outline',
  cutOut: 'cut-outline',
  repair: 'bandage-outline',
};

function hintOf({ tool, corner }: Editor, { results }: Sketch, { map }: Texts): string {
  if (corner) return map.cornerHint;
  if (cornersOfTool(tool)?.isGrowing(tool) === false) return map.hints.reshape.start;
  const { start, ready = start }: { start: string; ready?: string } = map.hints[tool.kind];
  return results.length > 0 ? ready : start;
}

interface Props {
  readonly editor: Editor;
  readonly sketch: Sketch;
}

/** Says what to do next, or why the last step was refused. */
export function ToolGuide({ editor, sketch }: Props): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { refusal } = editor;
  const reason =
    refusal &&
    ('reason' in refusal
      ? texts.map.refused[refusal.reason]
      : describeRefusal(refusal, texts, format));

  const hint = hintOf(editor, sketch, texts);
  if (!reason)
    return editor.walk ? <WalkGuide editor={editor} hint={hint} /> : <GuidePill text={hint} />;
  const remedies = remediesOf(editor);
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.refusal}>
      <Notice text={reason} maxFontSizeMultiplier={1.15}>
        {remedies.length > 0 && (
          <View style={styles.remedies}>
            {remedies.map((remedy) => (
              <Button
                key={remedy}
                icon={REMEDY_ICONS[remedy]}
                label={texts.map.remedies[remedy]}
                onPress={() => dispatch({ type: 'remedy', remedy })}
                style={[styles.remedy, { flexBasis: REMEDY_WIDTH * fontScale }]}
              />
            ))}
          </View>
        )}
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  refusal: { flexGrow: 0, width: '100%', maxWidth: 480, alignSelf: 'center' },
  remedies: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  remedy: { flexGrow: 1, paddingHorizontal: spacing.tight },
});
