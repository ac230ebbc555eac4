import { statSync } from "node:fs";

import type { TilePackMetadata } from "@/schemas/tile-pack";
import { formatBounds } from "@/server/src/map/import/convert-extract";
import { MapBuildError } from "@/server/src/map/import/map-build-error";
import { createProgressReporter, type ReportProgress } from "@/server/src/map/import/progress";

interface BuildOutput {
  metadata: TilePackMetadata;
  outputPaths: string[];
}

function printSummary({ metadata: { name, bounds, tileCount, minZoom, maxZoom }, outputPaths }: BuildOutput): void {
  console.log(`${name} (${formatBounds(bounds)}): ${tileCount} tiles at zoom ${minZoom} to ${maxZoom}`);
  for (const outputPath of outputPaths)
    console.log(`Wrote ${outputPath} (${(statSync(outputPath).size / 1e6).toFixed(1)} MB)`);
}

/** Runs `build`, and prints its progress and then its summary or its error. */
export function runBuildCommand(build: (reportProgress: ReportProgress) => Promise<BuildOutput>): void {
  build(createProgressReporter()).then(printSummary, (error: unknown) => {
    const isInputError = error instanceof MapBuildError || (error instanceof Error && "syscall" in error);
    console.error(isInputError ? `error: ${error.message}` : error);
    process.exitCode = 1;
  });
}
