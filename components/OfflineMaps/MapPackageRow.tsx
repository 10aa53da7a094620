import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { Row } from '@/components/Card/Row';
import { Notice } from '@/components/Feedback/Notice';
import { Icon } from '@/components/Text/Icon';
import { colors, spacing } from '@/constants/theme';
import type { MapPackage } from '@/domain/schema/map-package';
import { useMapProgress } from '@/hooks/useOfflineMaps';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { deleteMap, downloadMap, pauseMap } from '@/store/map-actions';
import { ask } from '@/store/QuestionStore';

import { describeProgress } from './describe-progress';
import { DownloadBar } from './DownloadBar';

interface Props {
  readonly mapPackage: MapPackage;
  /** On its plan's card, where the plan's own switch deletes it. */
  readonly onPlanCard?: boolean;
}

export function MapPackageRow({ mapPackage, onPlanCard }: Props): ReactElement {
  const { offlineMaps: texts, common } = useTexts();
  const format = useFormat();
  const progress = useMapProgress(mapPackage);
  const { state, halt } = progress;
  const { id, name } = mapPackage;
  const label = onPlanCard ? texts.planMap : name;
  const unfinished = state !== 'ready' && state !== 'notDownloaded';

  const download = (): Promise<void> => downloadMap(mapPackage);
  const resume = { icon: 'play-outline', label: texts.resume(label), onPress: download } as const;
  const actions = {
    notDownloaded: { icon: 'download-outline', label: texts.download(label), onPress: download },
    downloading: { icon: 'pause-outline', label: texts.pause(label), onPress: () => pauseMap(id) },
    paused: resume,
    failed: resume,
    ready: { icon: 'refresh-outline', label: texts.update(label), onPress: download },
  } as const;
  const action = (state !== 'ready' || progress.outdated) && actions[state];

  async function remove(): Promise<void> {
    const question = {
      title: texts.deleteTitle(name),
      message: texts.deleteMessage,
      confirmLabel: common.delete,
      destructive: true,
    };
    if (await ask(question)) await deleteMap(id);
  }

  return (
    <View role="group" aria-label={label}>
      <Row
        label={label}
        detail={`${format.bytes(mapPackage.sizeBytes)} · ${describeProgress(texts, progress)}`}
        leading={
          <Icon
            name={state === 'ready' ? 'checkmark-circle' : 'map-outline'}
            color={state === 'ready' ? colors.success : colors.mutedText}
          />
        }
        trailing={
          <View style={styles.buttons}>
            {action && <RoundButton look="grey" color={colors.accentText} {...action} />}
            {state !== 'notDownloaded' && !onPlanCard && (
              <RoundButton
                look="grey"
                icon="trash-outline"
                color={colors.destructive}
                label={texts.delete(name)}
                onPress={remove}
              />
            )}
          </View>
        }
      />
      {unfinished && (
        <View style={styles.progress}>
          <DownloadBar label={label} percent={progress.progressPct} />
          {halt && halt !== 'paused' && <Notice text={texts.problems[halt]} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.tight },
  progress: { gap: spacing.gap, paddingBottom: spacing.gap },
});
