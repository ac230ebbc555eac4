import { clipPolygon, clipPolyline } from "lineclip";

import type { Feature } from "./features";
import { type Box, calculateBox, containsBox, intersectsBox, type Path } from "./geometry";
import { LAYER_STYLES } from "./render/style";

export const FILLED_KINDS = new Set(LAYER_STYLES.filter(({ widths }) => !widths).map(({ kind }) => kind));
const DASHED_KINDS = new Set(LAYER_STYLES.filter(({ dash }) => dash).map(({ kind }) => kind));

function clipPaths({ kind, paths }: Feature, box: Box): Path[] {
  if (FILLED_KINDS.has(kind)) return paths.map((ring) => clipPolygon(ring, box)).filter((ring) => ring.length > 0);
  // A dashed line stays whole, so that its dashes start at the same point in every tile.
  if (DASHED_KINDS.has(kind)) return paths.filter((path) => clipPolyline(path, box).length > 0);
  return paths.flatMap((path) => clipPolyline(path, box));
}

/** Drops the features outside `box`, and crops those that extend past it. */
export function clipFeatures(features: readonly Feature[], box: Box): Feature[] {
  return features
    .filter((feature) => intersectsBox(box, feature.box))
    .map((feature) => {
      if (containsBox(box, feature.box)) return feature;
      const paths = clipPaths(feature, box);
      return { ...feature, paths, box: calculateBox(paths) };
    })
    .filter(({ paths }) => paths.length > 0);
}
