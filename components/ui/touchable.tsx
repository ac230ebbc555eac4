import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { DISABLED_OPACITY } from "@/constants/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  /** Accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every pressable control: a role, a label, and visible pressed and disabled states. */
export function Touchable({ label, role = "button", style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [pressableProps.disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
