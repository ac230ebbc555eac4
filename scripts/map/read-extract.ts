import { type Bounds, boundsSchema } from "@/schemas/tile-pack";

import {
  calculateBox,
  containsPoint,
  getBoxCenter,
  padBoxByMeters,
  type Path,
  type Point,
  projectBounds,
  projectCoordinates,
  unprojectBox,
} from "./geometry";
import { MapBuildError } from "./map-build-error";
import { type OsmHeader, type OsmMember, readElementBlocks } from "./osm-elements";
import type { Tags } from "./osm-tags";
import type { ReportProgress } from "./progress";

/** Keeps the build's memory under 1 GB. Shapes are ways, multipolygons and tagged nodes. */
const DEFAULT_LIMITS = { nodes: 1_000_000, shapes: 120_000 };
/** Nodes this far outside the requested bounds are kept, so that a way that leaves the region reaches its edge. */
const NODE_MARGIN_METERS = 1000;
const INFERRED_BOUNDS_MARGIN_METERS = 20;
const OUTLIER_FRACTION = 0.01;
const NANODEGREES_PER_DEGREE = 1e9;
const NO_TAGS: Tags = {};

/** A node, way or multipolygon with its coordinates resolved. */
export interface Shape {
  type: OsmMember["type"];
  tags: Tags;
  /** A way has several paths when nodes in its middle are missing. A node has one path of one point. */
  paths: Path[];
}

export interface Extract {
  bounds: Bounds;
  shapes: Shape[];
}

export interface ReadExtractOptions {
  extractPath: string;
  /** Crops the bounds in the file's header. With neither, the bounds are the extent of the data. */
  bounds?: Bounds;
  limits?: typeof DEFAULT_LIMITS;
  reportProgress: ReportProgress;
}

export function formatBounds({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].join();
}

function parseHeaderBounds({ bbox }: OsmHeader): Bounds | undefined {
  if (!bbox) return undefined;
  const [west, south, east, north] = [bbox.left, bbox.bottom, bbox.right, bbox.top].map(
    (nanodegrees) => nanodegrees / NANODEGREES_PER_DEGREE,
  );
  return boundsSchema.safeParse({ west, south, east, north }).data;
}

function intersectBounds(first: Bounds, second: Bounds): Bounds | undefined {
  return boundsSchema.safeParse({
    west: Math.max(first.west, second.west),
    south: Math.max(first.south, second.south),
    east: Math.min(first.east, second.east),
    north: Math.min(first.north, second.north),
  }).data;
}

/** Covers every building and address, but not the few long ways that run far outside the extracted area. */
function inferBounds(points: Point[], shapes: Shape[]): Bounds {
  const sortedX = Float64Array.from(points, ([x]) => x).sort();
  const sortedY = Float64Array.from(points, ([, y]) => y).sort();
  const outlierCount = Math.floor(points.length * OUTLIER_FRACTION);
  const corners = [outlierCount, -1 - outlierCount].map((index) => [sortedX.at(index), sortedY.at(index)] as Point);
  const housePoints = shapes
    .filter(({ tags }) => tags.building ?? tags["addr:housenumber"])
    .flatMap(({ paths }) => paths.flat());
  return unprojectBox(padBoxByMeters(calculateBox([...corners, ...housePoints]), INFERRED_BOUNDS_MARGIN_METERS));
}

function assertCount(count: number, limit: number, description: string): void {
  if (count > limit) {
    throw new MapBuildError(
      `the area has more than ${limit} ${description}; select a smaller one with --bounds W,S,E,N`,
    );
  }
}

function resolveWayPaths(nodeIds: number[], pointsById: Map<number, Point>): Path[] {
  const points = nodeIds.map((nodeId) => pointsById.get(nodeId));
  const paths: Path[] = [];
  let startIndex = 0;
  for (let index = 0; index <= points.length; index++) {
    if (points[index]) continue;
    if (index - startIndex > 1) paths.push(points.slice(startIndex, index) as Path);
    startIndex = index + 1;
  }
  return paths;
}

/** Reads the tagged elements in and around the bounds in one pass, so the file itself can be of any size. */
export async function readExtract(options: ReadExtractOptions): Promise<Extract> {
  const { extractPath, bounds, limits = DEFAULT_LIMITS, reportProgress } = options;
  const nodeBox = bounds && padBoxByMeters(projectBounds(bounds), NODE_MARGIN_METERS);
  const pointsById = new Map<number, Point>();
  const shapesById: Record<Shape["type"], Map<number, Shape>> = {
    node: new Map(),
    way: new Map(),
    relation: new Map(),
  };
  let headerBounds: Bounds | undefined;
  let hasReadWay = false;

  function addNode(id: number, point: Point, tags: Tags | undefined): void {
    if (hasReadWay) throw new MapBuildError(`${extractPath} has node ${id} after a way; sort it with \`osmium sort\``);
    if (nodeBox && !containsPoint(nodeBox, point)) return;
    pointsById.set(id, point);
    if (tags) shapesById.node.set(id, { type: "node", tags, paths: [[point]] });
  }

  function addWay(id: number, nodeIds: number[], tags = NO_TAGS): void {
    hasReadWay = true;
    const paths = resolveWayPaths(nodeIds, pointsById);
    if (paths.length > 0) shapesById.way.set(id, { type: "way", tags, paths });
  }

  function addRelation(id: number, members: OsmMember[], tags = NO_TAGS): void {
    const memberShapes = members.flatMap(({ type, ref }) => shapesById[type].get(ref) ?? []);
    if (tags.type === "multipolygon") {
      const paths = memberShapes.filter(({ type }) => type === "way").flatMap((way) => way.paths);
      if (paths.length > 0) shapesById.relation.set(id, { type: "relation", tags, paths });
    } else if (tags.type === "associatedStreet") {
      for (const shape of memberShapes) shape.tags = { "addr:street": tags.name, ...shape.tags };
    }
  }

  for await (const block of readElementBlocks(extractPath, reportProgress)) {
    for (const element of block) {
      if (element.type === "node")
        addNode(element.id, projectCoordinates({ lat: element.lat, lng: element.lon }), element.tags);
      else if (element.type === "way") addWay(element.id, element.refs, element.tags);
      else if (element.type === "relation") addRelation(element.id, element.members, element.tags);
      else headerBounds = parseHeaderBounds(element);
    }
    const shapeCount = shapesById.node.size + shapesById.way.size + shapesById.relation.size;
    assertCount(pointsById.size, limits.nodes, "nodes");
    assertCount(shapeCount, limits.shapes, "ways and tagged nodes");
  }

  const shapes = Object.values(shapesById)
    .flatMap((shapesOfType) => [...shapesOfType.values()])
    .filter(({ tags }) => tags !== NO_TAGS);
  const knownBounds = bounds && headerBounds ? intersectBounds(bounds, headerBounds) : (bounds ?? headerBounds);
  if (shapes.length === 0 || (bounds && !knownBounds)) {
    const scope = bounds ? ` within --bounds ${formatBounds(bounds)}` : "";
    const coverage = headerBounds ? `; it covers ${formatBounds(headerBounds)}` : "";
    throw new MapBuildError(`${extractPath} has no map data${scope}${coverage}`);
  }
  return { bounds: knownBounds ?? inferBounds([...pointsById.values()], shapes), shapes };
}

export function getShapeCenter({ paths }: Shape): Point {
  return getBoxCenter(calculateBox(paths.flat()));
}
