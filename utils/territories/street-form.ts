import { uniqBy } from "es-toolkit/array/uniqBy";
import type { TFunction } from "i18next";
import { z } from "zod";

import type { House } from "@/schemas/places-api";
import type { Language } from "@/schemas/settings";
import {
  MAX_DOOR_LABEL_LENGTH,
  MAX_DOORS_PER_STREET,
  MAX_STREET_NAME_LENGTH,
  STREET_KINDS,
  type Door,
  type Street,
} from "@/schemas/territory";
import type { Failure, Success } from "@/types/result";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { normalizeTypedNumber } from "@/utils/common/typed-number";

import {
  formatFlatLabel,
  getHouseNumber,
  getLabelKey,
  isOnSide,
  listRangeLabels,
  parseFlats,
  SIDES,
  splitLabels,
} from "./door-labels";

export type NewDoor = Pick<Door, "label" | "lat" | "lng">;

/** Where a street or building is, when it was chosen from the address data. */
export type StreetLocation = Required<Pick<Street, "lat" | "lng" | "isNumberFirst">> & Pick<Street, "locality">;

export function createStreetFormSchema(t: TFunction): z.ZodType<StreetFormValues, StreetFormValues> {
  return z.object({
    kind: z.enum(STREET_KINDS),
    name: createTextFieldSchema(t, MAX_STREET_NAME_LENGTH).min(1, t("territories.editor.nameRequired")),
    location: z.custom<StreetLocation | null>(),
    first: z.string(),
    last: z.string(),
    side: z.enum(SIDES),
    flats: z.string(),
    otherLabels: z.string(),
  });
}

export interface StreetFormValues {
  kind: Street["kind"];
  name: string;
  location: StreetLocation | null;
  /** The bounds of the house numbers, or of a building's floors. */
  first: string;
  last: string;
  side: (typeof SIDES)[number];
  flats: string;
  otherLabels: string;
}

export function toStreetFormValues(street: Street | undefined): StreetFormValues {
  const { kind = "street", name = "", lat, lng, locality, isNumberFirst = true } = street ?? {};
  const location = lat === undefined || lng === undefined ? null : { lat, lng, locality, isNumberFirst };
  return { kind, name, location, first: "", last: "", side: "all", flats: "", otherLabels: "" };
}

/** Returns the order of a typed street's addresses, for which the language is the only evidence. */
export function isNumberFirstIn(language: Language): boolean {
  return language === "en" || language === "fr";
}

type NewDoorsFailure = Failure<"notNumber" | "noFlats" | "labelTooLong" | "streetLimit">;
export type NewDoorsResult = Success<{ doors: NewDoor[] }> | NewDoorsFailure;

const STREET_LIMIT: NewDoorsFailure = { ok: false, reason: "streetLimit" };

/** One empty bound equals the other. Returns null when both are empty, and undefined when one is no number. */
export function parseBounds({
  first,
  last,
}: Pick<StreetFormValues, "first" | "last">): [number, number] | null | undefined {
  const texts = [first, last].map((text) => normalizeTypedNumber(text).replace(/[ ,.](?=\d{3})/g, "")).filter(Boolean);
  if (texts.length === 0) return null;
  if (!texts.every((text) => /^\d{1,9}$/.test(text))) return undefined;
  return [Math.min(...texts.map(Number)), Math.max(...texts.map(Number))];
}

function listHouseDoors(
  houses: readonly House[],
  values: StreetFormValues,
  [first, last]: [number, number],
): NewDoor[] {
  return houses
    .filter(({ houseNumber }) => {
      const number = getHouseNumber(houseNumber) ?? 0;
      return number >= first && number <= last && isOnSide(houseNumber, values.side);
    })
    .map(({ houseNumber, lat, lng }) => ({ label: houseNumber, lat, lng }));
}

function listRangeDoors(values: StreetFormValues, houses: readonly House[] | undefined): NewDoorsResult {
  const bounds = parseBounds(values);
  if (bounds === undefined) return { ok: false, reason: "notNumber" };
  if (houses) return { ok: true, doors: listHouseDoors(houses, values, bounds ?? [0, Infinity]) };
  // One side has half of the numbers. Checking first keeps a huge range from being listed.
  if (bounds && bounds[1] - bounds[0] > 2 * MAX_DOORS_PER_STREET) return STREET_LIMIT;

  if (values.kind === "street") {
    return { ok: true, doors: (bounds ? listRangeLabels(...bounds, values.side) : []).map((label) => ({ label })) };
  }
  const flats = parseFlats(values.flats);
  if (!bounds) return { ok: true, doors: flats.map((label) => ({ label })) };
  if (flats.length === 0) return { ok: false, reason: "noFlats" };
  const floors = listRangeLabels(...bounds, "all");
  if (floors.length * flats.length > MAX_DOORS_PER_STREET) return STREET_LIMIT;
  return { ok: true, doors: floors.flatMap((floor) => flats.map((flat) => ({ label: formatFlatLabel(floor, flat) }))) };
}

/** Returns the first of `doors` with each label that `existingDoors` lack. */
export function excludeExistingDoors(doors: readonly NewDoor[], existingDoors: readonly NewDoor[]): NewDoor[] {
  const existingKeys = new Set(existingDoors.map(({ label }) => getLabelKey(label)));
  return uniqBy(doors, ({ label }) => getLabelKey(label)).filter(({ label }) => !existingKeys.has(getLabelKey(label)));
}

/** Gives each door of `streetId` that lacks a position the position of the house with its number. */
export function addHousePositions(doors: readonly Door[], streetId: string, houses: readonly House[]): Door[] {
  const housesByKey = new Map(houses.map((house) => [getLabelKey(house.houseNumber), house]));
  return doors.map((door) => {
    const house = door.streetId === streetId && door.lat === undefined && housesByKey.get(getLabelKey(door.label));
    return house ? { ...door, lat: house.lat, lng: house.lng } : door;
  });
}

/** Returns the doors that the form adds. With `houses`, the range selects among them instead of counting. */
export function listNewDoors(
  values: StreetFormValues,
  existingDoors: readonly Door[],
  houses?: readonly House[],
): NewDoorsResult {
  const result = listRangeDoors(values, houses);
  if (!result.ok) return result;
  const otherDoors = splitLabels(values.otherLabels).map((label) => ({ label }));
  const doors = excludeExistingDoors([...result.doors, ...otherDoors], existingDoors);
  if (doors.some(({ label }) => label.length > MAX_DOOR_LABEL_LENGTH)) return { ok: false, reason: "labelTooLong" };
  return doors.length + existingDoors.length > MAX_DOORS_PER_STREET ? STREET_LIMIT : { ok: true, doors };
}
