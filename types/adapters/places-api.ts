import type { Coordinates } from "@/schemas/call";
import type { Place } from "@/schemas/places-api";

/** Address look-up on the app's own server. Requests carry no token. Any failure gives an empty result. */
export interface PlacesApi {
  suggestPlaces: (query: string, signal: AbortSignal) => Promise<Place[]>;
  findNearestPlace: (coordinates: Coordinates, signal: AbortSignal) => Promise<Place | null>;
}
