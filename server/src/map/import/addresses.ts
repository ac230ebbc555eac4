import { groupBy } from "es-toolkit/array/groupBy";

import type { AddressRow } from "@/schemas/address-file";

import { storableRowSchema } from "../../places/address-file";
import {
  type Box,
  calculateDistance,
  containsPoint,
  convertMetersToUnits,
  getPoint,
  measurePath,
  type Point,
  samplePath,
  unprojectPoint,
} from "../geometry";
import { mapLocalitySpellings } from "./locality-names";
import { getRoadKind, isSettlement } from "./osm-tags";
import { getShapeCenter, type Shape } from "./shape";
import { createSpatialIndex } from "../spatial-index";

const STREET_POINT_SPACING_METERS = 80;
const SAME_STREET_RADIUS_METERS = 2000;
export const LOCALITY_RADIUS_METERS = 10_000;
/** Equal addresses that are closer than this are one house, mapped for example as a building and as its entrance. */
const DUPLICATE_RADIUS_METERS = 200;
const MAX_INTERPOLATED_RANGE = 500;
const INTERPOLATION_STEPS = new Map([
  ["all", 1],
  ["odd", 2],
  ["even", 2],
]);

interface Address extends Omit<AddressRow, "lat" | "lng"> {
  point: Point;
}

type LocalitySource = Pick<Address, "point" | "locality">;
type FindLocality = (point: Point) => string | undefined;

/** A building with several numbers lists them as "12;14" or "12,14". */
function listTaggedHouses(shape: Shape): Address[] {
  const { tags } = shape;
  const street = tags["addr:street"] ?? tags["addr:place"];
  const houseNumbers = tags["addr:housenumber"]?.match(/[^;,\s][^;,]*/g);
  if (!street || !houseNumbers) return [];
  return houseNumbers.map((houseNumber) => ({
    point: getShapeCenter(shape),
    street,
    houseNumber: houseNumber.trim(),
    locality: tags["addr:city"],
    postcode: tags["addr:postcode"],
  }));
}

/** An `addr:interpolation` way stands for the evenly spaced numbers between the houses at its ends. */
function listInterpolatedHouses({ tags, paths }: Shape, housesByPoint: Map<string, Address>): Address[] {
  const step = INTERPOLATION_STEPS.get(tags["addr:interpolation"] ?? "");
  if (!step) return [];
  return paths.flatMap((path) => {
    const [start, end] = [0, -1].map((index) => housesByPoint.get(getPoint(path, index).join()));
    const startNumber = Number(start?.houseNumber);
    const difference = Number(end?.houseNumber) - startNumber;
    const range = Math.abs(difference);
    if (!start || !Number.isInteger(range) || range > MAX_INTERPOLATED_RANGE) return [];

    const { length, getPointAt } = measurePath(path);
    const houses: Address[] = [];
    for (let offset = step; offset < range; offset += step) {
      const houseNumber = String(startNumber + Math.sign(difference) * offset);
      houses.push({ ...start, houseNumber, point: getPointAt((length * offset) / range) });
    }
    return houses;
  });
}

function listHouses(shapes: Shape[]): Address[] {
  const taggedHouses = shapes.flatMap(listTaggedHouses);
  const housesByPoint = new Map(taggedHouses.map((house) => [house.point.join(), house]));
  const houses = [...taggedHouses, ...shapes.flatMap((shape) => listInterpolatedHouses(shape, housesByPoint))];
  const isNear = (first: Address, second: Address): boolean =>
    calculateDistance(first.point, second.point) < convertMetersToUnits(DUPLICATE_RADIUS_METERS, first.point);
  return Object.values(groupBy(houses, ({ street, houseNumber }) => `${street}\n${houseNumber}`)).flatMap((group) =>
    group.filter((house) => group.find((other) => isNear(house, other)) === house),
  );
}

export function isNamedStreet({ geometryType, tags }: Shape): boolean {
  return geometryType !== "point" && Boolean(tags.name && getRoadKind(tags)) && !tags.highway?.startsWith("motorway");
}

function listStreetPoints(shape: Shape): Address[] {
  const street = shape.tags.name ?? "";
  return shape.paths
    .flatMap((path) => samplePath(path, convertMetersToUnits(STREET_POINT_SPACING_METERS, getPoint(path, 0))))
    .map((point) => ({ point, street }));
}

function listSettlements(shapes: Shape[]): LocalitySource[] {
  return shapes
    .filter(({ geometryType, tags }) => geometryType === "point" && isSettlement(tags))
    .map((shape) => ({ point: getShapeCenter(shape), locality: shape.tags.name }));
}

/** A street is suggested once per locality, so each spelling of an `addr:city` value would add a suggestion. */
function correctLocalities(houses: Address[], settlements: LocalitySource[]): Address[] {
  const listNames = (sources: LocalitySource[]): string[] => sources.flatMap(({ locality }) => locality ?? []);
  const spellingsByName = mapLocalitySpellings(listNames(houses), listNames(settlements));
  return houses.map((house) => ({ ...house, locality: house.locality && spellingsByName.get(house.locality) }));
}

/** Returns a function that finds the locality of the nearest source within `radiusMeters`. */
function createLocalityFinder(sources: LocalitySource[], radiusMeters: number): FindLocality {
  const { findNearest } = createSpatialIndex(sources, ({ point }) => [...point, ...point]);
  return (point) => findNearest(point, convertMetersToUnits(radiusMeters, point))?.locality;
}

/** Prefers a house on the same street, so that a street near a boundary is not divided between two localities. */
function createLocalityResolver(
  houses: Address[],
  settlements: LocalitySource[],
): (address: Address) => string | undefined {
  const housesWithLocality = houses.filter(({ locality }) => locality);
  const findNearestLocality = createLocalityFinder([...housesWithLocality, ...settlements], LOCALITY_RADIUS_METERS);
  const findersByStreet = new Map(
    Object.values(groupBy(housesWithLocality, ({ street }) => `street:${street}`)).map((streetHouses) => [
      streetHouses[0]?.street,
      createLocalityFinder(streetHouses, SAME_STREET_RADIUS_METERS),
    ]),
  );
  return ({ locality, street, point }) =>
    locality ?? findersByStreet.get(street)?.(point) ?? findNearestLocality(point);
}

/** Yields every house within `box`, then points along every named street. Omits rows that the schema rejects. */
export function* generateAddressRows(shapes: Shape[], box: Box): Generator<AddressRow> {
  const settlements = listSettlements(shapes);
  const houses = correctLocalities(listHouses(shapes), settlements);
  const resolveLocality = createLocalityResolver(houses, settlements);
  for (const address of [...houses, ...shapes.filter(isNamedStreet).flatMap(listStreetPoints)]) {
    if (!containsPoint(box, address.point)) continue;
    const row = storableRowSchema.safeParse({
      ...address,
      ...unprojectPoint(address.point),
      locality: resolveLocality(address),
    });
    if (row.success) yield row.data;
  }
}
