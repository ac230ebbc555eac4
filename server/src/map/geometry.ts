import type { Coordinates } from "@/schemas/call";
import { type Bounds, TILE_SIZE_PIXELS } from "@/schemas/tile-pack";
import { projectToWorld, unprojectFromWorld } from "@/utils/map/web-mercator";

/** Web Mercator coordinates in world units: [0, 0] is the north-west corner of the map, [1, 1] the south-east. */
export type Point = [x: number, y: number];
/** A line, or a ring whose last point connects to its first. */
export type Path = Point[];
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

const EQUATOR_LENGTH_METERS = 40_075_017;

export function projectCoordinates(coordinates: Coordinates): Point {
  const { x, y } = projectToWorld(coordinates);
  return [x, y];
}

/** Rounds to six decimals, which is about 0.1 m. */
export function unprojectPoint([x, y]: Point): Coordinates {
  const { lat, lng } = unprojectFromWorld({ x, y });
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function projectBounds({ west, south, east, north }: Bounds): Box {
  return [...projectCoordinates({ lat: north, lng: west }), ...projectCoordinates({ lat: south, lng: east })];
}

export function unprojectBox([minX, minY, maxX, maxY]: Box): Bounds {
  const { lat: north, lng: west } = unprojectPoint([minX, minY]);
  const { lat: south, lng: east } = unprojectPoint([maxX, maxY]);
  return { west, south, east, north };
}

export function getPixelsPerUnit(zoom: number): number {
  return TILE_SIZE_PIXELS * (1 << zoom);
}

export function convertMetersToUnits(meters: number, [, y]: Point): number {
  return (meters * Math.cosh((0.5 - y) * 2 * Math.PI)) / EQUATOR_LENGTH_METERS;
}

/** A negative `index` counts from the end. */
export function getPoint(path: Path, index: number): Point {
  const point = path.at(index);
  if (!point) throw new RangeError(`index ${index} is outside a path of ${path.length} points`);
  return point;
}

export function calculateBox(paths: readonly Path[]): Box {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of paths) {
    for (const point of path) {
      minX = Math.min(minX, point[0]);
      minY = Math.min(minY, point[1]);
      maxX = Math.max(maxX, point[0]);
      maxY = Math.max(maxY, point[1]);
    }
  }
  return [minX, minY, maxX, maxY];
}

export function uniteBoxes(first: Box, second: Box): Box {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

export function padBox([minX, minY, maxX, maxY]: Box, padding: number): Box {
  return [minX - padding, minY - padding, maxX + padding, maxY + padding];
}

export function padBoxByMeters(box: Box, meters: number): Box {
  return padBox(box, convertMetersToUnits(meters, getBoxCenter(box)));
}

export function scaleBox([minX, minY, maxX, maxY]: Box, scale: number): Box {
  return [minX * scale, minY * scale, maxX * scale, maxY * scale];
}

export function createCenteredBox([x, y]: Point, width: number, height: number): Box {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

export function getBoxCenter([minX, minY, maxX, maxY]: Box): Point {
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

/** Returns the corners clockwise from the north-west. */
export function getBoxCorners([minX, minY, maxX, maxY]: Box): Path {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

export function intersectsBox(first: Box, second: Box): boolean {
  return first[0] <= second[2] && first[2] >= second[0] && first[1] <= second[3] && first[3] >= second[1];
}

/** Returns undefined when the boxes have no area in common. */
export function intersectBoxes(first: Box, second: Box): Box | undefined {
  const [minX, minY] = [Math.max(first[0], second[0]), Math.max(first[1], second[1])];
  const [maxX, maxY] = [Math.min(first[2], second[2]), Math.min(first[3], second[3])];
  return minX < maxX && minY < maxY ? [minX, minY, maxX, maxY] : undefined;
}

export function containsBox(outer: Box, inner: Box): boolean {
  return outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];
}

export function containsPoint(box: Box, [x, y]: Point): boolean {
  return containsBox(box, [x, y, x, y]);
}

export function calculateDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function calculateAngle(start: Point, end: Point): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

export function isClosed(path: Path): boolean {
  return path.length > 3 && calculateDistance(getPoint(path, 0), getPoint(path, -1)) === 0;
}

/** Positive when `ring` runs clockwise on the map. */
export function calculateSignedArea(ring: Path): number {
  return ring.reduce((area, [x, y], index) => {
    const [previousX, previousY] = getPoint(ring, index - 1);
    return area + ((previousX - x) * (previousY + y)) / 2;
  }, 0);
}

export function findLargestRing(rings: Path[]): Path {
  const areas = rings.map((ring) => Math.abs(calculateSignedArea(ring)));
  return rings[areas.indexOf(Math.max(...areas))] ?? [];
}

export interface MeasuredPath {
  length: number;
  /** Returns the point at `distance` from the start, clamped to the path's ends. */
  getPointAt: (distance: number) => Point;
}

export function measurePath(path: Path): MeasuredPath {
  const segmentLengths = path.slice(1).map((point, index) => calculateDistance(getPoint(path, index), point));
  return {
    length: segmentLengths.reduce((sum, segmentLength) => sum + segmentLength, 0),
    getPointAt(distance) {
      let remainder = Math.max(0, distance);
      for (const [index, segmentLength] of segmentLengths.entries()) {
        if (remainder < segmentLength) {
          const [startX, startY] = getPoint(path, index);
          const [endX, endY] = getPoint(path, index + 1);
          const fraction = remainder / segmentLength;
          return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
        }
        remainder -= segmentLength;
      }
      return getPoint(path, -1);
    },
  };
}

/** Divides `length` into equal intervals of at most `maxSpacing`, and returns the middle of each. */
export function listIntervalCenters(length: number, maxSpacing: number): number[] {
  const intervalCount = Math.ceil(length / maxSpacing);
  return Array.from({ length: intervalCount }, (_, index) => ((index + 0.5) * length) / intervalCount);
}

export function samplePath(path: Path, maxSpacing: number): Point[] {
  const { length, getPointAt } = measurePath(path);
  return listIntervalCenters(length, maxSpacing).map(getPointAt);
}
