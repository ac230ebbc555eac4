// All sizes are in tile pixels, of which there are two per point.
import type { MapColorName } from "@/constants/map-palette";
import { WORLD_MAX_ZOOM } from "@/schemas/tile-pack";

import type { FeatureKind } from "../features";
import type { Font } from "./fonts";

export interface LayerStyle {
  kind: FeatureKind;
  color: MapColorName;
  minZoom: number;
  maxZoom?: number;
  /** The line width at `minZoom` and at each later zoom; the last one repeats. A layer without widths is filled. */
  widths?: number[];
  dash?: number[];
}

const CASING_MIN_ZOOM = 14;
const CASING_WIDTH = 1;

const ROAD_LAYERS: (LayerStyle & { widths: number[]; casing: MapColorName })[] = [
  { kind: "service", color: "street", casing: "streetCasing", minZoom: 15, widths: [2, 4.5, 9] },
  { kind: "street", color: "street", casing: "streetCasing", minZoom: 12, widths: [1, 2.2, 4.5, 8, 14, 24] },
  { kind: "tertiary", color: "street", casing: "streetCasing", minZoom: 11, widths: [1.4, 2.6, 4.5, 7, 12, 18, 28] },
  {
    kind: "secondary",
    color: "mainRoad",
    casing: "mainRoadCasing",
    minZoom: 10,
    widths: [1, 2, 3.2, 5, 8, 13, 20, 30],
  },
  {
    kind: "primary",
    color: "mainRoad",
    casing: "mainRoadCasing",
    minZoom: 8,
    widths: [1, 1.5, 2, 3, 4.5, 7, 11, 16, 24, 36],
  },
  {
    kind: "motorway",
    color: "motorway",
    casing: "mainRoadCasing",
    minZoom: 6,
    widths: [1, 1.2, 1.6, 2.2, 3, 4, 5, 7, 11, 16, 24, 36],
  },
];

const CASING_LAYERS = ROAD_LAYERS.map(({ kind, casing, minZoom, widths }): LayerStyle => {
  const casingMinZoom = Math.max(minZoom, CASING_MIN_ZOOM);
  const casingWidths = widths.slice(casingMinZoom - minZoom).map((width) => width + 2 * CASING_WIDTH);
  return { kind, color: casing, minZoom: casingMinZoom, widths: casingWidths };
});

/** In drawing order. Natural Earth's layers come first, and show where there is no other data. */
export const LAYER_STYLES: LayerStyle[] = [
  { kind: "worldLand", color: "land", minZoom: 0 },
  { kind: "stateBorder", color: "building", minZoom: 3, maxZoom: 9, widths: [1.5, 2] },
  { kind: "worldLake", color: "water", minZoom: 1 },
  { kind: "land", color: "land", minZoom: 0 },
  { kind: "campus", color: "campus", minZoom: 13 },
  { kind: "park", color: "park", minZoom: 8 },
  { kind: "wood", color: "wood", minZoom: 8 },
  { kind: "sea", color: "water", minZoom: 0 },
  { kind: "water", color: "water", minZoom: 0 },
  { kind: "countryBorder", color: "border", minZoom: 1, maxZoom: 10, widths: [0.8, 1, 1.4, 1.8, 2] },
  { kind: "stream", color: "water", minZoom: 13, widths: [1.2, 2, 3, 4, 6] },
  { kind: "river", color: "water", minZoom: 9, widths: [1, 1.5, 2, 3, 4, 6, 9, 14, 20] },
  { kind: "pier", color: "land", minZoom: 13 },
  { kind: "runway", color: "building", minZoom: 11, widths: [2, 4, 8, 16, 32, 48, 60] },
  { kind: "plaza", color: "street", minZoom: 15 },
  { kind: "building", color: "building", minZoom: 14 },
  { kind: "path", color: "path", minZoom: 15, widths: [1.2, 2, 2.5], dash: [6, 4] },
  ...CASING_LAYERS,
  ...ROAD_LAYERS,
  { kind: "railway", color: "railway", minZoom: 11, widths: [1, 1.2, 1.5, 2, 2, 2.5, 3] },
  { kind: "railway", color: "railway", minZoom: 14, widths: [6, 7, 9, 11], dash: [2, 18] },
];

export interface LabelStyle {
  kinds: FeatureKind[];
  /** An `area` label appears only from the zoom at which its area is about as large as its text. */
  placement: "point" | "line" | "area";
  font: Font;
  color: MapColorName;
  /** The colour of the outline around the glyphs. */
  halo?: MapColorName;
  minZoom: number;
  maxZoom?: number;
  /** The minimum gap to a label of higher priority. */
  margin: number;
}

