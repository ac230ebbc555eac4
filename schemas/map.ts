import { z } from "zod";

import { mapAreaSchema } from "./map-areas-api";
import { idSchema, timestampSchema } from "./primitives";
import { tilePackMetadataSchema } from "./tile-pack";

export const MAP_DISPLAY_MODES = ["priority", "highOnly", "magazineRoute"] as const;
export type MapDisplayMode = (typeof MAP_DISPLAY_MODES)[number];

export const TRAVEL_MODES = ["walking", "driving"] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** The manifest of a tile pack that has been extracted completely. */
export const mapRegionSchema = tilePackMetadataSchema.extend({
  directoryName: idSchema,
  /** True for a pack that is part of the app. The user cannot remove it. */
  isBundled: z.boolean(),
  sizeBytes: z.int().min(0),
  extractedAt: timestampSchema,
});
export type MapRegion = z.infer<typeof mapRegionSchema>;

/** The manifest of a square of streets that was downloaded and installed completely. */
export const downloadedAreaSchema = mapRegionSchema
  .omit({ directoryName: true, isBundled: true })
  .extend({ area: mapAreaSchema });
export type DownloadedArea = z.infer<typeof downloadedAreaSchema>;
