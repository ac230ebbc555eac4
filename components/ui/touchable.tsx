import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { DISABLED_OPACITY } from "@/constants/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  /** Accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. */
  isDimmed?: boolean | null;
}

/** The base of every pressable control: a role, a label, and visible pressed and disabled states. */
export function Touchable({
  label,
  role = "button",
  disabled,
  isDimmed = disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  dimmed: { opacity: DISABLED_OPACITY },
});
