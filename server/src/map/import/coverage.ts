// Records where an extract has data.
import { AREA_GRID_SIZE, AREA_ZOOM } from "@/schemas/map-areas-api";
import type { TileCoordinates } from "@/schemas/tile-pack";

import type { Feature, FeatureKind } from "../features";
import { type Box, padBoxByMeters, type Point, scaleBox, uniteBoxes } from "../geometry";
import { getCoveredBox } from "../tile-grid";

const INFERRED_BOUNDS_MARGIN_METERS = 20;
/** Unlike a motorway, railway or river, these neither run far outside an extract nor cross the sea. */
const LOCAL_KINDS = new Set<FeatureKind>(["building", "houseNumber", "landmark", "street", "service", "tertiary"]);

export interface CoveredSquare extends TileCoordinates {
  /** False when the features do not tell land from sea. */
  hasLand: boolean;
}

export interface Coverage {
  addFeature: (feature: Feature) => void;
  /** Returns the extent of the data, or undefined when there is none. */
  inferBox: () => Box | undefined;
  /** Returns the squares in `box` that contain a point of a feature. */
  listSquares: (box: Box) => CoveredSquare[];
}

export function getSquareKey([x, y]: Point): number {
  return Math.floor(y * AREA_GRID_SIZE) * AREA_GRID_SIZE + Math.floor(x * AREA_GRID_SIZE);
}

export function createCoverage(): Coverage {
  const hasLandBySquareKey = new Map<number, boolean>();
  let wholeBox: Box | undefined;
  let localBox: Box | undefined;

  return {
    addFeature({ kind, paths, box }) {
      const isLocal = LOCAL_KINDS.has(kind);
      wholeBox = uniteBoxes(wholeBox ?? box, box);
      if (isLocal) localBox = uniteBoxes(localBox ?? box, box);
      for (const path of paths) {
        for (const key of new Set(path.map(getSquareKey))) {
          if (!hasLandBySquareKey.get(key)) hasLandBySquareKey.set(key, isLocal);
        }
      }
    },

    inferBox() {
      const box = localBox ?? wholeBox;
      return box && padBoxByMeters(box, INFERRED_BOUNDS_MARGIN_METERS);
    },

    listSquares(box) {
      const [minX, minY, maxX, maxY] = scaleBox(getCoveredBox(box, AREA_ZOOM), AREA_GRID_SIZE);
      return [...hasLandBySquareKey]
        .map(([key, hasLand]) => ({
          z: AREA_ZOOM,
          x: key % AREA_GRID_SIZE,
          y: Math.floor(key / AREA_GRID_SIZE),
          hasLand,
        }))
        .filter(({ x, y }) => x >= minX && x < maxX && y >= minY && y < maxY);
    },
  };
}
