// Assembles ways into rings for the even-odd fill rule, under which holes and ring order need no bookkeeping.
import { clipPolyline } from "lineclip";

import { groupBy } from "@/utils/common/group-by";

import {
  type Box,
  calculateBox,
  calculateDistance,
  calculateSignedArea,
  convertMetersToUnits,
  findLargestRing,
  getBoxCorners,
  getPoint,
  intersectsBox,
  isClosed,
  type Path,
  type Point,
} from "./geometry";

const EDGE_COUNT = 4;
/** An outline that ends further than this from the region's edge is broken, not cropped. */
const MAX_EDGE_GAP_METERS = 500;

function getEndpoints(path: Path): Point[] {
  return [getPoint(path, 0), getPoint(path, -1)];
}

/** Joins paths that share an endpoint, reversing them where necessary. */
export function joinPaths(paths: Path[]): Path[] {
  const endpoints = paths.flatMap((path) =>
    getEndpoints(path).map((point, index) => ({ path, point, isStart: index === 0 })),
  );
  const endpointsByPoint = groupBy(endpoints, ({ point }) => point.join());
  const unusedPaths = new Set(paths);

  function extendChain(chain: Path): Path {
    while (!isClosed(chain)) {
      const next = endpointsByPoint.get(getPoint(chain, -1).join())?.find(({ path }) => unusedPaths.has(path));
      if (!next) break;
      unusedPaths.delete(next.path);
      chain.push(...(next.isStart ? next.path : next.path.toReversed()).slice(1));
    }
    return chain;
  }

  const chains: Path[] = [];
  for (const path of unusedPaths) {
    unusedPaths.delete(path);
    const extendedAtStart = extendChain(path.toReversed()).reverse();
    chains.push(extendChain(extendedAtStart));
  }
  return chains;
}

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

interface Outline {
  rings: Path[];
  /** The parts inside the box of the chains that do not close. */
  chains: Path[];
  /** The ends of `chains`, clockwise from the north-west corner. */
  crossings: { position: number; isStart: boolean; isNearEdge: boolean }[];
}

function traceOutline(paths: Path[], box: Box): Outline {
  const joinedPaths = joinPaths(paths).filter((path) => intersectsBox(box, calculateBox(path)));
  const chains = joinedPaths.filter((path) => !isClosed(path)).flatMap((path) => clipPolyline(path, box));
  const crossings = chains.flatMap((chain) =>
    getEndpoints(chain).map((endpoint, index) => {
      const { point, position } = snapToEdge(endpoint, box);
      const isNearEdge = calculateDistance(endpoint, point) <= convertMetersToUnits(MAX_EDGE_GAP_METERS, point);
      return { position, isStart: index === 0, isNearEdge };
    }),
  );
  crossings.sort((first, second) => first.position - second.position);
  return { rings: joinedPaths.filter(isClosed), chains, crossings };
}

/** Adding the box itself as a ring inverts the fill, which puts the north-west corner inside. */
function closeOutline({ rings, chains }: Outline, box: Box, isCornerInside: boolean): Path[] {
  return [
    ...rings,
    ...chains.map((chain) => closeAlongEdges(chain, box)),
    ...(isCornerInside ? [getBoxCorners(box)] : []),
  ];
}

/** Returns the rings of an area. Where `box` crops it, the inside is the side that has less of the perimeter. */
export function assembleAreaRings(paths: Path[], box: Box): Path[] {
  if (paths.every(isClosed)) return paths;
  const outline = traceOutline(paths, box);
  if (!outline.crossings.every(({ isNearEdge }) => isNearEdge)) return outline.rings;
  const enclosedPerimeter = outline.crossings.reduce(
    (sum, { position }, index) => (index % 2 === 0 ? sum - position : sum + position),
    0,
  );
  return closeOutline(outline, box, enclosedPerimeter > EDGE_COUNT / 2);
}

/** Returns the rings of the sea in `box`. An OpenStreetMap coastline has the water on its right. */
export function assembleSeaRings(coastlines: Path[], box: Box): Path[] {
  const outline = traceOutline(coastlines, box);
  const [firstCrossing] = outline.crossings;
  const isLargestRingIsland = calculateSignedArea(findLargestRing(outline.rings)) < 0;
  return closeOutline(outline, box, firstCrossing ? firstCrossing.isStart : isLargestRingIsland);
}
