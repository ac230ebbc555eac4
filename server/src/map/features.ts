import polylabel from "polylabel";

import { type Box, calculateBox, findLargestRing, type Path, type Point } from "./geometry";

/** The database stores a kind as its index in this list, so a new kind goes at the end. */
export const FEATURE_KINDS = [
  ...(["worldLand", "worldLake", "stateBorder", "countryBorder", "country", "ocean"] as const),
  ...(["land", "sea", "campus", "park", "wood", "water", "pier", "plaza", "building"] as const),
  ...(["motorway", "primary", "secondary", "tertiary", "street", "service", "path"] as const),
  ...(["river", "stream", "railway", "runway"] as const),
  ...(["region", "city", "town", "village", "suburb", "neighborhood", "landmark", "houseNumber"] as const),
];
export type FeatureKind = (typeof FEATURE_KINDS)[number];

/** As a fraction of the width of the area. */
const ANCHOR_PRECISION = 0.01;

export interface Feature {
  kind: FeatureKind;
  /** The rings of an area, the parts of a line, or one path of one point. */
  paths: Path[];
  box: Box;
  name?: string;
  /** Where the name of an area is drawn. It is chosen before the area is divided, so that the name appears once. */
  anchor?: Point;
  /** Equal in every extract that has the whole OpenStreetMap element. */
  elementId?: number;
}

export function createFeature(kind: FeatureKind, paths: Path[], name?: string, elementId?: number): Feature {
  return { kind, paths, box: calculateBox(paths), name, elementId };
}

/** Anchors the name of `area` at the point that is furthest inside it. */
export function anchorAreaName(area: Feature): Feature {
  const { paths, box, name } = area;
  if (!name || box[0] === box[2]) return area;
  const outerRing = findLargestRing(paths);
  const rings = [outerRing, ...paths.filter((ring) => ring !== outerRing)];
  const [x, y] = polylabel(rings, (box[2] - box[0]) * ANCHOR_PRECISION);
  return { ...area, anchor: [x, y] };
}
