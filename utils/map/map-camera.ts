import { clamp } from "es-toolkit/math/clamp";

import type { Coordinates } from "@/schemas/call";
import { REGION_MAX_ZOOM, type Bounds } from "@/schemas/tile-pack";
import type { MapCamera, Size } from "@/types/adapters/map";

import { projectToWorld, unprojectFromWorld, type WorldPoint } from "./web-mercator";

export const MIN_ZOOM = 2;
export const MAX_ZOOM = REGION_MAX_ZOOM + 2;
/** The zoom at which house numbers are drawn. */
export const STREET_ZOOM = REGION_MAX_ZOOM;

const TILE_SIZE_POINTS = 256;
/** A native map rounds the camera that it is given. Differences within these tolerances are not a move. */
const CENTER_TOLERANCE_POINTS = 2;
const ZOOM_TOLERANCE = 0.05;
/** The part of the uncovered width and height that fitted positions span. The rest is room for their pins. */
const FIT_FRACTION = 0.7;
/** Fitted positions and their pins stay in view when the zoom is increased by this much. */
const MAX_ZOOM_INCREASE = 0.3;

/** A map's size, and the heights that other views cover at its edges. */
export interface Viewport extends Size {
  insets: { top: number; bottom: number };
}

export interface MapView {
  camera: MapCamera;
  viewport: Viewport;
}

export const getWorldSize = (zoom: number): number => TILE_SIZE_POINTS * 2 ** zoom;

/** Wraps `x` around the antimeridian. */
function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return unprojectFromWorld({ x: x - Math.floor(x), y });
}

/** Returns the horizontal offset from `start` to `end`, across the antimeridian if that is shorter. */
function getHorizontalOffset(start: WorldPoint, end: WorldPoint): number {
  return end.x - start.x - Math.round(end.x - start.x);
}

/** Returns the coordinates that lie `deltaX` points right of the centre of `camera` and `deltaY` points below it. */
function offsetCenter({ center, zoom }: MapCamera, deltaX: number, deltaY: number): Coordinates {
  const { x, y } = projectToWorld(center);
  return unprojectPoint({ x: x + deltaX / getWorldSize(zoom), y: y + deltaY / getWorldSize(zoom) });
}

export function createViewport({ width, height }: Size, insets = { top: 0, bottom: 0 }): Viewport {
  return { width, height, insets };
}

/** Returns the camera that shows `coordinates` in the middle of the uncovered part of `viewport`. */
export function centerCamera(coordinates: Coordinates, requestedZoom: number, { insets }: Viewport): MapCamera {
  const zoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM);
  return { center: offsetCenter({ center: coordinates, zoom }, 0, (insets.bottom - insets.top) / 2), zoom };
}

/** The inverse of `centerCamera`. */
export function getVisibleCenter(camera: MapCamera, { insets }: Viewport): Coordinates {
  return offsetCenter(camera, 0, (insets.top - insets.bottom) / 2);
}

export function zoomCamera(camera: MapCamera, zoomDelta: number, viewport: Viewport): MapCamera {
  return centerCamera(getVisibleCenter(camera, viewport), camera.zoom + zoomDelta, viewport);
}

/**
 * Returns the closest camera, up to `maxZoom`, that shows all of `positions` in the uncovered part of `viewport`,
 * or undefined when `positions` is empty.
 */
export function fitCamera(
  positions: readonly Coordinates[],
  viewport: Viewport,
  maxZoom = STREET_ZOOM,
): MapCamera | undefined {
  const points = positions.map(projectToWorld);
  const [firstPoint] = points;
  if (!firstPoint) return undefined;

  const xValues = points.map((point) => firstPoint.x + getHorizontalOffset(firstPoint, point));
  const yValues = points.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const { width, height, insets } = viewport;
  const worldSize =
    FIT_FRACTION * Math.min(width / (maxX - minX), (height - insets.top - insets.bottom) / (maxY - minY));
  const center = unprojectPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 });
  return centerCamera(center, Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE_POINTS)), viewport);
}

/** Returns a fitted `camera` at an integer zoom, at which tiles are drawn unscaled. */
export function snapCameraZoom(camera: MapCamera, viewport: Viewport): MapCamera {
  return centerCamera(getVisibleCenter(camera, viewport), Math.floor(camera.zoom + MAX_ZOOM_INCREASE), viewport);
}

/** `west` is greater than `east` when the view spans the antimeridian. */
export function getCameraBounds(camera: MapCamera, { width, height }: Size): Bounds {
  const southWest = offsetCenter(camera, -width / 2, height / 2);
  const northEast = offsetCenter(camera, width / 2, -height / 2);
  const bounds = { west: southWest.lng, south: southWest.lat, east: northEast.lng, north: northEast.lat };
  return width >= getWorldSize(camera.zoom) ? { ...bounds, west: -180, east: 180 } : bounds;
}

export function isSameCamera(left: MapCamera, right: MapCamera): boolean {
  const [leftPoint, rightPoint] = [projectToWorld(left.center), projectToWorld(right.center)];
  const offset = Math.hypot(getHorizontalOffset(leftPoint, rightPoint), leftPoint.y - rightPoint.y);
  return (
    offset * getWorldSize(left.zoom) < CENTER_TOLERANCE_POINTS && Math.abs(left.zoom - right.zoom) < ZOOM_TOLERANCE
  );
}

/** Returns the degrees of longitude that `width` points cover at `zoom`. */
export function toLongitudeSpan(zoom: number, width: number): number {
  return (360 * width) / getWorldSize(zoom);
}

/** The inverse of `toLongitudeSpan`. */
export function toZoom(longitudeSpan: number, width: number): number {
  return Math.log2(toLongitudeSpan(0, width) / longitudeSpan);
}

/** Returns whether `coordinates` lie in the central `fraction` of the uncovered view. */
export function isInView(coordinates: Coordinates, { camera, viewport }: MapView, fraction = FIT_FRACTION): boolean {
  const [center, point] = [projectToWorld(getVisibleCenter(camera, viewport)), projectToWorld(coordinates)];
  const { width, height, insets } = viewport;
  const scale = (2 * getWorldSize(camera.zoom)) / fraction;
  return (
    Math.abs(getHorizontalOffset(center, point)) * scale <= width &&
    Math.abs(center.y - point.y) * scale <= height - insets.top - insets.bottom
  );
}
