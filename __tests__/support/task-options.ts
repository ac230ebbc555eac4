/** Returns task options that abort at the first progress report. */
export function createAbortingOptions() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}
