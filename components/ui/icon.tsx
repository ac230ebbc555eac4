import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  testID?: string;
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = "textSecondary", testID }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} testID={testID} />;
}

export function loadIconFont(): Promise<void> {
  return MaterialCommunityIcons.loadFont();
}
