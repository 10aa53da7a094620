import type { Position } from '@/domain/schema/polygon';

export type Properties = Readonly<Record<string, unknown>>;

export interface SourceFeature {
  readonly properties: Properties;
  readonly geometry: unknown;
}

export type ToDegrees = (position: Position) => Position;

/** A file's features as they were written, whatever its format. */
export interface Source {
  readonly features: readonly SourceFeature[];
  readonly toDegrees: ToDegrees;
  /** What an exported plan says about itself. */
  readonly plan?: Properties & { propertyDesignation?: string; ownerRef?: string };
}
