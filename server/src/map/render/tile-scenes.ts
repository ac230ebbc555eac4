// Divides features into one self-contained scene per tile.
import { groupBy } from "es-toolkit/array/groupBy";

import { TILE_SIZE_PIXELS, type TileCoordinates } from "@/schemas/tile-pack";

import { clipFeatures } from "../clip-features";
import type { Feature } from "../features";
import { type Box, containsBox, getPixelsPerUnit, type Path, type Point, scaleBox } from "../geometry";
import { createSpatialIndex, type SpatialIndex } from "../spatial-index";
import { getBufferedTileBox, getCoveredBox, getTileBox, listChildTiles } from "../tile-grid";
import { type Label, layOutLabels } from "./label-layout";
import { getLineWidth, isVisibleAtZoom, LAYER_STYLES, type LayerStyle } from "./style";

export interface SceneLayer extends Pick<LayerStyle, "color" | "dash"> {
  /** Undefined for a filled layer. */
  lineWidth?: number;
  /** SVG path data in tile pixels, one item per feature. */
  svgPaths: string[];
}

export interface TileScene {
  tile: TileCoordinates;
  layers: SceneLayer[];
  labels: Label[];
}

/** The tiles from `minZoom` to `maxZoom` that cover `box`, which is within `rootTile`. */
export interface TileBlock {
  rootTile: TileCoordinates;
  box: Box;
  minZoom: number;
  maxZoom: number;
}

function convertToTilePixels([x, y]: Point, tile: TileCoordinates): Point {
  return [(x * 2 ** tile.z - tile.x) * TILE_SIZE_PIXELS, (y * 2 ** tile.z - tile.y) * TILE_SIZE_PIXELS];
}

function formatSvgPath(paths: Path[], tile: TileCoordinates): string {
  const formatPoint = (point: Point): string => {
    const [x, y] = convertToTilePixels(point, tile);
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  };
  return paths.map((path) => `M${path.map(formatPoint).join("L")}`).join("");
}

function createSceneLayers(features: Feature[], tile: TileCoordinates): SceneLayer[] {
  const featuresByKind = groupBy(features, ({ kind }) => kind);
  return LAYER_STYLES.flatMap((style) => {
    const layerFeatures = featuresByKind[style.kind];
    if (!layerFeatures || !isVisibleAtZoom(style, tile.z)) return [];
    const svgPaths = layerFeatures.map(({ paths }) => formatSvgPath(paths, tile));
    return { color: style.color, dash: style.dash, lineWidth: getLineWidth(style, tile.z), svgPaths };
  });
}

/** Yields the scenes depth first. Each tile clips the features of its parent, which are already few and small. */
export function* generateTileScenes(
  features: Feature[],
  { rootTile, box, minZoom, maxZoom }: TileBlock,
): Generator<TileScene> {
  const blockFeatures = clipFeatures(features, getBufferedTileBox(rootTile));
  const labelIndexesByZoom: SpatialIndex<Label>[] = [];

  function findLabels(tile: TileCoordinates): Label[] {
    const index = (labelIndexesByZoom[tile.z] ??= createSpatialIndex(
      layOutLabels(blockFeatures, box, tile.z),
      (label) => label.box,
    ));
    return index.findIntersecting(scaleBox(getBufferedTileBox(tile), getPixelsPerUnit(tile.z)));
  }

  function* visitTile(tile: TileCoordinates, parentFeatures: Feature[]): Generator<TileScene> {
    if (tile.z > maxZoom || !containsBox(getCoveredBox(box, tile.z), getTileBox(tile))) return;
    const tileFeatures = clipFeatures(parentFeatures, getBufferedTileBox(tile));
    if (tile.z >= minZoom) yield { tile, layers: createSceneLayers(tileFeatures, tile), labels: findLabels(tile) };
    for (const childTile of listChildTiles(tile)) yield* visitTile(childTile, tileFeatures);
  }

  yield* visitTile(rootTile, blockFeatures);
}
