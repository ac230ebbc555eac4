// Points in this file are metres east and north of the town's centre.
import { createSeededRandom, type SeededRandom } from "@/dev/sample-data/random";
import type { Coordinates } from "@/schemas/call";
import {
  calculateAngle,
  calculateBox,
  convertMetersToUnits,
  createCenteredBox,
  getPoint,
  listIntervalCenters,
  type MeasuredPath,
  measurePath,
  type Path,
  type Point,
  projectCoordinates,
  samplePath,
  unprojectPoint,
} from "@/server/src/map/geometry";
import { type CollisionIndex, createCollisionIndex } from "@/server/src/map/render/collision-index";

import type { ElementTags, ExtractBuilder } from "./extract-builder";
import { AREAS, LINES, PLACES, PUBLIC_BUILDINGS, RIVER_NAME, RIVER_VERTICES, ROADS, TOWN_NAME } from "./town-plan";

const VERTEX_SPACING_METERS = 12;
const CORNER_RADIUS_METERS = { road: 50, line: 80, area: 24, river: 160 };
const RIVER_HALF_WIDTH_METERS = 17;
const OBSTACLE_SPACING_METERS = 4;
const HOUSE_MARGIN_METERS = 11;
const HOUSE_SETBACK_METERS = 17;
/** Houses line a road only this far from the centre. */
const BUILT_UP_RADIUS_METERS = { east: 1130, north: 960 };

function parseVertices(vertices: string): Path {
  return vertices.split(" ").map((vertex) => vertex.split(",").map(Number) as Point);
}

function closePath(path: Path): Path {
  return [...path, getPoint(path, 0)];
}

/** A smooth distortion of the plane, which curves the streets and keeps their junctions connected. */
function warpPoint([east, north]: Point): Point {
  return [
    east - 60 * Math.sin(north / 340) - 14 * Math.sin(north / 150 + east / 400),
    north + 42 * Math.sin(east / 330) + 13 * Math.sin(east / 115 + north / 260),
  ];
}

/** Rounds the corners of `path` with a moving average, and then warps it. */
function smoothPath(path: Path, cornerRadius: number): Path {
  const points = [getPoint(path, 0), ...samplePath(path, VERTEX_SPACING_METERS), getPoint(path, -1)];
  return points.map((_, index) => {
    const windowRadius = Math.min(Math.round(cornerRadius / VERTEX_SPACING_METERS), index, points.length - 1 - index);
    const neighbors = points.slice(index - windowRadius, index + windowRadius + 1);
    const calculateMean = (axis: 0 | 1): number =>
      neighbors.reduce((sum, point) => sum + point[axis], 0) / neighbors.length;
    return warpPoint([calculateMean(0), calculateMean(1)]);
  });
}

/** Returns a function that converts metres along and left of `path`, from its point at `distance`, to a point. */
function createLocalFrame(path: MeasuredPath, distance: number): (offset: Point) => Point {
  const [east, north] = path.getPointAt(distance);
  const angle = calculateAngle(
    path.getPointAt(distance - VERTEX_SPACING_METERS),
    path.getPointAt(distance + VERTEX_SPACING_METERS),
  );
  return ([along, left]) => [
    east + along * Math.cos(angle) - left * Math.sin(angle),
    north + along * Math.sin(angle) + left * Math.cos(angle),
  ];
}

function createRiverOutline(centerLine: Path): Path {
  const path = measurePath(centerLine);
  const frames = listIntervalCenters(path.length, VERTEX_SPACING_METERS).map((distance) =>
    createLocalFrame(path, distance),
  );
  const createBank = (left: number): Path => frames.map((convertOffset) => convertOffset([0, left]));
  return closePath([...createBank(RIVER_HALF_WIDTH_METERS), ...createBank(-RIVER_HALF_WIDTH_METERS).reverse()]);
}

