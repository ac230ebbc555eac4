import { minBy } from "es-toolkit/array/minBy";

import type { Door, Street } from "@/schemas/territory";

import { getHouseNumber, getLabelSide, sortByLabel } from "./door-labels";
import type { StatusedDoor } from "./door-status";

export interface StreetDoor {
  street: Street;
  door: StatusedDoor;
}

const SIDE_ORDER = ["odd", "even", undefined] as const;

/** Returns the doors of each side in ascending order. A building has one side. */
function listSides<Item extends Door>(street: Street, doors: readonly Item[]): Item[][] {
  const sortedDoors = sortByLabel(doors, ({ label }) => label);
  if (street.kind === "building") return [sortedDoors];
  return SIDE_ORDER.map((side) => sortedDoors.filter(({ label }) => getLabelSide(label) === side));
}

function findSide<Item extends Door>(sides: readonly Item[][], doorId: string): Item[] {
  return sides.find((side) => side.some(({ id }) => id === doorId)) ?? [];
}

/** Returns the odd side, then the even side, then the doors without a number. */
export function sortDoors<Item extends Door>(street: Street, doors: readonly Item[]): Item[] {
  return listSides(street, doors).flat();
}

/** Returns the doors of each street in walking order, with the streets in order of name. */
export function listStreetDoors(streets: readonly Street[], doors: readonly StatusedDoor[]): StreetDoor[] {
  return sortByLabel(streets, ({ name }) => name).flatMap((street) => {
    const streetDoors = doors.filter(({ streetId }) => streetId === street.id);
    return sortDoors(street, streetDoors).map((door) => ({ street, door }));
  });
}

/** Returns the walk of `street` after an attempt at `doorId`. */
export function advanceWalk(street: Street, doors: readonly Door[], doorId: string): Street["walk"] {
  const { walk } = street;
  if (!walk) return { lastDoorId: doorId, isDescending: false };
  if (walk.lastDoorId === doorId) return walk;
  const sideIds = findSide(listSides(street, doors), doorId).map(({ id }) => id);
  const index = sideIds.indexOf(doorId);
  const previousIndex = sideIds.indexOf(walk.lastDoorId);
  // After crossing the street, the user walks toward the farther end.
  const isDescending = previousIndex === -1 ? index >= sideIds.length / 2 : index < previousIndex;
  return { lastDoorId: doorId, isDescending };
}

/** Returns the pending door that the user reaches next, or undefined when none is left. */
export function findNextDoor<Item extends Door>(
  street: Street,
  doors: readonly Item[],
  isPending: (door: Item) => boolean,
): Item | undefined {
  const sides = listSides(street, doors);
  const lastDoor = doors.find(({ id }) => id === street.walk?.lastDoorId);
  if (!lastDoor) return sides.flat().find(isPending);

  const side = findSide(sides, lastDoor.id);
  const walkedSide = street.walk?.isDescending ? [...side].reverse() : side;
  const lastIndex = walkedSide.indexOf(lastDoor);
  const doorAhead = walkedSide.slice(lastIndex + 1).find(isPending);
  if (doorAhead) return doorAhead;

  // At the end of a side: back along it if the user started there, else across the street.
  const doorsBehind = walkedSide.slice(0, lastIndex).reverse();
  const hasWalkedSide = doorsBehind.some((door) => door.attempts.length > 0 && !isPending(door));
  const doorBehind = doorsBehind.find(isPending);
  if (doorBehind && !hasWalkedSide) return doorBehind;
  // Of the two opposite doors, the one farther along is preferred, so that the way back passes the other.
  const lastNumber = (getHouseNumber(lastDoor.label) ?? 0) + (street.walk?.isDescending ? -0.5 : 0.5);
  const doorsAcross = sides.filter((other) => other !== side).flatMap((other) => other.filter(isPending));
  const getDistance = ({ label }: Item): number =>
    Math.abs((getHouseNumber(label) ?? Number.MAX_SAFE_INTEGER) - lastNumber);
  return minBy(doorsAcross, getDistance) ?? doorBehind;
}