/** The app magnifies the world's last zoom wherever no region exists, and a magnified letter would fill the screen. */
const WORLD_LABEL_MAX_ZOOM = WORLD_MAX_ZOOM - 1;

const PLACE_LABEL = { placement: "point", color: "placeLabel", halo: "land", margin: 14 } as const;
const DISTRICT_LABEL = { ...PLACE_LABEL, color: "label", font: { face: "semibold", size: 22 } } as const;
const ROAD_LABEL = {
  placement: "line",
  color: "label",
  halo: "street",
  font: { face: "medium", size: 20 },
  margin: 4,
} as const;
const WATER_LABEL = { color: "waterLabel", halo: "water", font: { face: "italic", size: 21 }, margin: 10 } as const;
const SITE_LABEL = { font: { face: "medium", size: 19 }, margin: 12 } as const;

/** In descending order of priority. */
export const LABEL_STYLES: LabelStyle[] = [
  { ...WATER_LABEL, kinds: ["ocean"], placement: "point", minZoom: 1, maxZoom: WORLD_LABEL_MAX_ZOOM },
  { ...DISTRICT_LABEL, kinds: ["country"], placement: "area", minZoom: 2, maxZoom: WORLD_LABEL_MAX_ZOOM, margin: 6 },
  { ...PLACE_LABEL, kinds: ["city"], font: { face: "semibold", size: 30 }, minZoom: 6, maxZoom: 13 },
  { ...PLACE_LABEL, kinds: ["town"], font: { face: "semibold", size: 26 }, minZoom: 8, maxZoom: 14 },
  { ...PLACE_LABEL, kinds: ["region"], font: { face: "semibold", size: 26 }, minZoom: 6, maxZoom: 12 },
  { ...PLACE_LABEL, kinds: ["village"], font: { face: "semibold", size: 22 }, minZoom: 11, maxZoom: 15 },
  { ...DISTRICT_LABEL, kinds: ["suburb"], minZoom: 12, maxZoom: 14 },
  { ...DISTRICT_LABEL, kinds: ["neighborhood"], minZoom: 14, maxZoom: 14 },
  { ...ROAD_LABEL, kinds: ["motorway"], color: "placeLabel", halo: "motorway", minZoom: 13 },
  { ...ROAD_LABEL, kinds: ["primary", "secondary"], color: "placeLabel", halo: "mainRoad", minZoom: 14 },
  { ...WATER_LABEL, kinds: ["river"], placement: "line", minZoom: 13 },
  { ...WATER_LABEL, kinds: ["water"], placement: "area", minZoom: 11 },
  { ...ROAD_LABEL, kinds: ["tertiary"], minZoom: 14 },
  { ...SITE_LABEL, kinds: ["park", "wood"], placement: "area", color: "parkLabel", halo: "park", minZoom: 12 },
  { ...ROAD_LABEL, kinds: ["street"], minZoom: 15 },
  { ...SITE_LABEL, kinds: ["landmark"], placement: "point", color: "label", halo: "land", minZoom: 16 },
  { ...WATER_LABEL, kinds: ["stream"], placement: "line", halo: "land", minZoom: 16 },
  { ...ROAD_LABEL, kinds: ["service", "path"], font: { face: "medium", size: 17 }, halo: "land", minZoom: 17 },
  {
    kinds: ["houseNumber"],
    placement: "point",
    font: { face: "medium", size: 15 },
    color: "label",
    minZoom: 17,
    margin: 3,
  },
];

export function isVisibleAtZoom({ minZoom, maxZoom = Infinity }: LayerStyle | LabelStyle, zoom: number): boolean {
  return zoom >= minZoom && zoom <= maxZoom;
}

export function getLineWidth({ minZoom, widths }: LayerStyle, zoom: number): number | undefined {
  return widths?.[zoom - minZoom] ?? widths?.at(-1);
}

/** Returns the kinds that are drawn or labelled at some zoom of the range. */
export function listVisibleKinds(range: { minZoom: number; maxZoom: number }): Set<FeatureKind> {
  const isVisible = ({ minZoom, maxZoom = Infinity }: LayerStyle | LabelStyle): boolean =>
    minZoom <= range.maxZoom && maxZoom >= range.minZoom;
  return new Set([
    ...LAYER_STYLES.filter(isVisible).map(({ kind }) => kind),
    ...LABEL_STYLES.filter(isVisible).flatMap(({ kinds }) => kinds),
  ]);
}
