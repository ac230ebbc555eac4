import type { ReactElement } from "react";

import { MIN_TOUCH_SIZE, RADII, type ColorName } from "@/constants/theme";
import type { PressAction, PressOptions } from "@/hooks/use-press";
import { createThemedStyles } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps extends PressOptions {
  label: string;
  icon: IconName;
  onPress: PressAction;
  variant?: "plain" | "tonal" | "filled" | "floating";
  color?: ColorName;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = "plain",
  color = "accent",
  isDisabled,
  testID,
  ...pressOptions
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...pressOptions}
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      testID={testID}
      style={[styles.plain, styles[variant]]}
    >
      <Icon name={icon} size={24} color={variant === "filled" ? "onAccent" : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  plain: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
    alignItems: "center",
    justifyContent: "center",
  },
  tonal: { backgroundColor: colors.accentTint1 },
  filled: { backgroundColor: colors.accent },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
