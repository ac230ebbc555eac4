import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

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
      style={({ pressed }) => [style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
