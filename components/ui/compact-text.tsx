import type { ReactElement } from "react";
import { PixelRatio, StyleSheet, type TextStyle } from "react-native";

import { TEXT_VARIANTS } from "@/constants/theme";

import { AppText, type AppTextProps } from "./app-text";

const DEFAULT_MAX_FONT_SCALE = 1.1;

function scaleTextStyle({ variant = "body", style }: AppTextProps, fontScale: number): TextStyle {
  const { fontSize, lineHeight } = { ...TEXT_VARIANTS[variant], ...StyleSheet.flatten(style) };
  return { fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale };
}

/**
 * Text with a capped font scale, for grids, charts and the tab bar.
 * It scales itself, because `maxFontSizeMultiplier` does not cap `lineHeight` on Android.
 */
export function CompactText({
  maxFontScale = DEFAULT_MAX_FONT_SCALE,
  ...textProps
}: AppTextProps & { maxFontScale?: number }): ReactElement {
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  return (
    <AppText
      {...textProps}
      allowFontScaling={false}
      style={[textProps.style, fontScale !== 1 && scaleTextStyle(textProps, fontScale)]}
    />
  );
}
