import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { DISABLED_OPACITY } from "@/constants/theme";
import { usePress, type PressOptions } from "@/hooks/use-press";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress">, PressOptions {
  /** Accessibility label. */
  label: string;
  /** A `PressAction` that also receives the event. */
  onPress?: (event: GestureResponderEvent) => unknown;
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. */
  isDimmed?: boolean | null;
}

/** The base of every pressable control: a role, a label, visible pressed and disabled states, and `usePress`. */
export function Touchable({
  label,
  role = "button",
  disabled,
  isDimmed = disabled,
  isRepeatable,
  isDismissal,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const runPress = usePress({ isRepeatable: isRepeatable ?? role === "checkbox", isDismissal });
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && ((event) => runPress(() => onPress(event), event))}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  dimmed: { opacity: DISABLED_OPACITY },
});
