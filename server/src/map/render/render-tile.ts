import { createCanvas, Path2D } from "@napi-rs/canvas";

import { MAP_PALETTE, type MapColorName } from "@/constants/map-palette";
import { TILE_SIZE_PIXELS, type TileCoordinates } from "@/schemas/tile-pack";

import { formatCssFont } from "./fonts";
import { encodeTile } from "./indexed-png";
import type { Label } from "./label-layout";
import type { SceneLayer, TileScene } from "./tile-scenes";

type MapColors = Record<MapColorName, string>;

const HALO_LINE_WIDTH = 5;
/** The distance from the visual centre of Inter's glyphs to their baseline, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.35;

const canvas = createCanvas(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
const context = canvas.getContext("2d");

function drawLayer({ color, lineWidth, dash, svgPaths }: SceneLayer, colors: MapColors): void {
  if (lineWidth === undefined) {
    context.fillStyle = colors[color];
    for (const svgPath of svgPaths) context.fill(new Path2D(svgPath), "evenodd");
    return;
  }
  context.strokeStyle = colors[color];
  context.lineWidth = lineWidth;
  context.lineCap = dash ? "butt" : "round";
  context.setLineDash(dash ?? []);
  context.stroke(new Path2D(svgPaths.join("")));
}

function drawTextRuns({ runs, style }: Label, tile: TileCoordinates, method: "strokeText" | "fillText"): void {
  for (const { text, center, angle } of runs) {
    context.translate(center[0] - tile.x * TILE_SIZE_PIXELS, center[1] - tile.y * TILE_SIZE_PIXELS);
    context.rotate(angle);
    context[method](text, 0, Math.round(style.font.size * BASELINE_OFFSET_RATIO));
    context.resetTransform();
  }
}

function drawLabel(label: Label, tile: TileCoordinates, colors: MapColors): void {
  const { font, color, halo } = label.style;
  context.font = formatCssFont(font);
  if (halo) {
    context.strokeStyle = colors[halo];
    context.lineWidth = HALO_LINE_WIDTH;
    drawTextRuns(label, tile, "strokeText");
  }
  context.fillStyle = colors[color];
  drawTextRuns(label, tile, "fillText");
}

/** Returns RGBA pixels. */
function drawScene({ tile, layers, labels }: TileScene, colors: MapColors): DataView {
  context.reset();
  context.lineJoin = "round";
  context.textAlign = "center";
  context.fillStyle = colors.water;
  context.fillRect(0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  for (const layer of layers) drawLayer(layer, colors);
  for (const label of labels) drawLabel(label, tile, colors);
  return new DataView(context.getImageData(0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS).data.buffer);
}

/** Draws `scene` in both themes, so that each pixel gets a palette entry that is correct in both. */
export function renderTile(scene: TileScene): Uint8Array {
  return encodeTile(drawScene(scene, MAP_PALETTE.light), drawScene(scene, MAP_PALETTE.dark));
}
