import type { Texts } from '@/constants/translations/catalogue';
import type { MapProgress } from '@/hooks/useOfflineMaps';

export function describeProgress(
  texts: Texts['offlineMaps'],
  { state, progressPct, waiting, outdated }: MapProgress,
): string {
  if (outdated) return texts.outdated;
  if (state === 'ready' || state === 'notDownloaded') return texts.states[state];
  return texts.progress(waiting ? texts.waiting : texts.states[state], progressPct);
}
