import { availableParallelism } from "node:os";
import path from "node:path";

import { Piscina } from "piscina";

import { AREA_ZOOM } from "@/schemas/map-areas-api";
import { REGION_MAX_ZOOM, type TileCoordinates } from "@/schemas/tile-pack";

import { MINUTE_MS } from "../../durations";
import { type Box, intersectBoxes } from "../geometry";
import { getTileBox, listChildTiles } from "../tile-grid";
import type { TileBlock } from "./tile-scenes";
import type { RenderedTile } from "./write-tile-pack";

/** A square has four large blocks. */
export const DEFAULT_WORKER_COUNT = Math.min(availableParallelism(), 4);
/** On Linux, the workers yield the processor to the thread that answers requests, and to PostgreSQL. */
const WORKER_NICE_INCREMENT = 10;
/** From this zoom, each quarter of a square is a block of its own, so that the work can be divided. */
const QUARTER_MIN_ZOOM = 15;

export interface RenderTask {
  block: TileBlock;
  /** Those of the block's cell. */
  chunks: Uint8Array[];
}

export interface RenderPool {
  renderBlock: (task: RenderTask) => Promise<RenderedTile[]>;
  close: () => Promise<void>;
}

/** Returns the blocks that draw the part of `tile` within `box`. For a square, they also draw all higher zooms. */
export function listTileBlocks(tile: TileCoordinates, box: Box = getTileBox(tile)): TileBlock[] {
  function listBlock(rootTile: TileCoordinates, minZoom: number, maxZoom: number): TileBlock[] {
    const blockBox = intersectBoxes(box, getTileBox(rootTile));
    return blockBox ? [{ rootTile, box: blockBox, minZoom, maxZoom }] : [];
  }

  if (tile.z < AREA_ZOOM) return listBlock(tile, tile.z, tile.z);
  return [
    ...listChildTiles(tile).flatMap((quarter) => listBlock(quarter, QUARTER_MIN_ZOOM, REGION_MAX_ZOOM)),
    ...listBlock(tile, AREA_ZOOM, QUARTER_MIN_ZOOM - 1),
  ];
}

/** The workers start with the first task, and exit when they are idle. */
export function createRenderPool(workerCount = DEFAULT_WORKER_COUNT): RenderPool {
  // The worker is a sibling of this file, both as source and in the built server.
  const extension = path.extname(__filename);
  const pool = new Piscina<RenderTask, RenderedTile[]>({
    filename: path.join(__dirname, `render-worker${extension}`),
    name: "renderBlock",
    execArgv: extension === ".ts" ? ["--require", "tsx/cjs"] : [],
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: MINUTE_MS,
    niceIncrement: WORKER_NICE_INCREMENT,
    // Waiting on atomics would stop the event loop, which frees canvas memory.
    atomics: "disabled",
  });
  return { renderBlock: (task) => pool.run(task), close: () => pool.destroy() };
}
