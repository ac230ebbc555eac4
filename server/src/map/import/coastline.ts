// OpenStreetMap maps the coast as open lines, which osmium does not turn into areas.
import { minBy } from "es-toolkit/array/minBy";
import { clipPolyline } from "lineclip";

import {
  type Box,
  calculateBox,
  calculateSignedArea,
  containsBox,
  findLargestRing,
  getBoxCorners,
  getPoint,
  intersectsBox,
  isClosed,
  type Path,
  type Point,
} from "../geometry";
import { getEndpoints, joinPaths } from "../join-paths";

interface EdgePoint {
  point: Point;
  /** Clockwise from the north-west corner, in [0, 4]. The corners are at whole numbers. */
  position: number;
}

function snapToEdge([x, y]: Point, [minX, minY, maxX, maxY]: Box): EdgePoint {
  const xFraction = (x - minX) / (maxX - minX);
  const yFraction = (y - minY) / (maxY - minY);
  const gap = Math.min(y - minY, maxX - x, maxY - y, x - minX);
  if (gap === y - minY) return { point: [x, minY], position: xFraction };
  if (gap === maxX - x) return { point: [maxX, y], position: 1 + yFraction };
  if (gap === maxY - y) return { point: [x, maxY], position: 3 - xFraction };
  return { point: [minX, y], position: 4 - yFraction };
}

/** Closes `chain` along the edges of `box`, in the direction that avoids the north-west corner. */
function closeAlongEdges(chain: Path, box: Box): Path {
  const start = snapToEdge(getPoint(chain, 0), box);
  const end = snapToEdge(getPoint(chain, -1), box);
  if (start.position < end.position) return closeAlongEdges(chain.toReversed(), box);
  const corners = getBoxCorners(box).filter((_, position) => position > end.position && position < start.position);
  return [...chain, end.point, ...corners, start.point];
}

/**
 * Returns the rings of the sea in `box`, for the even-odd fill rule, or undefined when no coastline is in `box`.
 * A coastline has the water on its right.
 */
export function traceSeaRings(coastlines: Path[], box: Box): Path[] | undefined {
  const paths = joinPaths(coastlines).filter((path) => intersectsBox(box, calculateBox([path])));
  const islands = paths.filter((path) => isClosed(path) && containsBox(box, calculateBox([path])));
  const chains = paths
    .filter((path) => !islands.includes(path))
    .flatMap((path) => joinPaths(clipPolyline(path, box)))
    .filter((chain) => !isClosed(chain));
  if (islands.length + chains.length === 0) return undefined;

  const crossings = chains.flatMap((chain) =>
    getEndpoints(chain).map((endpoint, index) => ({ ...snapToEdge(endpoint, box), isStart: index === 0 })),
  );
  const firstCrossing = minBy(crossings, ({ position }) => position);
  const isCornerInSea = firstCrossing?.isStart ?? calculateSignedArea(findLargestRing(islands)) < 0;
  // Adding the box itself as a ring inverts the fill, which puts the north-west corner in the sea.
  return [
    ...islands,
    ...chains.map((chain) => closeAlongEdges(chain, box)),
    ...(isCornerInSea ? [getBoxCorners(box)] : []),
  ];
}
