import type { Entity } from '@/domain/schema/entities';

/** In an exported plan these are features, which name their kind in the property `entity`. */
export const PLACED: readonly Entity[] = ['stand', 'samplePlot', 'marker', 'planSymbol'];

/** These have no place of their own, and are listed under their bundle key in their parent. */
export const NESTED: readonly Entity[] = ['landUseArea', 'treatment', 'note'];
