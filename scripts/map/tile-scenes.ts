// Divides features into one self-contained scene per tile, so that the render workers hold no map data.
import { clipPolygon } from "lineclip";

import { TILE_SIZE_PIXELS, type TileCoordinates, type TilePackMetadata } from "@/schemas/tile-pack";
import { groupBy } from "@/utils/common/group-by";

import type { Feature } from "./features";
import {
  type Box,
  containsBox,
  getPixelsPerUnit,
  intersectsBox,
  padBox,
  type Path,
  type Point,
  projectBounds,
  scaleBox,
} from "./geometry";
import { type Label, layOutLabels } from "./label-layout";
import { createSpatialIndex, type SpatialIndex } from "./spatial-index";
import { getLineWidth, isVisibleAtZoom, type LayerStyle, REGION_LAYERS, WORLD_LAYERS } from "./style";
import { getCoveredBox, getTileBox, listChildTiles } from "./tile-grid";

/** Exceeds half of the widest line, and the overhang of a label's glyphs and halo. */
const TILE_BUFFER_PIXELS = 32;
const FILLED_KINDS = new Set(
  [...WORLD_LAYERS, ...REGION_LAYERS].filter(({ widths }) => !widths).map(({ kind }) => kind),
);

export interface SceneLayer extends Pick<LayerStyle, "color" | "dash"> {
  /** Undefined for a filled layer. */
  lineWidth?: number;
  /** SVG path data in tile pixels, one item per feature. */
  svgPaths: string[];
}

export interface TileScene {
  tile: TileCoordinates;
  worldLayers: SceneLayer[];
  regionLayers: SceneLayer[];
  /** The whole pixels of the tile that are inside the region. */
  regionClip: Box;
  labels: Label[];
}

type TileCoverage = Pick<TilePackMetadata, "bounds" | "minZoom" | "maxZoom">;

/** Drops the features outside `box`, and crops the areas that extend past it. */
export function clipFeatures(features: Feature[], box: Box): Feature[] {
  return features
    .filter((feature) => intersectsBox(box, feature.box))
    .map((feature) => {
      if (!FILLED_KINDS.has(feature.kind) || containsBox(box, feature.box)) return feature;
      return {
        ...feature,
        paths: feature.paths.map((ring) => clipPolygon(ring, box)).filter((ring) => ring.length > 0),
      };
    })
    .filter(({ paths }) => paths.length > 0);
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

/** Rounds inwards, because an anti-aliased edge would leave a line of land across the sea. */
function calculateRegionClip([minX, minY, maxX, maxY]: Box, tile: TileCoordinates): Box {
  const northWest = convertToTilePixels([minX, minY], tile).map(Math.ceil);
  const southEast = convertToTilePixels([maxX, maxY], tile).map(Math.floor);
  return [...northWest, ...southEast].map((value) => Math.max(0, Math.min(TILE_SIZE_PIXELS, value))) as Box;
}

function createSceneLayers(styles: LayerStyle[], features: Feature[], tile: TileCoordinates): SceneLayer[] {
  const featuresByKind = groupBy(features, ({ kind }) => kind);
  return styles.flatMap((style) => {
    const layerFeatures = featuresByKind.get(style.kind);
    if (!layerFeatures || !isVisibleAtZoom(style, tile.z)) return [];
    const svgPaths = layerFeatures.map(({ paths }) => formatSvgPath(paths, tile));
    return { color: style.color, dash: style.dash, lineWidth: getLineWidth(style, tile.z), svgPaths };
  });
}

/** Yields the scenes depth first. Each tile clips the features of its parent, which are already few and small. */
export function* generateTileScenes(
  features: Feature[],
  { bounds, minZoom, maxZoom }: TileCoverage,
): Generator<TileScene> {
  const regionBox = projectBounds(bounds);
  const labelIndexesByZoom: SpatialIndex<Label>[] = [];

  function findLabels(zoom: number, box: Box): Label[] {
    labelIndexesByZoom[zoom] ??= createSpatialIndex(layOutLabels(features, regionBox, zoom), (label) => label.box);
    return labelIndexesByZoom[zoom].findIntersecting(scaleBox(box, getPixelsPerUnit(zoom)));
  }

  function* visitTile(tile: TileCoordinates, parentFeatures: Feature[]): Generator<TileScene> {
    if (tile.z > maxZoom || !containsBox(getCoveredBox(regionBox, tile.z), getTileBox(tile))) return;
    const bufferedBox = padBox(getTileBox(tile), TILE_BUFFER_PIXELS / getPixelsPerUnit(tile.z));
    const tileFeatures = clipFeatures(parentFeatures, bufferedBox);
    if (tile.z >= minZoom) {
      yield {
        tile,
        worldLayers: createSceneLayers(WORLD_LAYERS, tileFeatures, tile),
        regionLayers: createSceneLayers(REGION_LAYERS, tileFeatures, tile),
        regionClip: calculateRegionClip(regionBox, tile),
        labels: findLabels(tile.z, bufferedBox),
      };
    }
    for (const childTile of listChildTiles(tile)) yield* visitTile(childTile, tileFeatures);
  }

  yield* visitTile({ z: 0, x: 0, y: 0 }, features);
}
