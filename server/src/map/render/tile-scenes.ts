// Divides features into one scene per tile.
import type { TileCoordinates } from "@/schemas/tile-pack";

import { clipFeatures } from "../clip-features";
import type { Feature } from "../features";
import { type Box, containsBox, getPixelsPerUnit, scaleBox } from "../geometry";
import { createSpatialIndex, type SpatialIndex } from "../spatial-index";
import { getBufferedTileBox, getCoveredBox, getTileBox, listChildTiles } from "../tile-grid";
import { type Label, layOutLabels } from "./label-layout";

export interface TileScene {
  tile: TileCoordinates;
  features: Feature[];
  labels: Label[];
}

/** The tiles from `minZoom` to `maxZoom` that cover `box`, which is within `rootTile`. */
export interface TileBlock {
  rootTile: TileCoordinates;
  box: Box;
  minZoom: number;
  maxZoom: number;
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
    if (tile.z >= minZoom) yield { tile, features: tileFeatures, labels: findLabels(tile) };
    for (const childTile of listChildTiles(tile)) yield* visitTile(childTile, tileFeatures);
  }

  yield* visitTile(rootTile, blockFeatures);
}
