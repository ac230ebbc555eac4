import { spawn } from "node:child_process";

import { MapBuildError } from "./map-build-error";

const MAX_ERROR_TEXT_LENGTH = 2000;
/** The progress bar and the reports of `--show-errors`, which share stderr with the cause of a failure. */
const STATUS_TEXT_PATTERN = /\[[=> ]*\] +\d+% *|Geometry error: .*/g;

/** Runs osmium-tool and yields its output in batches of lines. It waits while the consumer is busy. */
export async function* streamOsmium(args: string[], onStderr?: (text: string) => void): AsyncGenerator<string[]> {
  const child = spawn("osmium", args, { stdio: ["ignore", "pipe", "pipe"] });
  const exit = new Promise<Error | number | null>((resolve) => child.on("error", resolve).on("close", resolve));
  let errorText = "";
  child.stderr.setEncoding("utf8").on("data", (text: string) => {
    onStderr?.(text);
    errorText = (errorText + text).replace(STATUS_TEXT_PATTERN, "").trimStart().slice(-MAX_ERROR_TEXT_LENGTH);
  });

  try {
    let partialLine = "";
    for await (const text of child.stdout.setEncoding("utf8") as AsyncIterable<string>) {
      const lines = text.split("\n");
      lines[0] = partialLine + lines[0];
      partialLine = lines.pop() ?? "";
      yield lines.filter(Boolean);
    }
    const result = await exit;
    if (result instanceof Error) {
      throw new MapBuildError(`cannot run osmium (${result.message}); install osmium-tool`, { cause: result });
    }
    if (result !== 0) {
      throw new MapBuildError(`osmium ${args[0]} failed: ${errorText.trim() || (child.signalCode ?? result)}`);
    }
    if (partialLine) yield [partialLine];
  } finally {
    child.kill();
  }
}

/** Runs osmium-tool and returns its whole output. */
export async function runOsmium(args: string[]): Promise<string> {
  const lines: string[] = [];
  for await (const batch of streamOsmium(args)) lines.push(...batch);
  return lines.join("\n");
}
