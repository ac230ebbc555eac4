import type { TaskOptions } from "@/types/task";
import { reportProgress, yieldToEventLoop } from "@/utils/common/task-progress";

const ITEMS_PER_SLICE = 500;
/** The slice size for items that hold many records each, such as months. */
export const GROUPS_PER_SLICE = 12;

/** Calls `processItem` for each of `items`, and between slices reports progress and lets the screen render. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  options: TaskOptions,
  processItem: (item: Item) => void,
  sliceSize = ITEMS_PER_SLICE,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += sliceSize) {
    if (startIndex > 0) await yieldToEventLoop();
    reportProgress(options, startIndex / items.length);
    for (const item of items.slice(startIndex, startIndex + sliceSize)) processItem(item);
  }
}

/** Returns the options of a step that covers `[start, end]` of the progress of `options`. */
export function scaleProgress({ signal, onProgress }: TaskOptions, start: number, end: number): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
