import type { Coordinates } from "@/schemas/call";
import type { MapRegion } from "@/schemas/map";
import { WORLD_MAX_ZOOM, type Bounds, type TilePackMetadata } from "@/schemas/tile-pack";
import type { MapCamera } from "@/types/adapters/map";
import { compareValues } from "@/utils/common/compare-values";
import type { Translator } from "@/utils/common/translator";
import { getCameraBounds, MIN_ZOOM, type Viewport } from "@/utils/map/map-camera";

const WORLD_CAMERA: MapCamera = { center: { lat: 20, lng: 0 }, zoom: MIN_ZOOM };
const TOWN_ZOOM = 16;

export function hasStreets(region: Pick<MapRegion, "maxZoom">): boolean {
  return region.maxZoom > WORLD_MAX_ZOOM;
}

/** Sorts in drawing order: the world map, the other bundled regions, then the added ones from oldest to newest. */
export function sortRegions(regions: readonly MapRegion[]): MapRegion[] {
  return [...regions].sort(
    (left, right) =>
      left.minZoom - right.minZoom ||
      Number(right.isBundled) - Number(left.isBundled) ||
      compareValues(left.extractedAt, right.extractedAt),
  );
}

export function containsPoint({ west, south, east, north }: Bounds, { lat, lng }: Coordinates): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function intersectsView({ west, south, east, north }: Bounds, view: Bounds): boolean {
  const spansAntimeridian = view.west > view.east;
  const overlapsLongitudes = spansAntimeridian
    ? east >= view.west || west <= view.east
    : east >= view.west && west <= view.east;
  return overlapsLongitudes && north >= view.south && south <= view.north;
}

/** Returns the credits of the street regions in view, or that of the world map when there are none. */
export function listAttributions(
  regions: readonly TilePackMetadata[],
  camera: MapCamera,
  viewport: Viewport,
): string[] {
  const view = getCameraBounds(camera, viewport);
  const drawnRegions = regions.filter(
    ({ minZoom, bounds }) => minZoom <= Math.ceil(camera.zoom) && intersectsView(bounds, view),
  );
  const creditedRegions = drawnRegions.some(hasStreets) ? drawnRegions.filter(hasStreets) : drawnRegions;
  return [...new Set(creditedRegions.map(({ attribution }) => attribution))].filter(Boolean);
}

/** Returns the camera for a map with nothing to show: the middle of the topmost street region, or the world. */
export function getFallbackCamera(sortedRegions: readonly TilePackMetadata[]): MapCamera {
  const region = sortedRegions.findLast(hasStreets);
  if (!region) return WORLD_CAMERA;
  const { west, south, east, north } = region.bounds;
  return { center: { lat: (south + north) / 2, lng: (west + east) / 2 }, zoom: TOWN_ZOOM };
}

export function getRegionName({ t }: Translator, region: Pick<MapRegion, "name" | "maxZoom">): string {
  return hasStreets(region) ? region.name : t("mapRegions.world");
}
