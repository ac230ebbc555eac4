// Bundles the server and the importers with their dependencies, so that they need only Node.js to run.
import { cpSync, existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { buildSync } from "esbuild";

import { COUNTRIES_FILES, FONT_FILES, LAKES_AND_STATES_FILE } from "@/server/src/map/runtime-files";

/** These load native code or worker scripts from their own directories, so they are copied instead of bundled. */
const EXTERNAL_PACKAGES = ["@napi-rs/canvas", "piscina"];

const [outputDirectory = "dist/server"] = process.argv.slice(2);

function copyModule(moduleName: string): void {
  const modulePath = path.join("node_modules", moduleName);
  cpSync(modulePath, path.join(outputDirectory, modulePath), { recursive: true });
}

/** Also copies the optional dependencies that are installed, which are the binaries for this platform. */
function copyPackage(packageName: string): void {
  const manifestPath = path.join("node_modules", packageName, "package.json");
  if (!existsSync(manifestPath)) return;
  copyModule(packageName);
  const manifest = JSON.parse(readFileSync(manifestPath, "utf8")) as Partial<Record<string, object>>;
  Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies }).forEach(copyPackage);
}

buildSync({
  entryPoints: ["main", "import-places", "import-map", "map/render/render-worker"].map(
    (name) => `server/src/${name}.ts`,
  ),
  entryNames: "[name]",
  outdir: outputDirectory,
  outExtension: { ".js": ".cjs" },
  bundle: true,
  external: EXTERNAL_PACKAGES,
  platform: "node",
  target: "node20",
  sourcemap: true,
  logLevel: "info",
});
EXTERNAL_PACKAGES.forEach(copyPackage);
[...Object.values(FONT_FILES), ...Object.values(COUNTRIES_FILES), LAKES_AND_STATES_FILE].forEach(copyModule);
