import { readFile } from "node:fs/promises";

import { once } from "es-toolkit/function/once";

import { AREA_ZOOM, type MapArea } from "@/schemas/map-areas-api";
import { describeAreaPack, type AreaRenderer } from "@/server/src/map/area-packs";
import { encodeTilePack, type RenderedTile } from "@/server/src/map/render/write-tile-pack";
import { listAreaTiles } from "@/utils/map-regions/area-tiles";
import { openTilePack, type TilePack } from "@/utils/map-regions/tile-pack";

const SAMPLE_PACK_FILE = "dev/sample-town/town.pmtiles";

const openSamplePack = once(async (): Promise<TilePack> => {
  const bytes = await readFile(SAMPLE_PACK_FILE);
  const result = await openTilePack(async (offset, length) => bytes.subarray(offset, offset + length));
  if (!result.ok) throw new Error(`${SAMPLE_PACK_FILE} cannot be opened: ${result.reason}`);
  return result.pack;
});

async function isInSampleTown(area: MapArea): Promise<boolean> {
  return (await (await openSamplePack()).readTile({ ...area, z: AREA_ZOOM }, "light")) !== undefined;
}

async function* readAreaTiles(pack: TilePack, area: MapArea): AsyncGenerator<RenderedTile> {
  for (const tile of listAreaTiles(area)) {
    const png = await pack.readTile(tile, "light");
    if (png) yield { tile, png };
  }
}

/** Copies the sample town's squares from its committed pack. Any other square is left to `importedAreas`. */
export function createSampleAreaRenderer(importedAreas?: AreaRenderer): AreaRenderer {
  return {
    getVersion: async () => `${(await openSamplePack()).metadata.contentHash}-${await importedAreas?.getVersion()}`,
    hasData: async (area) => (await isInSampleTown(area)) || ((await importedAreas?.hasData(area)) ?? false),
    async renderPack(area, version) {
      if (importedAreas && !(await isInSampleTown(area))) return importedAreas.renderPack(area, version);
      const pack = await openSamplePack();
      const { name, attribution } = pack.metadata;
      return encodeTilePack(describeAreaPack(area, name, attribution), readAreaTiles(pack, area));
    },
  };
}
