import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { LRUCache } from "lru-cache";

import { FONT_FILES } from "../runtime-files";

export interface Font {
  face: keyof typeof FONT_FILES;
  size: number;
}

const MAX_CACHED_WIDTH_COUNT = 50_000;

const measuringContext = createCanvas(1, 1).getContext("2d");
const textWidthCache = new LRUCache<string, number>({ max: MAX_CACHED_WIDTH_COUNT });

/** The font registry belongs to the process, so worker threads see these fonts too. */
export function registerFonts(): void {
  for (const [face, moduleName] of Object.entries(FONT_FILES)) {
    GlobalFonts.registerFromPath(require.resolve(moduleName), `map-${face}`);
  }
}

export function formatCssFont({ face, size }: Font): string {
  return `${size}px "map-${face}"`;
}

export function measureTextWidth(text: string, font: Font): number {
  const cacheKey = `${formatCssFont(font)} ${text}`;
  let width = textWidthCache.get(cacheKey);
  if (width === undefined) {
    measuringContext.font = formatCssFont(font);
    width = measuringContext.measureText(text).width;
    textWidthCache.set(cacheKey, width);
  }
  return width;
}
