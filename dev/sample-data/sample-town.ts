import type { Coordinates } from "@/schemas/call";

/** The fictional town lies on an uninhabited dry lake bed, so no sample call is at a real home. */
export const SAMPLE_TOWN_CENTER: Coordinates = { lat: 40.87, lng: -119.07 };
