import path from "node:path";
import { parseArgs } from "node:util";

import { z } from "zod";

import { type Bounds, boundsSchema, MAX_REGION_NAME_LENGTH, tilePackMetadataSchema } from "@/schemas/tile-pack";
import { deriveExtractName } from "@/server/src/map/import/extract-name";
import { MapBuildError } from "@/server/src/map/import/map-build-error";

import type { BuildRegionOptions } from "./build-region";

const USAGE = "usage: npm run map:build -- EXTRACT.osm.pbf [--bounds W,S,E,N] [--output DIRECTORY] [--name NAME]";
const DEFAULT_OUTPUT_DIRECTORY = "assets/map/region";

const optionsSchema = z.strictObject({
  bounds: z.string("--bounds needs a value").optional(),
  output: z.string("--output needs a value").default(DEFAULT_OUTPUT_DIRECTORY),
  name: z.string("--name needs a value").trim().optional(),
});

function parseBounds(text: string): Bounds {
  const [west, south, east, north, ...excess] = text.split(",").map((field) => (field.trim() ? Number(field) : NaN));
  const bounds = boundsSchema.safeParse({ west, south, east, north });
  if (!bounds.success || excess.length > 0) {
    throw new MapBuildError(`--bounds must be W,S,E,N in degrees with W < E and S < N, got "${text}"`);
  }
  return bounds.data;
}

export function parseBuildArguments(args: string[]): Omit<BuildRegionOptions, "reportProgress"> {
  // Strict mode would reject a value that starts with a dash, as a western longitude does.
  const { values, positionals } = parseArgs({
    args,
    strict: false,
    options: { bounds: { type: "string" }, output: { type: "string" }, name: { type: "string" } },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success)
    throw new MapBuildError([...options.error.issues.map(({ message }) => message), USAGE].join("\n"));
  const [extractPath] = positionals;
  if (!extractPath || positionals.length > 1) {
    throw new MapBuildError(`expected one extract path, got ${positionals.length}\n${USAGE}`);
  }

  const { bounds, output, name = deriveExtractName(extractPath) } = options.data;
  if (!tilePackMetadataSchema.shape.name.safeParse(name).success) {
    throw new MapBuildError(`--name must have 1 to ${MAX_REGION_NAME_LENGTH} characters, got "${name}"`);
  }
  return {
    extractPath,
    name,
    bounds: bounds === undefined ? undefined : parseBounds(bounds),
    packPath: path.join(output, "region.pmtiles"),
    addressPath: path.join(output, "addresses.jsonl"),
  };
}
