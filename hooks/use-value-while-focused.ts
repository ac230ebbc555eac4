import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/**
 * Returns `value` while the screen is focused, and otherwise the last value that it had while focused.
 * A hidden map or chart that derives from the result does not render again until the screen regains focus.
 */
export function useValueWhileFocused<Value extends object | undefined>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return focusedValue;
}
