import { z } from "zod";

import { coordinatesSchema } from "./call";
import { idSchema } from "./primitives";

export const TILE_PACK_FORMAT = "doorleaf-tiles";
export const TILE_PACK_FORMAT_VERSION = 1;

/** A tile is drawn for display at 256 points, so it has two pixels per point. */
export const TILE_SIZE_PIXELS = 512;
export const WORLD_MAX_ZOOM = 5;
export const REGION_MIN_ZOOM = WORLD_MAX_ZOOM + 1;
export const REGION_MAX_ZOOM = 17;
export const MAX_TILE_COUNT = 50_000;
export const MAX_REGION_NAME_LENGTH = 60;
export const OSM_ATTRIBUTION = "© OpenStreetMap contributors";

const { lat: latitudeSchema, lng: longitudeSchema } = coordinatesSchema.shape;
const zoomSchema = z.int().min(0).max(REGION_MAX_ZOOM);

export const boundsSchema = z
  .object({ west: longitudeSchema, south: latitudeSchema, east: longitudeSchema, north: latitudeSchema })
  .refine(({ west, south, east, north }) => west < east && south < north);
export type Bounds = z.infer<typeof boundsSchema>;

/** The metadata fields that every format version has. */
export const tilePackVersionSchema = z.object({
  packFormat: z.literal(TILE_PACK_FORMAT),
  formatVersion: z.int().min(1),
});

export const tilePackMetadataSchema = z.object({
  regionId: idSchema,
  name: z.string().min(1).max(MAX_REGION_NAME_LENGTH),
  /** Changes whenever a tile changes in either theme. Safe in a file name. */
  contentHash: idSchema,
  bounds: boundsSchema,
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  tileCount: z.int().min(1).max(MAX_TILE_COUNT),
  attribution: z.string().max(200),
});
export type TilePackMetadata = z.infer<typeof tilePackMetadataSchema>;

/** The JSON metadata section of the PMTiles archive. */
export const archiveMetadataSchema = tilePackMetadataSchema.extend({
  ...tilePackVersionSchema.shape,
  /** The dark theme's whole PLTE chunk: length, type, colours and CRC. */
  darkPaletteChunk: z.hex(),
});
export type ArchiveMetadata = z.infer<typeof archiveMetadataSchema>;

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** A tile of the world pack, in Antarctica, whose only colour is that of land. */
export const LAND_TILE: TileCoordinates = { z: WORLD_MAX_ZOOM, x: 22, y: 28 };
