import { existsSync } from "node:fs";
import path from "node:path";

/** The headless shell is first because it starts no browser interface for each test. */
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Returns `CHROMIUM_PATH`, or the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error("Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  return executablePath;
}
