import { Readable } from "node:stream";

import type { TilePackMetadata } from "@/schemas/tile-pack";
import { projectBounds } from "@/server/src/map/geometry";
import type { ReportProgress } from "@/server/src/map/import/progress";
import { createRenderPool, DEFAULT_WORKER_COUNT, type RenderTask } from "@/server/src/map/render/render-pool";
import { type PackDescription, type RenderedTile, writeTilePack } from "@/server/src/map/render/write-tile-pack";
import { countTiles } from "@/server/src/map/tile-grid";

/** Keeps every worker busy while one slow block delays the ordered output. */
const PENDING_TASKS_PER_WORKER = 4;

export interface BuildTilesOptions {
  tasks: RenderTask[];
  description: PackDescription;
  packPath: string;
  workerCount?: number;
  reportProgress: ReportProgress;
}

/** Renders `tasks` into a tile pack. The output does not depend on `workerCount`. */
export async function buildTiles(options: BuildTilesOptions): Promise<TilePackMetadata> {
  const { tasks, description, packPath, workerCount = DEFAULT_WORKER_COUNT, reportProgress } = options;
  const tileCount = countTiles(projectBounds(description.bounds), description.minZoom, description.maxZoom);
  const pool = createRenderPool(workerCount);

  let renderedCount = 0;
  async function runTask(task: RenderTask): Promise<RenderedTile[]> {
    const tiles = await pool.renderBlock(task);
    renderedCount += tiles.length;
    reportProgress(`Rendering ${tileCount} tiles`, renderedCount, tileCount);
    return tiles;
  }

  try {
    const tiles = Readable.from(tasks).flatMap(runTask, { concurrency: workerCount * PENDING_TASKS_PER_WORKER });
    return await writeTilePack(packPath, description, tiles);
  } finally {
    await pool.close();
  }
}
