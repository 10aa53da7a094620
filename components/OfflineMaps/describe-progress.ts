import type { Texts } from '@/constants/translations/catalogue';
import type { MapProgress } from '@/hooks/useOfflineMaps';

export function describeProgress(
  texts: Texts['offlineMaps'],
  { state, progressPct, waitsFor, outdated }: MapProgress,
): string {
  if (outdated) return texts.outdated;
  if (state === 'ready' || state === 'notDownloaded') return texts.states[state];
  return texts.progress(waitsFor ? texts.waitingFor[waitsFor] : texts.states[state], progressPct);
}
