import { statSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

import { type Bounds, boundsSchema } from "@/schemas/tile-pack";

import { MapBuildError } from "./map-build-error";
import { EXPORT_CONFIG, getAreaKind } from "./osm-tags";
import { runOsmium, streamOsmium } from "./osmium";
import { parseCroppedWay, parseExportedShape, parseOplRelation } from "./osmium-formats";
import type { Reporters } from "./progress";
import type { Shape } from "./shape";

const OPL_OUTPUT = ["--output-format", "opl,add_metadata=false"];
const READ_STAGE = "Reading the extract";
const MAX_LISTED_AREA_COUNT = 10;

const fileInfoSchema = z.object({
  header: z.object({ boxes: z.array(z.array(z.number())) }),
  data: z.object({ objects_ordered: z.boolean() }),
});

export interface Extract {
  headerBounds: Bounds | undefined;
  /** Yields every tagged element once, in batches. */
  readShapes: () => AsyncGenerator<Shape[]>;
}

/** By element id. */
interface Relations {
  /** Of the members of `associatedStreet` relations, which `osmium export` omits. */
  streetNames: Map<number | undefined, string>;
  /** Of the multipolygons that the map draws. `osmium export` silently omits one with a missing member. */
  areaNames: Map<number | undefined, string>;
}

async function sortExtract(extractPath: string, temporaryDirectory: string): Promise<string> {
  const sortedPath = path.join(temporaryDirectory, "sorted.osm.pbf");
  await runOsmium(["sort", "--strategy", "multipass", "--output", sortedPath, extractPath]);
  return sortedPath;
}

async function readRelations(extractPath: string): Promise<Relations> {
  const relations: Relations = { streetNames: new Map(), areaNames: new Map() };
  const filter = "r/type=associatedStreet,multipolygon";
  for await (const lines of streamOsmium(["tags-filter", "--omit-referenced", ...OPL_OUTPUT, extractPath, filter])) {
    for (const { elementId, tags, memberIds } of lines.map(parseOplRelation)) {
      if (!tags.name) continue;
      if (tags.type === "associatedStreet")
        for (const memberId of memberIds) relations.streetNames.set(memberId, tags.name);
      else if (getAreaKind(tags)) relations.areaNames.set(elementId, tags.name);
    }
  }
  return relations;
}

function describeOmittedAreas(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_AREA_COUNT).join(", ");
  return (
    `incomplete or invalid multipolygons are not drawn (${names.length} with a name): ${listedNames}. ` +
    "An extract that is cut with `osmium extract --strategy smart` keeps multipolygons complete."
  );
}

async function* readShapes(
  extractPath: string,
  temporaryDirectory: string,
  { reportProgress, reportWarning }: Reporters,
): AsyncGenerator<Shape[]> {
  const { streetNames, areaNames: omittedAreaNames } = await readRelations(extractPath);
  const configPath = path.join(temporaryDirectory, "export.json");
  await writeFile(configPath, JSON.stringify(EXPORT_CONFIG));
  const getIndexArgs = (fileName: string): string[] => [
    "--index-type",
    `sparse_file_array,${path.join(temporaryDirectory, fileName)}`,
  ];

  let hasCroppedWays = false;
  function handleStderr(text: string): void {
    hasCroppedWays ||= text.includes("invalid location");
    // osmium reads ahead, so its 100% is not the end.
    const percent = text.match(/\d+(?=%)/g)?.at(-1);
    if (percent) reportProgress(READ_STAGE, Math.min(Number(percent), 99), 100);
  }

  const exportArgs = [
    ...["export", "--config", configPath, "--show-errors", "--progress", ...getIndexArgs("nodes")],
    ...["--output-format", "geojsonseq", "--format-option", "print_record_separator=false", extractPath],
  ];
  for await (const lines of streamOsmium(exportArgs, handleStderr)) {
    const shapes = lines.map(parseExportedShape);
    for (const { tags, elementId } of shapes) {
      tags["addr:street"] ??= streetNames.get(elementId);
      omittedAreaNames.delete(elementId);
    }
    yield shapes;
  }

  // `osmium export` also omits a way with a missing node, which an extract that was cut at a box has along its edges.
  if (hasCroppedWays) {
    const args = ["add-locations-to-ways", "--ignore-missing-nodes", ...getIndexArgs("way-nodes"), ...OPL_OUTPUT];
    for await (const lines of streamOsmium([...args, extractPath])) {
      yield lines.flatMap((line) => parseCroppedWay(line) ?? []);
    }
  }
  reportProgress(READ_STAGE, 100, 100);
  if (omittedAreaNames.size > 0) reportWarning?.(describeOmittedAreas([...omittedAreaNames.values()]));
}

/** Checks the whole file. An unsorted one is sorted into `temporaryDirectory`, which also holds the node index. */
export async function openExtract(
  extractPath: string,
  temporaryDirectory: string,
  reporters: Reporters,
): Promise<Extract> {
  const { reportProgress } = reporters;
  if (!statSync(extractPath, { throwIfNoEntry: false })?.isFile()) {
    throw new MapBuildError(`${extractPath} does not exist or is not a file`);
  }
  // osmium would take a relative path for an option or a URL, if it looked like one.
  const absolutePath = path.resolve(extractPath);
  reportProgress("Checking the extract", 0, 1);
  const fileInfo = await runOsmium(["fileinfo", "--extended", "--no-crc", "--json", absolutePath]);
  const { header, data } = fileInfoSchema.parse(JSON.parse(fileInfo));
  const sortedPath = data.objects_ordered ? absolutePath : await sortExtract(absolutePath, temporaryDirectory);
  reportProgress("Checking the extract", 1, 1);

  const [west, south, east, north] = header.boxes[0] ?? [];
  return {
    headerBounds: boundsSchema.safeParse({ west, south, east, north }).data,
    readShapes: () => readShapes(sortedPath, temporaryDirectory, reporters),
  };
}
