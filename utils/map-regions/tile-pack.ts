import { hexToBytes } from "@noble/hashes/utils.js";
import { type Entry, type Header, PMTiles, tileIdToZxy } from "pmtiles";

import type { Theme } from "@/constants/theme";
import {
  archiveMetadataSchema,
  TILE_PACK_FORMAT_VERSION,
  type TileCoordinates,
  type TilePackMetadata,
  tilePackVersionSchema,
} from "@/schemas/tile-pack";
import type { Failure, Success } from "@/types/result";

/** In every tile, the PLTE chunk directly follows the PNG signature and the IHDR chunk. */
export const PALETTE_CHUNK_OFFSET = 33;

/** Resolves to fewer than `length` bytes when the range extends past the end of the file. */
type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

export interface TilePack {
  metadata: TilePackMetadata;
  /** Returns every tile, in ascending order of zoom. */
  listTiles: () => TileCoordinates[];
  /** Resolves to a PNG, or to undefined when the pack does not contain `tile`. */
  readTile: (tile: TileCoordinates, themeName: Theme["name"]) => Promise<Uint8Array | undefined>;
}

type OpenTilePackResult = Success<{ pack: TilePack }> | Failure<"invalidPack" | "newerFormat">;

/** A pack's root directory lists only leaf directories, and those list the tiles. */
async function readTileEntries({ cache, source }: PMTiles, header: Header): Promise<Entry[]> {
  const leaves = await cache.getDirectory(source, header.rootDirectoryOffset, header.rootDirectoryLength, header);
  const entries: Entry[] = [];
  for (const leaf of leaves) {
    entries.push(...(await cache.getDirectory(source, header.leafDirectoryOffset + leaf.offset, leaf.length, header)));
  }
  return entries;
}

function getTileCoordinates({ tileId }: Entry): TileCoordinates {
  const [z, x, y] = tileIdToZxy(tileId);
  return { z, x, y };
}

/** Rejects when the archive or its metadata cannot be parsed. */
async function parseTilePack(readRange: ReadRange): Promise<OpenTilePackResult> {
  const archive = new PMTiles({
    getKey: () => "tile-pack",
    getBytes: async (offset, length) => ({ data: new Uint8Array(await readRange(offset, length)).buffer }),
  });
  const json = await archive.getMetadata();
  if (tilePackVersionSchema.parse(json).formatVersion > TILE_PACK_FORMAT_VERSION) {
    return { ok: false, reason: "newerFormat" };
  }

  const { packFormat, formatVersion, darkPaletteChunk, ...metadata } = archiveMetadataSchema.parse(json);
  const darkPaletteBytes = hexToBytes(darkPaletteChunk);
  const header = await archive.getHeader();
  const entries = await readTileEntries(archive, header);
  const lastByte = await readRange(header.tileDataOffset + (header.tileDataLength ?? 0) - 1, 1);
  if (lastByte.length === 0 || entries.length !== metadata.tileCount) return { ok: false, reason: "invalidPack" };

  const pack: TilePack = {
    metadata,
    listTiles: () => entries.map(getTileCoordinates),
    async readTile({ z, x, y }, themeName) {
      const response = await archive.getZxy(z, x, y);
      if (!response) return undefined;
      const png = new Uint8Array(response.data);
      if (themeName === "dark") png.set(darkPaletteBytes, PALETTE_CHUNK_OFFSET);
      return png;
    },
  };
  return { ok: true, pack };
}

/** Opens a pack that `npm run map:build` wrote. docs/map-data.md describes the format. */
export async function openTilePack(readRange: ReadRange): Promise<OpenTilePackResult> {
  try {
    return await parseTilePack(readRange);
  } catch {
    return { ok: false, reason: "invalidPack" };
  }
}
