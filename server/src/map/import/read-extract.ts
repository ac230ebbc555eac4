import { statSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

import { type Bounds, boundsSchema } from "@/schemas/tile-pack";

import { MapBuildError } from "./map-build-error";
import { EXPORT_CONFIG } from "./osm-tags";
import { runOsmium, streamOsmium } from "./osmium";
import { parseCroppedWay, parseExportedShape, parseOplRelation } from "./osmium-formats";
import type { ReportProgress } from "./progress";
import type { Shape } from "./shape";

const OPL_OUTPUT = ["--output-format", "opl,add_metadata=false"];
const READ_STAGE = "Reading the extract";

const fileInfoSchema = z.object({
  header: z.object({ boxes: z.array(z.array(z.number())) }),
  data: z.object({ objects_ordered: z.boolean() }),
});

export interface Extract {
  headerBounds: Bounds | undefined;
  /** Yields every tagged element once, in batches. */
  readShapes: () => AsyncGenerator<Shape[]>;
}

async function sortExtract(extractPath: string, temporaryDirectory: string): Promise<string> {
  const sortedPath = path.join(temporaryDirectory, "sorted.osm.pbf");
  await runOsmium(["sort", "--strategy", "multipass", "--output", sortedPath, extractPath]);
  return sortedPath;
}

/** `osmium export` omits `associatedStreet` relations, which name the street of their members. */
async function readStreetNames(extractPath: string): Promise<Map<number | undefined, string>> {
  const namesByElementId = new Map<number | undefined, string>();
  const args = ["tags-filter", "--omit-referenced", ...OPL_OUTPUT, extractPath, "r/type=associatedStreet"];
  for await (const lines of streamOsmium(args)) {
    for (const { tags, memberIds } of lines.map(parseOplRelation)) {
      if (tags.name) for (const memberId of memberIds) namesByElementId.set(memberId, tags.name);
    }
  }
  return namesByElementId;
}

async function* readShapes(
  extractPath: string,
  temporaryDirectory: string,
  reportProgress: ReportProgress,
): AsyncGenerator<Shape[]> {
  const streetNames = await readStreetNames(extractPath);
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
    for (const { tags, elementId } of shapes) tags["addr:street"] ??= streetNames.get(elementId);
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
}

/** Checks the whole file. An unsorted one is sorted into `temporaryDirectory`, which also holds the node index. */
export async function openExtract(
  extractPath: string,
  temporaryDirectory: string,
  reportProgress: ReportProgress,
): Promise<Extract> {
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
    readShapes: () => readShapes(sortedPath, temporaryDirectory, reportProgress),
  };
}
