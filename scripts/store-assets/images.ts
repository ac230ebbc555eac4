import { mkdirSync, writeFileSync } from "node:fs";

import { createCanvas, GlobalFonts, loadImage, type SKRSContext2D } from "@napi-rs/canvas";

import { FONT_FAMILY, THEMES } from "@/constants/theme";

const SCREEN_ASPECT_RATIO = 390 / 844;
const JPEG_QUALITY = 88;
const { colors } = THEMES.light;

const STORE_SIZES = { "app-store": { width: 1320, height: 2868 }, "google-play": { width: 1080, height: 2160 } };
const CAPTIONS_BY_SCREEN = {
  calendar: ["Your whole month", "at a glance"],
  calls: ["Know who to", "call on next"],
  call: ["Remember", "every visit"],
  map: ["Find your calls,", "even offline"],
  "calendar-report-publisher": ["Your report,", "sent in one tap"],
  street: ["One tap", "a door"],
  "reports-month": ["See where", "your plan leads"],
};
const README_SCREENS = ["light/calendar", "light/call", "light/street", "dark/reports-year"];

async function drawScreen(
  context: SKRSContext2D,
  screenPath: string,
  x: number,
  y: number,
  width: number,
): Promise<void> {
  const image = await loadImage(`dist/screenshots/${screenPath}.png`);
  const height = width / SCREEN_ASPECT_RATIO;
  context.save();
  context.beginPath();
  context.roundRect(x, y, width, height, width * 0.04);
  context.lineWidth = width * 0.03;
  context.strokeStyle = colors.text;
  context.stroke();
  context.clip();
  context.imageSmoothingQuality = "high";
  context.drawImage(image, x, y, width, height);
  context.restore();
}

async function renderStoreImage(
  screenName: string,
  captionLines: string[],
  { width, height }: { width: number; height: number },
): Promise<Buffer> {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  context.fillStyle = colors.accent;
  context.fillRect(0, 0, width, height);
  context.fillStyle = colors.onAccent;
  context.font = `bold ${Math.round(height * 0.04)}px ${FONT_FAMILY}`;
  context.textAlign = "center";
  captionLines.forEach((line, index) => context.fillText(line, width / 2, height * (0.085 + 0.048 * index)));
  const screenWidth = height * 0.78 * SCREEN_ASPECT_RATIO;
  await drawScreen(context, `light/${screenName}`, (width - screenWidth) / 2, height * 0.18, screenWidth);
  return canvas.encode("jpeg", JPEG_QUALITY);
}

export async function renderReadmeImage(): Promise<Buffer> {
  const screenWidth = 468;
  const gap = 36;
  const canvas = createCanvas(README_SCREENS.length * (screenWidth + gap), screenWidth / SCREEN_ASPECT_RATIO + gap);
  for (const [index, screenPath] of README_SCREENS.entries()) {
    await drawScreen(canvas.getContext("2d"), screenPath, gap / 2 + index * (screenWidth + gap), gap / 2, screenWidth);
  }
  return canvas.encode("png");
}

/** Writes the captioned screenshots into one subdirectory per store. */
export async function writeStoreImages(outputDirectory: string): Promise<void> {
  GlobalFonts.registerFromPath(require.resolve("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"), FONT_FAMILY);
  for (const [storeName, size] of Object.entries(STORE_SIZES)) {
    mkdirSync(`${outputDirectory}/${storeName}`, { recursive: true });
    for (const [index, [screenName, captionLines]] of Object.entries(CAPTIONS_BY_SCREEN).entries()) {
      writeFileSync(
        `${outputDirectory}/${storeName}/${index + 1}-${screenName}.jpg`,
        await renderStoreImage(screenName, captionLines, size),
      );
    }
  }
}
