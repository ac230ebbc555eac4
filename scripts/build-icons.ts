import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createCanvas, Path2D } from "@napi-rs/canvas";

import { LOGO_PATHS, LOGO_SIZE } from "@/constants/logo";
import { THEMES } from "@/constants/theme";

const OUTPUT_DIRECTORY = "assets/images";
const { accent, onAccent } = THEMES.light.colors;

interface IconSpecification {
  fileName: string;
  pixelSize: number;
  /** The size of the logo's view box relative to the image. */
  logoScale: number;
  color: string;
  backgroundColor?: string;
}

const ICONS: IconSpecification[] = [
  { fileName: "icon.png", pixelSize: 1024, logoScale: 0.76, color: onAccent, backgroundColor: accent },
  { fileName: "adaptive-icon.png", pixelSize: 1024, logoScale: 0.52, color: onAccent },
  { fileName: "notification-icon.png", pixelSize: 96, logoScale: 1, color: onAccent },
  { fileName: "splash-light.png", pixelSize: 1024, logoScale: 0.8, color: accent },
  { fileName: "splash-dark.png", pixelSize: 1024, logoScale: 0.8, color: THEMES.dark.colors.accent },
];

function renderIcon({ pixelSize, logoScale, color, backgroundColor }: IconSpecification): Buffer {
  const canvas = createCanvas(pixelSize, pixelSize);
  const context = canvas.getContext("2d");
  if (backgroundColor) {
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, pixelSize, pixelSize);
  }
  const margin = (pixelSize * (1 - logoScale)) / 2;
  const scale = (pixelSize * logoScale) / LOGO_SIZE;
  context.setTransform(scale, 0, 0, scale, margin, margin);
  context.fillStyle = color;
  for (const pathData of LOGO_PATHS) context.fill(new Path2D(pathData), "evenodd");
  return canvas.toBuffer("image/png");
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const icon of ICONS) writeFileSync(path.join(OUTPUT_DIRECTORY, icon.fileName), renderIcon(icon));
