import type { ToolModule } from '@/domain/editor/tool-module';

import { SINGLE_TAP } from './pick';

export interface MarkerTool {
  readonly kind: 'marker';
}

export interface SymbolTool {
  readonly kind: 'symbol';
}

export const marker = {
  ...SINGLE_TAP,
  icon: 'location-outline',
  group: 'marks',
  form: '/marker',
  start: (): MarkerTool => ({ kind: 'marker' }),
} as const satisfies ToolModule<MarkerTool>;

export const symbol = {
  ...SINGLE_TAP,
  icon: 'shapes-outline',
  group: 'marks',
  form: '/symbol',
  start: (): SymbolTool => ({ kind: 'symbol' }),
} as const satisfies ToolModule<SymbolTool>;
