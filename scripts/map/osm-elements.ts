import { createReadStream, statSync } from "node:fs";
import { text } from "node:stream/consumers";
import { finished } from "node:stream/promises";

import { OSMTransform } from "osm-pbf-parser-node";

import { MapBuildError } from "./map-build-error";
import { TAG_KEYS, type Tags } from "./osm-tags";
import type { ReportProgress } from "./progress";

export interface OsmHeader {
  type?: undefined;
  /** In nanodegrees. */
  bbox: { left: number; bottom: number; right: number; top: number } | null;
}

export interface OsmMember {
  type: "node" | "way" | "relation";
  ref: number;
}

type OsmElement =
  | OsmHeader
  | { type: "node"; id: number; lat: number; lon: number; tags?: Tags }
  | { type: "way"; id: number; refs: number[]; tags?: Tags }
  | { type: "relation"; id: number; members: OsmMember[]; tags?: Tags };

/** The type of the first block, which is within the first `SIGNATURE_SEARCH_BYTES` of the file. */
const SIGNATURE = "OSMHeader";
const SIGNATURE_SEARCH_BYTES = 32;

/** Yields the elements of an `.osm.pbf` file, one block at a time. */
export async function* readElementBlocks(
  extractPath: string,
  reportProgress: ReportProgress,
): AsyncGenerator<OsmElement[]> {
  const stats = statSync(extractPath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new MapBuildError(`${extractPath} does not exist or is not a file`);
  if (!(await text(createReadStream(extractPath, { end: SIGNATURE_SEARCH_BYTES }))).includes(SIGNATURE)) {
    throw new MapBuildError(`${extractPath} is not an OpenStreetMap PBF file: it has no ${SIGNATURE} block`);
  }

  // The parser throws synchronously on corrupt data. In a pipe, that would be an uncaught exception.
  const parser = new OSMTransform({ withTags: { node: TAG_KEYS, way: TAG_KEYS, relation: TAG_KEYS } });
  let byteCount = 0;
  try {
    for await (const chunk of createReadStream(extractPath) as AsyncIterable<Buffer>) {
      parser.write(chunk);
      while (parser.readableLength > 0) yield parser.read() as OsmElement[];
      byteCount += chunk.length;
      reportProgress("Reading the extract", byteCount, stats.size);
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new MapBuildError(`${extractPath} is truncated or corrupt after byte ${byteCount} (${String(cause)})`, {
      cause,
    });
  }
}