/** Returns a rectangle, sometimes with a rear extension, in the local frame of its street. */
function drawHouseOutline(random: SeededRandom, side: 1 | -1): Path {
  const halfWidth = random.drawInteger(11, 14) / 2;
  const front = side * (HOUSE_SETBACK_METERS + random.drawInteger(0, 1));
  const back = front + side * random.drawInteger(10, 13);
  const extensionBack = back + side * random.drawItem([0, 0, 3, 4]);
  return closePath([
    [-halfWidth, front],
    [halfWidth, front],
    [halfWidth, back],
    [0, back],
    [0, extensionBack],
    [-halfWidth, extensionBack],
  ]);
}

/** Yields the houses that fit along `street`: odd numbers on the left, even numbers on the right. */
function* generateHouses(
  street: Path,
  obstacles: CollisionIndex,
  random: SeededRandom,
): Generator<{ outline: Path; houseNumber: number }> {
  const path = measurePath(street);
  for (const side of [1, -1] as const) {
    let houseNumber = side === 1 ? 1 : 2;
    let distance = 0;
    while (distance < path.length) {
      const outline = drawHouseOutline(random, side).map(createLocalFrame(path, distance));
      const [east, north] = getPoint(outline, 0);
      const isBuiltUp = Math.hypot(east / BUILT_UP_RADIUS_METERS.east, north / BUILT_UP_RADIUS_METERS.north) < 1;
      if (!isBuiltUp || obstacles.hasCollision(calculateBox([outline]))) {
        distance += OBSTACLE_SPACING_METERS;
        continue;
      }
      obstacles.insertBox(calculateBox([outline]));
      yield { outline, houseNumber };
      houseNumber += 2;
      distance += random.drawInteger(19, 23);
    }
  }
}

/** Adds the town's elements to `builder`. `seed` varies the houses. */
export function generateTown(builder: ExtractBuilder, center: Coordinates, seed: number): void {
  const random = createSeededRandom(seed);
  const obstacles = createCollisionIndex();
  const origin = projectCoordinates(center);
  const unitsPerMeter = convertMetersToUnits(1, origin);
  const convertToCoordinates = ([east, north]: Point): Coordinates =>
    unprojectPoint([origin[0] + east * unitsPerMeter, origin[1] - north * unitsPerMeter]);

  function addObstacleWay(path: Path, tags: ElementTags): void {
    builder.addWay(path.map(convertToCoordinates), tags);
    for (const point of samplePath(path, OBSTACLE_SPACING_METERS)) {
      obstacles.insertBox(createCenteredBox(point, 2 * HOUSE_MARGIN_METERS, 2 * HOUSE_MARGIN_METERS));
    }
  }

  for (const [place, name, vertex] of PLACES) {
    builder.addNode(convertToCoordinates(warpPoint(getPoint(parseVertices(vertex), 0))), { place, name });
  }
  const river = smoothPath(parseVertices(RIVER_VERTICES), CORNER_RADIUS_METERS.river);
  addObstacleWay(river, { waterway: "river", name: RIVER_NAME });
  addObstacleWay(createRiverOutline(river), { natural: "water" });
  for (const [tags, vertices] of LINES)
    addObstacleWay(smoothPath(parseVertices(vertices), CORNER_RADIUS_METERS.line), tags);
  for (const [tags, vertices] of AREAS) {
    addObstacleWay(smoothPath(closePath(parseVertices(vertices)), CORNER_RADIUS_METERS.area), tags);
  }
  for (const [tags, vertices] of PUBLIC_BUILDINGS) {
    addObstacleWay(closePath(parseVertices(vertices)).map(warpPoint), { building: "yes", ...tags });
  }

  const streets = ROADS.map(([highway, name, vertices]) => ({
    highway,
    name,
    path: smoothPath(parseVertices(vertices), CORNER_RADIUS_METERS.road),
  }));
  for (const { path, ...tags } of streets) addObstacleWay(path, tags);
  for (const { path, name } of streets) {
    for (const { outline, houseNumber } of generateHouses(path, obstacles, random)) {
      const address = { "addr:housenumber": String(houseNumber), "addr:street": name, "addr:city": TOWN_NAME };
      builder.addWay(outline.map(convertToCoordinates), { building: "house", ...address });
    }
  }
}
