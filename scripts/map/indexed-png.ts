// Encodes a tile as indexes into one fixed palette, each entry of which has a light and a dark colour.
import { encode } from "fast-png";

import { MAP_PALETTE, type MapColorName } from "@/constants/map-palette";
import type { Theme } from "@/constants/theme";
import { TILE_SIZE_PIXELS } from "@/schemas/tile-pack";
import { PALETTE_CHUNK_OFFSET } from "@/utils/map-regions/tile-pack";

type Rgb = [red: number, green: number, blue: number];
type PaletteEntry = Record<Theme["name"], Rgb>;

/** The length, type and CRC fields of a PNG chunk. */
const CHUNK_OVERHEAD_BYTES = 12;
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

function encodeIndexes(data: Uint8Array, size: number, themeName: Theme["name"]): Uint8Array {
  const palette = PALETTE.map((entry) => entry[themeName]);
  return encode({ width: size, height: size, channels: 1, data, palette }, { zlib: { level: 7 } });
}

/** Returns a PNG with the light palette, given the RGBA pixels of one tile in each theme. */
export function encodeTile(lightPixels: DataView, darkPixels: DataView): Uint8Array {
  const paletteIndexes = new Uint8Array(TILE_SIZE_PIXELS ** 2);
  // Most pixels equal their predecessor, and skip the look-up.
  let previous = { light: -1, dark: -1, paletteIndex: 0 };
  for (let pixelIndex = 0; pixelIndex < paletteIndexes.length; pixelIndex++) {
    const light = lightPixels.getUint32(4 * pixelIndex) >>> 8;
    const dark = darkPixels.getUint32(4 * pixelIndex) >>> 8;
    if (light !== previous.light || dark !== previous.dark) {
      previous = { light, dark, paletteIndex: findPaletteIndex(light, dark) };
    }
    paletteIndexes[pixelIndex] = previous.paletteIndex;
  }
  return encodeIndexes(paletteIndexes, TILE_SIZE_PIXELS, "light");
}

export function encodeDarkPaletteChunk(): Uint8Array {
  const png = encodeIndexes(new Uint8Array(1), 1, "dark");
  return png.slice(PALETTE_CHUNK_OFFSET, PALETTE_CHUNK_OFFSET + CHUNK_OVERHEAD_BYTES + 3 * PALETTE.length);
}
