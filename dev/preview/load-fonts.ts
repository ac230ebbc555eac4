import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";

import { FONT_FAMILY } from "@/constants/theme";

const FONT_ASSETS_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/** Registers the font family that a native build embeds. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_ASSETS_BY_WEIGHT).map(
    ([weight, asset]) => new FontFace(FONT_FAMILY, `url("${Asset.fromModule(asset).uri}")`, { weight }),
  );
  for (const fontFace of await Promise.all(fontFaces.map((face) => face.load()))) document.fonts.add(fontFace);
}
