import { findChromium } from "./find-chromium";

try {
  findChromium();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
