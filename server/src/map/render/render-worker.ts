// The entry point of the render workers.
import { setImmediate } from "node:timers/promises";

import { decodeChunks } from "../feature-chunks";
import { intersectsBox } from "../geometry";
import { getBufferedTileBox } from "../tile-grid";
import { registerFonts } from "./fonts";
import type { RenderTask } from "./render-pool";
import { renderTile } from "./render-tile";
import { listVisibleKinds } from "./style";
import { generateTileScenes } from "./tile-scenes";
import type { RenderedTile } from "./write-tile-pack";

registerFonts();

export async function renderBlock({ block, chunks }: RenderTask): Promise<RenderedTile[]> {
  const kinds = listVisibleKinds(block);
  const bufferedBox = getBufferedTileBox(block.rootTile);
  const features = decodeChunks(chunks, ({ kind, box }) => kinds.has(kind) && intersectsBox(bufferedBox, box));
  const tiles: RenderedTile[] = [];
  for (const scene of generateTileScenes(features, block)) {
    tiles.push({ tile: scene.tile, png: renderTile(scene) });
    // Canvas memory is freed only when the event loop runs.
    await setImmediate();
  }
  return tiles;
}
