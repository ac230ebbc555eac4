// Writes the subset of MaterialCommunityIcons that the app uses. The whole set has over 7,000 glyphs.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import subsetFont from "subset-font";

const SOURCE_DIRECTORIES = ["app", "components"];
const ICON_SET_DIRECTORY = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const OUTPUT_DIRECTORY = "assets/icon-font";

function readSourceText(): string {
  return SOURCE_DIRECTORIES.flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), "utf8"))
    .join("\n");
}

/** Returns the code point of each glyph whose name is a string literal in `sourceText`. */
function findUsedGlyphs(sourceText: string): Record<string, number> {
  const glyphMapJson = readFileSync(`${ICON_SET_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, "utf8");
  const glyphs = Object.entries(JSON.parse(glyphMapJson) as Record<string, number>);
  return Object.fromEntries(glyphs.filter(([name]) => sourceText.includes(`"${name}"`)));
}

async function buildIconFont(): Promise<void> {
  const glyphMap = findUsedGlyphs(readSourceText());
  const fullFont = readFileSync(`${ICON_SET_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`);
  const font = await subsetFont(fullFont, String.fromCodePoint(...Object.values(glyphMap)));
  writeFileSync(`${OUTPUT_DIRECTORY}/icons.ttf`, font);
  writeFileSync(`${OUTPUT_DIRECTORY}/glyph-map.json`, `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void buildIconFont();
