/**
 * `GET /map/areas/X/Y` returns the tile pack (`schemas/tile-pack.ts`) of one square of the zoom 13 grid. It takes no
 * token.
 *
 * | Status | Meaning                                                                                       |
 * | ------ | --------------------------------------------------------------------------------------------- |
 * | 200    | The pack, with `Content-Length`. `ETag` is its `contentHash` in quotes.                       |
 * | 304    | `If-None-Match` has the current `ETag`.                                                       |
 * | 404    | `notFound`: the server has no map data in the square.                                         |
 * | 429    | `tooManyRequests`, with `Retry-After`.                                                        |
 * | 503    | `serverBusy`, with `Retry-After`: the render queue is full, or `MAX_AREA_WAIT_MS` has passed. |
 *
 * A pack has the square's own tiles at zooms 13 to 17, which no other pack has, and the tiles at zooms 6 to 12 that
 * cover it and its eight neighbours. A tile depends only on the server's data, never on the pack that carries it. So
 * all packs can be extracted into one directory: overwrite a shared tile, and delete it with the last square whose
 * `listAreaTiles` has it. A pack can omit tiles that have no data.
 *
 * In the metadata, `regionId` is `formatAreaId`, `bounds` are the square's, and `name` is its main locality.
 */
import { z } from "zod";

export const AREA_ZOOM = 13;
export const AREA_GRID_SIZE = 2 ** AREA_ZOOM;

/** The longest time for which the server holds a request, and sends nothing, while the square is rendered. */
export const MAX_AREA_WAIT_MS = 45_000;

/** From a small town's pack to a city centre's, for display before any request. The phone stores twice this. */
export const ESTIMATED_AREA_MEGABYTES = { min: 2, max: 12 };

const gridIndexSchema = z
  .int()
  .min(0)
  .max(AREA_GRID_SIZE - 1);

/** A tile of the zoom 13 grid, which is 4.9 km wide at the equator and 3 km at 52° latitude. */
export const mapAreaSchema = z.object({ x: gridIndexSchema, y: gridIndexSchema });
export type MapArea = z.infer<typeof mapAreaSchema>;

const digitsSchema = z.string().regex(/^\d+$/).transform(Number);
export const mapAreaParamsSchema = z.object({ x: digitsSchema, y: digitsSchema }).pipe(mapAreaSchema);

export type MapAreaErrorCode = "serverBusy";
