// Bundles the server and the address importer with their dependencies, so that they need only Node.js to run.
import { buildSync } from "esbuild";

const [outputDirectory = "dist/server"] = process.argv.slice(2);

buildSync({
  entryPoints: ["server/src/main.ts", "server/src/import-places.ts"],
  outdir: outputDirectory,
  outExtension: { ".js": ".cjs" },
  bundle: true,
  platform: "node",
  target: "node20",
  sourcemap: true,
  logLevel: "info",
});
