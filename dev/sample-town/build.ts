// `npm run map:town`: rebuilds the committed tile pack and address file of the fictional town.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { SAMPLE_TOWN_BOUNDS, SAMPLE_TOWN_CENTER } from "@/dev/sample-data/sample-town";
import { buildRegion } from "@/scripts/map/build-region";
import { runBuildCommand } from "@/scripts/map/run-build-command";

import { createExtractBuilder } from "./extract-builder";
import { generateTown } from "./generate-town";
import { TOWN_NAME } from "./town-plan";

const SEED = 8;
const EXTRACT_PATH = "dist/sample-town.osm.pbf";
const PACK_PATH = "dev/sample-town/town.pmtiles";
const ADDRESS_PATH = "dev/sample-town/addresses.jsonl";

runBuildCommand(async (reportProgress) => {
  const builder = createExtractBuilder();
  generateTown(builder, SAMPLE_TOWN_CENTER, SEED);
  await mkdir(path.dirname(EXTRACT_PATH), { recursive: true });
  await writeFile(EXTRACT_PATH, builder.encodeExtract(SAMPLE_TOWN_BOUNDS));

  const metadata = await buildRegion({
    name: TOWN_NAME,
    attribution: "Fictional sample town",
    extractPath: EXTRACT_PATH,
    packPath: PACK_PATH,
    addressPath: ADDRESS_PATH,
    reportProgress,
  });
  return { metadata, outputPaths: [PACK_PATH, ADDRESS_PATH] };
});
