import { uniqBy } from "es-toolkit/array/uniqBy";

import type { Coordinates } from "@/schemas/call";
import type { MapCamera, Size } from "@/types/adapters/map";
import { getWorldSize } from "@/utils/map/map-camera";
import { projectToWorld } from "@/utils/map/web-mercator";

/** At most one pin is drawn in each square of this many points. */
const PIN_SPACING_POINTS = 26;

export function hasPosition<Item extends Partial<Coordinates>>(item: Item): item is Item & Coordinates {
  return item.lat !== undefined && item.lng !== undefined;
}

/** Returns the `doors` in view, thinned out so that their number is bounded. `currentDoorId` is never omitted. */
export function selectVisiblePins<Item extends Coordinates & { id: string }>(
  doors: readonly Item[],
  currentDoorId: string | undefined,
  camera: MapCamera,
  { width, height }: Size,
): Item[] {
  const worldSize = getWorldSize(camera.zoom);
  const center = projectToWorld(camera.center);
  const pins = doors
    .map((door) => ({ door, ...projectToWorld(door) }))
    .filter(
      ({ x, y }) => Math.abs(x - center.x) * worldSize < width / 2 && Math.abs(y - center.y) * worldSize < height / 2,
    )
    .sort((left, right) => Number(right.door.id === currentDoorId) - Number(left.door.id === currentDoorId));
  const toCell = (coordinate: number): number => Math.floor((coordinate * worldSize) / PIN_SPACING_POINTS);
  return uniqBy(pins, ({ x, y }) => `${toCell(x)}/${toCell(y)}`).map(({ door }) => door);
}
