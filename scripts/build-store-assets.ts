// Builds the store and README images from `dist/screenshots`, and the privacy policy from the app's text.
import { writeFileSync } from "node:fs";

import { renderReadmeImage, writeStoreImages } from "./store-assets/images";
import { formatPrivacyPolicy } from "./store-assets/privacy-policy";

const OUTPUT_DIRECTORY = "app-store-assets";

async function buildStoreAssets(): Promise<void> {
  await writeStoreImages(OUTPUT_DIRECTORY);
  writeFileSync("docs/screens.png", await renderReadmeImage());
  writeFileSync(`${OUTPUT_DIRECTORY}/privacy-policy.md`, formatPrivacyPolicy());
}

void buildStoreAssets();
