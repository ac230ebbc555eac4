import type { Coordinates } from "@/schemas/call";
import type { Place, StreetPlace } from "@/schemas/places-api";
import type { Bounds } from "@/schemas/tile-pack";

import { findNearest } from "./nearest";
import { convertToStreetPlace, createAddressPlace } from "./place-label";
import type { PlaceRepository } from "./place-repository";

const MAX_ADDRESS_DISTANCE_METERS = 100;
/** Rounded down, so that the bounds contain the whole search radius. */
const METERS_PER_LATITUDE_DEGREE = 111_000;

/** Returns bounds around the search radius, and a second copy when they cross the antimeridian. */
function listSearchBounds({ lat, lng }: Coordinates): Bounds[] {
  const latRadius = MAX_ADDRESS_DISTANCE_METERS / METERS_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  const centerLngs = Math.abs(lng) + lngRadius > 180 ? [lng, lng - Math.sign(lng) * 360] : [lng];
  return centerLngs.map((centerLng) => ({
    west: centerLng - lngRadius,
    south: lat - latRadius,
    east: centerLng + lngRadius,
    north: lat + latRadius,
  }));
}

/** Returns the nearest house within `MAX_ADDRESS_DISTANCE_METERS`, or else the nearest street, or else null. */
export async function reverseGeocode(
  repository: PlaceRepository,
  position: Coordinates,
): Promise<{ place: Place | null; street: StreetPlace | null }> {
  const candidates = (await Promise.all(listSearchBounds(position).map(repository.findAddressesInBounds))).flat();
  const houses = candidates.filter(({ houseNumber }) => houseNumber !== "");
  const address =
    findNearest(houses, position, MAX_ADDRESS_DISTANCE_METERS) ??
    findNearest(candidates, position, MAX_ADDRESS_DISTANCE_METERS);
  const street = address && (await repository.findStreet(address.streetId));
  if (!address || !street) return { place: null, street: null };
  return { place: createAddressPlace(street, address), street: convertToStreetPlace(street) };
}
