// Encodes a tile as indexes into one fixed palette, each entry of which has a light and a dark colour.
import { crc32, deflateSync } from "node:zlib";

import { MAP_PALETTE, type MapColorName } from "@/constants/map-palette";
import { TILE_SIZE_PIXELS } from "@/schemas/tile-pack";

type Rgb = [red: number, green: number, blue: number];
type ThemeName = keyof typeof MAP_PALETTE;
type PaletteEntry = Record<ThemeName, Rgb>;

const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
/** The IHDR fields after the size: 8 bits, indexed colour, deflate, adaptive filtering, no interlace. */
const INDEXED_IMAGE_FIELDS = Buffer.of(8, 3, 0, 0, 0);
/** Each row starts with its filter type, which is 0 for none. */
const ROW_BYTES = TILE_SIZE_PIXELS + 1;
const MAX_CACHED_COLOR_COUNT = 100_000;

/** The colours that often meet, and the number of intermediate colours that anti-alias each pair. */
const BLENDS: [foreground: MapColorName, backgrounds: MapColorName[], stepCount: number][] = [
  ["water", ["land", "park", "wood"], 3],
  ["park", ["land"], 1],
  ["building", ["land", "park"], 2],
  ["path", ["land", "park", "wood"], 2],
  ["railway", ["land"], 3],
  ["border", ["land"], 3],
  ["street", ["land", "streetCasing", "park", "water"], 3],
  ["mainRoad", ["land", "mainRoadCasing", "street"], 3],
  ["mainRoadCasing", ["land"], 2],
  ["motorway", ["land", "mainRoadCasing"], 3],
  ["label", ["land", "street", "building"], 6],
  ["placeLabel", ["land", "mainRoad", "motorway"], 6],
  ["waterLabel", ["water", "land"], 6],
  ["parkLabel", ["park"], 6],
];

function parseHexColor(hexColor: string): Rgb {
  return [...Buffer.from(hexColor.slice(1), "hex")] as Rgb;
}

function getPaletteEntry(colorName: MapColorName): PaletteEntry {
  return { light: parseHexColor(MAP_PALETTE.light[colorName]), dark: parseHexColor(MAP_PALETTE.dark[colorName]) };
}

function mixColors(start: Rgb, end: Rgb, fraction: number): Rgb {
  return ([0, 1, 2] as const).map((channel) =>
    Math.round(start[channel] + (end[channel] - start[channel]) * fraction),
  ) as Rgb;
}

function listBlends(start: PaletteEntry, end: PaletteEntry, stepCount: number): PaletteEntry[] {
  return Array.from({ length: stepCount }, (_, index) => {
    const fraction = (index + 1) / (stepCount + 1);
    return { light: mixColors(start.light, end.light, fraction), dark: mixColors(start.dark, end.dark, fraction) };
  });
}

export const PALETTE: PaletteEntry[] = [
  ...(Object.keys(MAP_PALETTE.light) as MapColorName[]).map(getPaletteEntry),
  ...BLENDS.flatMap(([foreground, backgrounds, stepCount]) =>
    backgrounds.flatMap((background) =>
      listBlends(getPaletteEntry(foreground), getPaletteEntry(background), stepCount),
    ),
  ),
];

/** `pixel` is 0xRRGGBB. */
function calculateSquaredError(pixel: number, color: Rgb): number {
  return ((pixel >> 16) - color[0]) ** 2 + (((pixel >> 8) & 0xff) - color[1]) ** 2 + ((pixel & 0xff) - color[2]) ** 2;
}

const paletteIndexCache = new Map<number, number>();

/** Returns the index of the entry that is nearest in both themes together. */
function findPaletteIndex(lightPixel: number, darkPixel: number): number {
  const cacheKey = lightPixel * 2 ** 24 + darkPixel;
  const cachedIndex = paletteIndexCache.get(cacheKey);
  if (cachedIndex !== undefined) return cachedIndex;

  const errors = PALETTE.map(
    ({ light, dark }) => calculateSquaredError(lightPixel, light) + calculateSquaredError(darkPixel, dark),
  );
  const paletteIndex = errors.indexOf(Math.min(...errors));
  if (paletteIndexCache.size >= MAX_CACHED_COLOR_COUNT) paletteIndexCache.clear();
  paletteIndexCache.set(cacheKey, paletteIndex);
  return paletteIndex;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(Uint32Array.BYTES_PER_ELEMENT);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...fields: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...fields]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

export function encodePaletteChunk(themeName: ThemeName): Buffer {
  return encodeChunk("PLTE", Buffer.from(PALETTE.flatMap((entry) => entry[themeName])));
}

/** Returns a PNG with the light palette, given the RGBA pixels of one tile in each theme. */
export function encodeTile(lightPixels: DataView, darkPixels: DataView): Uint8Array {
  const rows = new Uint8Array(ROW_BYTES * TILE_SIZE_PIXELS);
  // Most pixels equal their predecessor, and skip the look-up.
  let previous = { light: -1, dark: -1, paletteIndex: 0 };
  for (let y = 0; y < TILE_SIZE_PIXELS; y++) {
    for (let x = 0; x < TILE_SIZE_PIXELS; x++) {
      const byteOffset = 4 * (y * TILE_SIZE_PIXELS + x);
      const light = lightPixels.getUint32(byteOffset) >>> 8;
      const dark = darkPixels.getUint32(byteOffset) >>> 8;
      if (light !== previous.light || dark !== previous.dark) {
        previous = { light, dark, paletteIndex: findPaletteIndex(light, dark) };
      }
      rows[y * ROW_BYTES + 1 + x] = previous.paletteIndex;
    }
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk("IHDR", encodeUint32(TILE_SIZE_PIXELS), encodeUint32(TILE_SIZE_PIXELS), INDEXED_IMAGE_FIELDS),
    encodePaletteChunk("light"),
    encodeChunk("IDAT", deflateSync(rows)),
    encodeChunk("IEND"),
  ]);
}
