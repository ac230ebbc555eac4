import { type Box, calculateBox, type Path } from "./geometry";

/** The database stores a kind as its index in this list, so a new kind goes at the end. */
export const FEATURE_KINDS = [
  ...(["worldLand", "worldLake", "stateBorder", "countryBorder", "country", "ocean"] as const),
  ...(["land", "sea", "campus", "park", "wood", "water", "pier", "plaza", "building"] as const),
  ...(["motorway", "primary", "secondary", "tertiary", "street", "service", "path"] as const),
  ...(["river", "stream", "railway", "runway"] as const),
  ...(["region", "city", "town", "village", "suburb", "neighborhood", "landmark", "houseNumber"] as const),
];
export type FeatureKind = (typeof FEATURE_KINDS)[number];

export interface Feature {
  kind: FeatureKind;
  /** The rings of an area, the parts of a line, or one path of one point. */
  paths: Path[];
  box: Box;
  name?: string;
  /** Equal in every extract that has the whole OpenStreetMap element. */
  elementId?: number;
}

export function createFeature(kind: FeatureKind, paths: Path[], name?: string, elementId?: number): Feature {
  return { kind, paths, box: calculateBox(paths.length === 1 ? (paths[0] ?? []) : paths.flat()), name, elementId };
}
