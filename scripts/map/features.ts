import { type Box, calculateBox, type Path } from "./geometry";

export type WorldKind = "worldLand" | "worldLake" | "stateBorder" | "countryBorder" | "country" | "ocean";
export type AreaKind = "land" | "sea" | "campus" | "park" | "wood" | "water" | "pier" | "plaza" | "building";
export type RoadKind = "motorway" | "primary" | "secondary" | "tertiary" | "street" | "service" | "path";
export type LineKind = RoadKind | "river" | "stream" | "railway" | "runway";
export type PointKind = "region" | "city" | "town" | "village" | "suburb" | "neighborhood" | "landmark" | "houseNumber";
export type FeatureKind = WorldKind | AreaKind | LineKind | PointKind;

export interface Feature {
  kind: FeatureKind;
  /** The rings of an area, the parts of a line, or one path of one point. */
  paths: Path[];
  box: Box;
  name?: string;
}

export function createFeature(kind: FeatureKind, paths: Path[], name?: string): Feature {
  return { kind, paths, box: calculateBox(paths.flat()), name };
}
