import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILY, TEXT_VARIANTS, type ColorName, type TextVariant } from "@/constants/theme";
import { usePress, type PressAction } from "@/hooks/use-press";
import { useTheme } from "@/hooks/use-theme";

export interface AppTextInputProps extends Omit<TextInputProps, "onSubmitEditing"> {
  /** Accessibility label. */
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  onSubmitEditing?: PressAction;
  ref?: Ref<TextInput>;
}

/** A text input in the app's font and colours. The enclosing field draws the frame and the focus state. */
export function AppTextInput({
  label,
  variant = "rowLabel",
  color = "text",
  onSubmitEditing,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors } = useTheme();
  const runPress = usePress();
  const { fontSize, fontWeight } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      onSubmitEditing={onSubmitEditing && (() => runPress(onSubmitEditing))}
      {...inputProps}
      style={[styles.input, { fontSize, fontWeight, color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILY, padding: 0, minWidth: 0, outlineStyle: "solid", outlineWidth: 0 },
});
