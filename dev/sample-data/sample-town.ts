import type { Coordinates } from "@/schemas/call";
import type { Bounds } from "@/schemas/tile-pack";

/** The fictional town lies on an uninhabited dry lake bed, so no sample call is at a real home. */
export const SAMPLE_TOWN_CENTER: Coordinates = { lat: 40.87, lng: -119.07 };

export const SAMPLE_TOWN_BOUNDS: Bounds = { west: -119.086, south: 40.859, east: -119.054, north: 40.881 };

/** The semi-axes of the ellipse that the houses occupy. */
export const SAMPLE_TOWN_RADIUS_DEGREES = { lat: 0.0075, lng: 0.011 };
