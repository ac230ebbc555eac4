// `npm run map:world`: rebuilds the committed world pack from Natural Earth data.
import { WORLD_MAX_ZOOM } from "@/schemas/tile-pack";
import { encodeChunk } from "@/server/src/map/feature-chunks";
import { unprojectBox } from "@/server/src/map/geometry";
import { loadWorldFeatures, loadWorldNames } from "@/server/src/map/import/world-features";
import { getTileBox } from "@/server/src/map/tile-grid";

import { buildTiles } from "./build-tiles";
import { runBuildCommand } from "./run-build-command";

const PACK_PATH = "assets/map/world.pmtiles";

runBuildCommand(async (reportProgress) => {
  const rootTile = { z: 0, x: 0, y: 0 };
  const block = { rootTile, box: getTileBox(rootTile), minZoom: 0, maxZoom: WORLD_MAX_ZOOM };
  const metadata = await buildTiles({
    tasks: [{ block, chunks: [encodeChunk([...loadWorldFeatures("coarse"), ...loadWorldNames()], WORLD_MAX_ZOOM)] }],
    description: {
      regionId: "world",
      name: "World",
      attribution: "Natural Earth",
      bounds: unprojectBox(block.box),
      minZoom: 0,
      maxZoom: WORLD_MAX_ZOOM,
    },
    packPath: PACK_PATH,
    reportProgress,
  });
  return { metadata, outputPaths: [PACK_PATH] };
});
