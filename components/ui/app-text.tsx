import { mapValues } from "es-toolkit/object/mapValues";
import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { FONT_FAMILY, FONT_WEIGHTS, TEXT_VARIANTS, type ColorName, type TextVariant } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: "center" | "right";
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        colorStyles[color],
        weight && weightStyles[weight],
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles(({ colors }) => mapValues(colors, (color) => ({ color })));

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const weightStyles = StyleSheet.create(mapValues(FONT_WEIGHTS, (fontWeight) => ({ fontWeight })));
const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, flexShrink: 1, maxWidth: "100%" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  tabular: { fontVariant: ["tabular-nums"] },
});
