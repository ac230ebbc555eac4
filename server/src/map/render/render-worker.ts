// The entry point of the render workers.
import { setImmediate } from "node:timers/promises";

import { decodeChunks } from "../feature-chunks";
import { registerFonts } from "./fonts";
import type { RenderTask } from "./render-pool";
import { renderTile } from "./render-tile";
import { generateTileScenes } from "./tile-scenes";
import type { RenderedTile } from "./write-tile-pack";

registerFonts();

export async function renderBlock({ block, chunks }: RenderTask): Promise<RenderedTile[]> {
  const tiles: RenderedTile[] = [];
  for (const scene of generateTileScenes(decodeChunks(chunks), block)) {
    tiles.push({ tile: scene.tile, png: renderTile(scene) });
    // Canvas memory is freed only when the event loop runs.
    await setImmediate();
  }
  return tiles;
}
