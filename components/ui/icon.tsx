import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactElement } from "react";

import glyphMap from "@/assets/icon-font/glyph-map.json";
import iconFont from "@/assets/icon-font/icons.ttf";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const IconSet = createIconSet(glyphMap, "doorleaf-icons", iconFont);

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

export function loadIconFont(): Promise<void> {
  return IconSet.loadFont();
}
