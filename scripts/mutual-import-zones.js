const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

/** Returns the names of the directories of `layer` that the files under `featureDirectory` import. */
function listImportedFeatures(featureDirectory, layer) {
  const importPattern = new RegExp(`from "(?:@/${layer}|\\.\\.)/([^/"]+)/`, "g");
  return readdirSync(featureDirectory, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .flatMap((fileName) => [...readFileSync(path.join(featureDirectory, fileName), "utf8").matchAll(importPattern)])
    .map(([, feature]) => feature);
}

/** Returns `import/no-restricted-paths` zones that reject the imports of any two directories of `layer` that import each other. */
function listMutualImportZones(rootDirectory, layer) {
  const layerDirectory = path.join(rootDirectory, layer);
  const importsByFeature = new Map(
    readdirSync(layerDirectory, { withFileTypes: true })
      .filter((entry) => entry.isDirectory())
      .map(({ name }) => [name, new Set(listImportedFeatures(path.join(layerDirectory, name), layer))]),
  );
  return [...importsByFeature].flatMap(([feature, importedFeatures]) =>
    [...importedFeatures]
      .filter((imported) => imported !== feature && importsByFeature.get(imported)?.has(feature))
      .map((imported) => ({
        target: `./${layer}/${feature}`,
        from: `./${layer}/${imported}`,
        message:
          `${layer}/${feature} and ${layer}/${imported} import each other. ` +
          "Move the shared module to a directory that imports neither, or compose them in the screen.",
      })),
  );
}

module.exports = { listMutualImportZones };
