// Encodes a tile as indexes into one fixed palette, each entry of which has a light and a dark colour.
import { crc32, deflateSync } from "node:zlib";

import { mapValues } from "es-toolkit/object/mapValues";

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
const PIXEL_BYTES = 4;
const RGB_COLOR_COUNT = 2 ** 24;
/** A third faster than the default level, for 4% more bytes. */
const DEFLATE_LEVEL = 5;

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

function calculateLuma([red, green, blue]: Rgb): number {
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

/**
 * A tile is drawn once for both themes, in key colours. Their channels are the light theme's luma, the dark theme's
 * luma and a hue axis from orange to blue. All three are linear, so a blend of key colours is the key of the blend.
 */
function calculateKeyColor({ light, dark }: PaletteEntry): Rgb {
  const [red, green, blue] = light;
  const hue = 128 + (green - red) + (blue - red) / 2;
  return [Math.round(calculateLuma(light)), Math.round(calculateLuma(dark)), Math.round(hue)];
}

/** The CSS colours to draw a tile in. */
export const KEY_COLORS = mapValues(
  MAP_PALETTE.light,
  (_color, name) => `rgb(${calculateKeyColor(getPaletteEntry(name)).join()})`,
);

const PALETTE_KEY_COLORS = PALETTE.map(calculateKeyColor);
/** Holds each index plus 1, so that 0 means unknown. The system allocates only the pages that are used. */
const paletteIndexCache = new Uint8Array(RGB_COLOR_COUNT);

/** Returns the index of the entry whose key colour is nearest to `pixel`, which is 0xRRGGBB. */
function findPaletteIndex(pixel: number): number {
  const [red, green, blue] = [pixel >> 16, (pixel >> 8) & 0xff, pixel & 0xff];
  const errors = PALETTE_KEY_COLORS.map((key) => (key[0] - red) ** 2 + (key[1] - green) ** 2 + (key[2] - blue) ** 2);
  return errors.indexOf(Math.min(...errors));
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

/** Returns a PNG with the light palette, given the RGBA pixels of a tile that was drawn in `KEY_COLORS`. */
export function encodeTile(pixels: DataView): Uint8Array {
  const rows = new Uint8Array(ROW_BYTES * TILE_SIZE_PIXELS);
  let pixelOffset = 0;
  for (let rowStart = 0; rowStart < rows.length; rowStart += ROW_BYTES) {
    for (let index = rowStart + 1; index < rowStart + ROW_BYTES; index++, pixelOffset += PIXEL_BYTES) {
      const pixel = pixels.getUint32(pixelOffset) >>> 8;
      rows[index] = (paletteIndexCache[pixel] ||= findPaletteIndex(pixel) + 1) - 1;
    }
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk("IHDR", encodeUint32(TILE_SIZE_PIXELS), encodeUint32(TILE_SIZE_PIXELS), INDEXED_IMAGE_FIELDS),
    encodePaletteChunk("light"),
    encodeChunk("IDAT", deflateSync(rows, { level: DEFLATE_LEVEL })),
    encodeChunk("IEND"),
  ]);
}
