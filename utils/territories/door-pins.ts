import type { Coordinates } from "@/schemas/call";
import type { MapCamera, Size } from "@/types/adapters/map";
import { getWorldSize, MAX_ZOOM } from "@/utils/map/map-camera";
import { projectToWorld } from "@/utils/map/web-mercator";

import type { DoorStatus } from "./door-status";

/** Of pins that overlap, the one whose status comes first is shown. */
const STATUS_ORDER: readonly DoorStatus[] = ["doNotCall", "notAtHome", "tryLater", "call", "untried", "spoke"];

/** The space that one pin needs, in points. */
const PIN_SPACING = { x: 34, y: 24 };

/** Returns the `doors` in view, below `MAX_ZOOM` without those that would overlap. `currentDoorId` is never omitted. */
export function selectVisiblePins<Item extends Coordinates & { id: string; status: DoorStatus }>(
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
    .sort(
      (left, right) =>
        Number(right.door.id === currentDoorId) - Number(left.door.id === currentDoorId) ||
        STATUS_ORDER.indexOf(left.door.status) - STATUS_ORDER.indexOf(right.door.status),
    );
  const visiblePins: typeof pins = [];
  for (const pin of pins) {
    const isOverlapping = visiblePins.some(
      ({ x, y }) => Math.abs(pin.x - x) * worldSize < PIN_SPACING.x && Math.abs(pin.y - y) * worldSize < PIN_SPACING.y,
    );
    if (!isOverlapping || camera.zoom >= MAX_ZOOM) visiblePins.push(pin);
  }
  return visiblePins.map(({ door }) => door);
}
