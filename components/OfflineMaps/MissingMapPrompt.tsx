import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { radii, softShadow } from '@/constants/theme';
import type { MapPackage } from '@/domain/schema/map-package';
import { lacksMap, packageToOffer, type View } from '@/domain/tiles/package-coverage';
import {
  useBelongsOnMap,
  useCompleteMaps,
  useMapProgress,
  useOfferedMaps,
} from '@/hooks/useOfflineMaps';
import { useTexts } from '@/hooks/useTexts';
import { downloadMap } from '@/store/map-actions';

import { useMapStore } from '@/store/MapStore';
import { describeProgress } from './describe-progress';

const openOfflineMaps = (): void => router.push('/offline-maps');

/** Shows only where no stored package covers the view. */
export function MissingMapPrompt({ view }: { readonly view: View }): ReactElement | null {
  const texts = useTexts().offlineMaps;
  const loaded = useMapStore((status) => status.loaded);
  const complete = useCompleteMaps();
  const candidates = useOfferedMaps().filter(useBelongsOnMap());
  const offered = packageToOffer(candidates, complete, view.centre);

  if (!loaded || !lacksMap(complete, view)) return null;
  if (offered) return <PackagePrompt mapPackage={offered} />;
  return <PromptButton label={texts.missing} onPress={openOfflineMaps} />;
}

function PackagePrompt({ mapPackage }: { readonly mapPackage: MapPackage }): ReactElement {
  const texts = useTexts().offlineMaps;
  const progress = useMapProgress(mapPackage);
  if (progress.state === 'downloading' || progress.state === 'failed') {
    const label = `${texts.planMap}: ${describeProgress(texts, progress)}`;
    return <PromptButton label={label} onPress={openOfflineMaps} />;
  }
  return <PromptButton label={texts.missing} onPress={() => downloadMap(mapPackage)} />;
}

function PromptButton(props: {
  readonly label: string;
  readonly onPress: () => unknown;
}): ReactElement {
  return <Button {...props} tone="tinted" icon="download-outline" style={styles.prompt} />;
}

const styles = StyleSheet.create({
  prompt: { alignSelf: 'center', borderRadius: radii.round, ...softShadow },
});
