import { sortBy } from "es-toolkit/array/sortBy";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { clamp } from "es-toolkit/math/clamp";
import { range } from "es-toolkit/math/range";

import type { Coordinates } from "@/schemas/call";
import type { DownloadedArea, MapRegion } from "@/schemas/map";
import { AREA_GRID_SIZE, AREA_ZOOM, type MapArea } from "@/schemas/map-areas-api";
import type { MapCamera } from "@/types/adapters/map";
import { calculateDistanceMeters } from "@/utils/common/distance";
import { getCameraBounds, getVisibleCenter, isInView, type MapView, type Viewport } from "@/utils/map/map-camera";
import { projectToWorld, unprojectFromWorld } from "@/utils/map/web-mercator";

import { formatAreaId } from "./area-tiles";
import { containsPoint, hasStreets } from "./map-regions";

/** Below this zoom, a view spans a province, and its centre does not say which streets the user needs. */
const MIN_VIEW_ZOOM = 10;
/** Below this zoom, a view whose centre has streets does not need the squares around it. */
const MIN_NEIGHBOR_ZOOM = 14;
/** A view with more squares counts as its central square alone. */
const MAX_VIEW_AREA_COUNT = 9;
/** The part of the view's width and height in which a missing square is worth a download. */
const VIEW_FRACTION = 0.8;

/** Where the phone has streets. */
export interface StreetCoverage {
  regions: readonly MapRegion[];
  areas: readonly DownloadedArea[];
}

export function getAreaAt(coordinates: Coordinates): MapArea {
  const { x, y } = projectToWorld(coordinates);
  const toIndex = (value: number): number => clamp(Math.floor(value * AREA_GRID_SIZE), 0, AREA_GRID_SIZE - 1);
  return { x: toIndex(x), y: toIndex(y) };
}

/** Returns the north-west corner of `area`. */
function getAreaCorner({ x, y }: MapArea): Coordinates {
  return unprojectFromWorld({ x: x / AREA_GRID_SIZE, y: y / AREA_GRID_SIZE });
}

export function getAreaWidthMeters(area: MapArea): number {
  return calculateDistanceMeters(getAreaCorner(area), getAreaCorner({ ...area, x: area.x + 1 }));
}

/** Returns the distinct `areas`, by their distance from the first one. */
export function sortAreas(areas: readonly MapArea[]): MapArea[] {
  const { x = 0, y = 0 } = areas[0] ?? {};
  return sortBy(uniqBy(areas, formatAreaId), [(area) => Math.hypot(area.x - x, area.y - y)]);
}

function isInRegion(regions: readonly MapRegion[], position: Coordinates): boolean {
  return regions.some((region) => hasStreets(region) && containsPoint(region.bounds, position));
}

/** Returns the `positions` that are in no street region and no downloaded square. */
export function filterUncovered<Position extends Coordinates>(
  { regions, areas }: StreetCoverage,
  positions: readonly Position[],
): Position[] {
  const areaIds = new Set(areas.map(({ area }) => formatAreaId(area)));
  return positions.filter(
    (position) => !isInRegion(regions, position) && !areaIds.has(formatAreaId(getAreaAt(position))),
  );
}

export function isCenterUncovered(coverage: StreetCoverage, { camera, viewport }: MapView): boolean {
  return filterUncovered(coverage, [getVisibleCenter(camera, viewport)]).length > 0;
}

function listViewAreas(camera: MapCamera, viewport: Viewport): MapArea[] {
  const { width, height, insets } = viewport;
  const center = getVisibleCenter(camera, viewport);
  const size = { width: width * VIEW_FRACTION, height: (height - insets.top - insets.bottom) * VIEW_FRACTION };
  const { west, south, east, north } = getCameraBounds({ ...camera, center }, size);
  const [first, last] = [getAreaAt({ lat: north, lng: west }), getAreaAt({ lat: south, lng: east })];
  const columns = range(first.x, last.x + 1 + (west > east ? AREA_GRID_SIZE : 0)).map((x) => x % AREA_GRID_SIZE);
  const areas = range(first.y, last.y + 1).flatMap((y) => columns.map((x) => ({ x, y })));
  return sortAreas([getAreaAt(center), ...(areas.length > MAX_VIEW_AREA_COUNT ? [] : areas)]);
}

/**
 * Returns the squares in view that have no streets, the central one first. A view of a region has none.
 * A wide view that shows the user's `position` stands for her square, because its centre may be empty country.
 */
export function listMissingViewAreas(
  coverage: StreetCoverage,
  camera: MapCamera,
  viewport: Viewport,
  position?: Coordinates,
): MapArea[] {
  const { regions, areas } = coverage;
  if (position && camera.zoom < AREA_ZOOM && isInView(position, { camera, viewport }, 1))
    return filterUncovered(coverage, [position]).map(getAreaAt);
  if (camera.zoom < MIN_VIEW_ZOOM || isInRegion(regions, getVisibleCenter(camera, viewport))) return [];
  const areaIds = new Set(areas.map(({ area }) => formatAreaId(area)));
  const isMissing = (area: MapArea): boolean => !areaIds.has(formatAreaId(area));
  if (camera.zoom < MIN_NEIGHBOR_ZOOM && !isMissing(getAreaAt(getVisibleCenter(camera, viewport)))) return [];
  return listViewAreas(camera, viewport).filter(isMissing);
}

/** Returns the closed outline of the group of adjacent `areas` that has the northernmost one. */
export function traceOutline(areas: readonly MapArea[]): Coordinates[] {
  const areaIds = new Set(areas.map(formatAreaId));
  // The clockwise edges that have no square on their other side.
  const edges = sortBy([...areas], ["y", "x"]).flatMap(({ x, y }) =>
    [
      { start: { x, y }, end: { x: x + 1, y }, neighbor: { x, y: y - 1 } },
      { start: { x: x + 1, y }, end: { x: x + 1, y: y + 1 }, neighbor: { x: x + 1, y } },
      { start: { x: x + 1, y: y + 1 }, end: { x, y: y + 1 }, neighbor: { x, y: y + 1 } },
      { start: { x, y: y + 1 }, end: { x, y }, neighbor: { x: x - 1, y } },
    ].filter(({ neighbor }) => !areaIds.has(formatAreaId(neighbor))),
  );
  const endsByStart = new Map(edges.map(({ start, end }) => [formatAreaId(start), end]));
  const corners: MapArea[] = [];
  let corner = edges[0]?.start;
  while (corner) {
    corners.push(corner);
    const cornerId = formatAreaId(corner);
    corner = endsByStart.get(cornerId);
    endsByStart.delete(cornerId);
  }
  return corners.map(getAreaCorner);
}
