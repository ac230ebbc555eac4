// `npm run map:build`: turns an OpenStreetMap extract into a region's tile pack and address file.
// The command sets --heap-growing-percent, because by default V8 lets garbage grow to several times the live data.
import { printWarning } from "@/server/src/map/import/progress";

import { parseBuildArguments } from "./build-arguments";
import { buildRegion } from "./build-region";
import { runBuildCommand } from "./run-build-command";

runBuildCommand(async (reportProgress) => {
  const options = parseBuildArguments(process.argv.slice(2));
  const metadata = await buildRegion({ ...options, reportProgress, reportWarning: printWarning });
  return { metadata, outputPaths: [options.packPath, options.addressPath] };
});
