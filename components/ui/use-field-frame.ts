import { useState } from "react";
import type { StyleProp, TextInputProps, ViewStyle } from "react-native";

import { RADII } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

type FocusHandlers = Pick<TextInputProps, "onFocus" | "onBlur">;
type FrameStyle = Pick<ViewStyle, "borderWidth" | "borderRadius" | "borderColor" | "backgroundColor">;

/** Returns a field's frame style for its focus and error state, and the input handlers that track focus. */
export function useFieldFrame(
  hasError: boolean,
  { onFocus, onBlur }: FocusHandlers = {},
): { frameStyle: StyleProp<FrameStyle>; isFocused: boolean; focusHandlers: FocusHandlers } {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return {
    frameStyle: [styles.frame, isFocused && styles.focused, hasError && styles.invalid],
    isFocused,
    focusHandlers: {
      onFocus: (event) => {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur: (event) => {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderWidth: 1.5,
    borderRadius: RADII.control,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
