import { createCanvas } from "@napi-rs/canvas";
import { groupBy } from "es-toolkit/array/groupBy";

import { TILE_SIZE_PIXELS, type TileCoordinates } from "@/schemas/tile-pack";

import type { Feature } from "../features";
import { getPixelsPerUnit } from "../geometry";
import { formatCssFont } from "./fonts";
import { encodeTile, KEY_COLORS } from "./indexed-png";
import type { Label } from "./label-layout";
import { getLineWidth, isVisibleAtZoom, LAYER_STYLES, type LayerStyle } from "./style";
import type { TileScene } from "./tile-scenes";

const HALO_LINE_WIDTH = 5;
/** The distance from the visual centre of Inter's glyphs to their baseline, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.35;

const canvas = createCanvas(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
const context = canvas.getContext("2d");

function traceFeatures(features: Feature[], tile: TileCoordinates): void {
  const scale = getPixelsPerUnit(tile.z);
  const [left, top] = [tile.x * TILE_SIZE_PIXELS, tile.y * TILE_SIZE_PIXELS];
  context.beginPath();
  for (const { paths } of features) {
    for (const path of paths) {
      path.forEach(([x, y], index) => {
        if (index === 0) context.moveTo(x * scale - left, y * scale - top);
        else context.lineTo(x * scale - left, y * scale - top);
      });
    }
  }
}

function drawLayer(style: LayerStyle, features: Feature[], tile: TileCoordinates): void {
  const lineWidth = getLineWidth(style, tile.z);
  if (lineWidth === undefined) {
    context.fillStyle = KEY_COLORS[style.color];
    // In one path, overlapping areas would cancel each other.
    for (const feature of features) {
      traceFeatures([feature], tile);
      context.fill("evenodd");
    }
    return;
  }
  context.strokeStyle = KEY_COLORS[style.color];
  context.lineWidth = lineWidth;
  context.lineCap = style.dash ? "butt" : "round";
  context.setLineDash(style.dash ?? []);
  traceFeatures(features, tile);
  context.stroke();
}

function drawTextRuns({ runs, style }: Label, tile: TileCoordinates, method: "strokeText" | "fillText"): void {
  for (const { text, center, angle } of runs) {
    context.translate(center[0] - tile.x * TILE_SIZE_PIXELS, center[1] - tile.y * TILE_SIZE_PIXELS);
    context.rotate(angle);
    context[method](text, 0, Math.round(style.font.size * BASELINE_OFFSET_RATIO));
    context.resetTransform();
  }
}

function drawLabel(label: Label, tile: TileCoordinates): void {
  const { font, color, halo } = label.style;
  context.font = formatCssFont(font);
  if (halo) {
    context.strokeStyle = KEY_COLORS[halo];
    context.lineWidth = HALO_LINE_WIDTH;
    drawTextRuns(label, tile, "strokeText");
  }
  context.fillStyle = KEY_COLORS[color];
  drawTextRuns(label, tile, "fillText");
}

export function renderTile({ tile, features, labels }: TileScene): Uint8Array {
  context.reset();
  context.lineJoin = "round";
  context.textAlign = "center";
  context.fillStyle = KEY_COLORS.water;
  context.fillRect(0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);

  const featuresByKind = groupBy(features, ({ kind }) => kind);
  for (const style of LAYER_STYLES.filter((layerStyle) => isVisibleAtZoom(layerStyle, tile.z))) {
    drawLayer(style, featuresByKind[style.kind] ?? [], tile);
  }
  // Otherwise the dashes of the last layer would apply to the halos.
  context.setLineDash([]);
  for (const label of labels) drawLabel(label, tile);

  const pixels = canvas.data();
  return encodeTile(new DataView(pixels.buffer, pixels.byteOffset, pixels.length));
}
