import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** Returns `value` while the screen is focused, and otherwise the last value that it had while focused. */
export function useValueWhileFocused<Value extends object | undefined>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
