import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Returns `value` while the screen is focused, and otherwise the last value that it had while focused. */
export function useValueWhileFocused<Value extends object | undefined>(value: Value): Value {
  // `useIsFocused` would render the whole screen as it is left.
  const navigation = useNavigation();
  const [focusedValue, setFocusedValue] = useState(value);
  if (value !== focusedValue && navigation.isFocused()) setFocusedValue(value);
  useEffect(() => navigation.addListener("focus", () => setFocusedValue(value)), [navigation, value]);
  return focusedValue;
}
