export type Properties = Readonly<Record<string, unknown>>;

export interface SourceFeature {
  readonly properties: Properties;
  /** GeoJSON, not yet checked. */
  readonly geometry: unknown;
}

/** A file's features, whatever its format. `readSource` gives them in WGS84. */
export interface Source {
  readonly features: readonly SourceFeature[];
  /** What an exported plan says about itself. */
  readonly plan?: Properties & { propertyDesignation?: string; ownerRef?: string };
}

/** One table of a file, with its coordinates as they were written. */
export interface Layer {
  readonly name: string;
  readonly hasPolygons: boolean;
  readonly columns: readonly string[];
  /** The declared coordinate system, as a code, a URN or WKT. */
  readonly system?: string;
  read(): Promise<Source>;
}

export interface SourceOptions {
  readonly layer?: string;
  readonly encoding?: string;
  /** In place of what the file declares. */
  readonly crs?: string;
}

export function columnsOf(features: readonly SourceFeature[]): string[] {
  const columns = new Set<string>();
  for (const { properties } of features) for (const name in properties) columns.add(name);
  return [...columns];
}
