import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import glyphMap from "@/assets/icon-font/glyph-map.json";
import iconFont from "@/assets/icon-font/icons.ttf";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const ICON_FONT_FAMILY = "doorleaf-icons";
const IconSet = createIconSet(glyphMap, ICON_FONT_FAMILY, iconFont);

/** To use another icon of MaterialCommunityIcons, write its name and run `npm run build:icon-font`. */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  testID?: string;
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = "textSecondary", testID }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} testID={testID} />;
}

/** An icon inside a `CompactText`, whose size and colour it inherits. It renders faster than `Icon`. */
export function InlineIcon({ name }: { name: IconName }): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={styles.inlineIcon}>
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

export function loadIconFont(): Promise<void> {
  return IconSet.loadFont();
}

const styles = StyleSheet.create({
  inlineIcon: { fontFamily: ICON_FONT_FAMILY, fontWeight: "normal" },
});
