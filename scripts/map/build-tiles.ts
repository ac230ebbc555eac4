import { availableParallelism } from "node:os";
import { Readable } from "node:stream";

import { Piscina } from "piscina";

import type { TilePackMetadata } from "@/schemas/tile-pack";

import type { Feature } from "./features";
import { registerFonts } from "./fonts";
import { projectBounds } from "./geometry";
import type { ReportProgress } from "./progress";
import { countTiles } from "./tile-grid";
import { generateTileScenes, type TileScene } from "./tile-scenes";
import { type PackDescription, type RenderedTile, writeTilePack } from "./write-tile-pack";

/** Each worker needs about 40 MB, and the main thread cannot prepare scenes for many more. */
const MAX_WORKER_COUNT = 8;
export const DEFAULT_WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);
/** Keeps every worker busy while one slow tile delays the ordered output. */
const PENDING_TILES_PER_WORKER = 8;

export interface BuildTilesOptions {
  features: Feature[];
  description: PackDescription;
  packPath: string;
  workerCount?: number;
  reportProgress: ReportProgress;
}

/** Renders `features` into a tile pack. The output does not depend on `workerCount`. */
export async function buildTiles(options: BuildTilesOptions): Promise<TilePackMetadata> {
  const { features, description, packPath, workerCount = DEFAULT_WORKER_COUNT, reportProgress } = options;
  const tileCount = countTiles(projectBounds(description.bounds), description.minZoom, description.maxZoom);
  registerFonts();
  const pool = new Piscina<TileScene, Uint8Array>({
    filename: require.resolve("./render-tile"),
    name: "renderTile",
    execArgv: ["--require", require.resolve("tsx/cjs")],
    minThreads: workerCount,
    maxThreads: workerCount,
    // Canvas memory is freed only when a worker's event loop runs, which waiting on atomics prevents.
    atomics: "disabled",
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });

  let renderedCount = 0;
  async function renderScene(scene: TileScene): Promise<RenderedTile> {
    const png = await pool.run(scene);
    reportProgress(`Rendering ${tileCount} tiles`, ++renderedCount, tileCount);
    return { tile: scene.tile, png };
  }

  try {
    const scenes = Readable.from(generateTileScenes(features, description));
    const tiles = scenes.map(renderScene, { concurrency: workerCount * PENDING_TILES_PER_WORKER });
    return await writeTilePack(packPath, description, tiles);
  } finally {
    await pool.destroy();
  }
}
