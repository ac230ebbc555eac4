// `npm run map:world`: rebuilds the committed world pack from Natural Earth data.
import { WORLD_MAX_ZOOM } from "@/schemas/tile-pack";

import { buildTiles } from "./build-tiles";
import { MAX_LATITUDE } from "./geometry";
import { runBuildCommand } from "./run-build-command";
import { loadWorldFeatures, loadWorldNames } from "./world-features";

const PACK_PATH = "assets/map/world.pmtiles";

runBuildCommand(async (reportProgress) => {
  const metadata = await buildTiles({
    features: [...loadWorldFeatures("coarse"), ...loadWorldNames()],
    description: {
      regionId: "world",
      name: "World",
      attribution: "Natural Earth",
      bounds: { west: -180, south: -MAX_LATITUDE, east: 180, north: MAX_LATITUDE },
      minZoom: 0,
      maxZoom: WORLD_MAX_ZOOM,
    },
    packPath: PACK_PATH,
    reportProgress,
  });
  return { metadata, outputPaths: [PACK_PATH] };
});
