// Writes version 3 of https://github.com/protomaps/PMTiles. The `pmtiles` package only reads.
import { createHash } from "node:crypto";
import { open } from "node:fs/promises";

import Pbf from "pbf";
import { Compression, type Entry, TileType, zxyToTileId } from "pmtiles";

import {
  type ArchiveMetadata,
  TILE_PACK_FORMAT,
  TILE_PACK_FORMAT_VERSION,
  type TileCoordinates,
  type TilePackMetadata,
} from "@/schemas/tile-pack";

import { encodePaletteChunk } from "./indexed-png";

const PMTILES_VERSION = 3;
const HEADER_BYTES = 127;
/** Leaves room for the header and the root directory, which are written last. */
const TILE_DATA_OFFSET = 1024;
const ENTRIES_PER_LEAF = 4096;
const CONTENT_HASH_LENGTH = 16;

export type PackDescription = Omit<TilePackMetadata, "contentHash" | "tileCount">;

export interface RenderedTile {
  tile: TileCoordinates;
  png: Uint8Array;
}

export interface EncodedPack {
  contentHash: string;
  content: Buffer;
}

type TileSource = Iterable<RenderedTile> | AsyncIterable<RenderedTile>;
type AppendBytes = (bytes: Uint8Array) => unknown;
type Section = Pick<Entry, "offset" | "length">;

interface TileData {
  /** In ascending order of `tileId`. */
  entries: Entry[];
  distinctTileCount: number;
  byteCount: number;
  digest: string;
}

/** Identical tiles, such as open sea, are stored once. */
async function writeTileData(tiles: TileSource, appendBytes: AppendBytes): Promise<TileData> {
  const entries: Entry[] = [];
  const sectionsByDigest = new Map<string, Section>();
  const packHash = createHash("sha256");
  let byteCount = 0;
  for await (const { tile, png } of tiles) {
    const tileId = zxyToTileId(tile.z, tile.x, tile.y);
    const tileDigest = createHash("sha256").update(png).digest("base64");
    let section = sectionsByDigest.get(tileDigest);
    if (!section) {
      section = { offset: byteCount, length: png.length };
      sectionsByDigest.set(tileDigest, section);
      await appendBytes(png);
      byteCount += png.length;
    }
    entries.push({ tileId, runLength: 1, ...section });
    packHash.update(`${tileId}:${tileDigest}`);
  }
  entries.sort((first, second) => first.tileId - second.tileId);
  return { entries, distinctTileCount: sectionsByDigest.size, byteCount, digest: packHash.digest("hex") };
}

function encodeDirectory(entries: Entry[]): Uint8Array {
  const writer = new Pbf();
  writer.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) => writer.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0)));
  entries.forEach(({ runLength }) => writer.writeVarint(runLength));
  entries.forEach(({ length }) => writer.writeVarint(length));
  entries.forEach(({ offset }) => writer.writeVarint(offset + 1));
  return writer.finish();
}

function encodeDirectories(entries: Entry[]): { root: Uint8Array; leaves: Uint8Array } {
  const rootEntries: Entry[] = [];
  let leaves = Buffer.alloc(0);
  for (const [index, { tileId }] of entries.entries()) {
    if (index % ENTRIES_PER_LEAF !== 0) continue;
    const leaf = encodeDirectory(entries.slice(index, index + ENTRIES_PER_LEAF));
    rootEntries.push({ tileId, runLength: 0, offset: leaves.length, length: leaf.length });
    leaves = Buffer.concat([leaves, leaf]);
  }
  return { root: encodeDirectory(rootEntries), leaves };
}

function encodeHeader(
  { bounds: { west, south, east, north }, minZoom, maxZoom }: PackDescription,
  { entries, distinctTileCount }: TileData,
  sections: Record<"root" | "metadata" | "leaves" | "tiles", Section>,
): Buffer {
  const encodeUint64 = (...values: number[]): Buffer => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
  const encodeDegrees = (...values: number[]): Buffer =>
    Buffer.from(Int32Array.from(values, (degrees) => Math.round(degrees * 1e7)).buffer);
  const clusteredFlag = 0;
  return Buffer.concat([
    Buffer.from("PMTiles"),
    Buffer.of(PMTILES_VERSION),
    ...[sections.root, sections.metadata, sections.leaves, sections.tiles].map(({ offset, length }) =>
      encodeUint64(offset, length),
    ),
    encodeUint64(entries.length, entries.length, distinctTileCount),
    Buffer.of(clusteredFlag, Compression.None, Compression.None, TileType.Png, minZoom, maxZoom),
    encodeDegrees(west, south, east, north),
    Buffer.of(minZoom),
    encodeDegrees((west + east) / 2, (south + north) / 2),
  ]);
}

function createMetadata(description: PackDescription, { entries, digest }: TileData): ArchiveMetadata {
  const darkPaletteChunk = encodePaletteChunk("dark").toString("hex");
  return {
    packFormat: TILE_PACK_FORMAT,
    formatVersion: TILE_PACK_FORMAT_VERSION,
    ...description,
    contentHash: createHash("sha256")
      .update(digest)
      .update(darkPaletteChunk)
      .digest("hex")
      .slice(0, CONTENT_HASH_LENGTH),
    tileCount: entries.length,
    darkPaletteChunk,
  };
}

/** Appends everything from `TILE_DATA_OFFSET` on, and returns the bytes that belong before it. */
async function writePackBody(
  description: PackDescription,
  tiles: TileSource,
  appendBytes: AppendBytes,
): Promise<{ metadata: TilePackMetadata; head: Buffer }> {
  const tileData = await writeTileData(tiles, appendBytes);
  const metadata = createMetadata(description, tileData);
  const metadataBytes = Buffer.from(JSON.stringify(metadata));
  const { root, leaves } = encodeDirectories(tileData.entries);
  await appendBytes(Buffer.concat([leaves, metadataBytes]));

  const leavesOffset = TILE_DATA_OFFSET + tileData.byteCount;
  const header = encodeHeader(description, tileData, {
    root: { offset: HEADER_BYTES, length: root.length },
    tiles: { offset: TILE_DATA_OFFSET, length: tileData.byteCount },
    leaves: { offset: leavesOffset, length: leaves.length },
    metadata: { offset: leavesOffset + leaves.length, length: metadataBytes.length },
  });
  return { metadata, head: Buffer.concat([header, root], TILE_DATA_OFFSET) };
}

/** Streams a pack to a file. */
export async function writeTilePack(
  packPath: string,
  description: PackDescription,
  tiles: TileSource,
): Promise<TilePackMetadata> {
  const file = await open(packPath, "w");
  try {
    await file.appendFile(Buffer.alloc(TILE_DATA_OFFSET));
    const { metadata, head } = await writePackBody(description, tiles, (bytes) => file.appendFile(bytes));
    await file.writev([head], 0);
    return metadata;
  } finally {
    await file.close();
  }
}

/** Returns a pack in memory. */
export async function encodeTilePack(description: PackDescription, tiles: TileSource): Promise<EncodedPack> {
  const parts: Uint8Array[] = [];
  const { metadata, head } = await writePackBody(description, tiles, (bytes) => parts.push(bytes));
  return { contentHash: metadata.contentHash, content: Buffer.concat([head, ...parts]) };
}
