import type { ReactElement } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { StyleSheet, useWindowDimensions } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./app-text";
import { AppTextInput, type AppTextInputProps } from "./app-text-input";
import { FieldError } from "./field-error";
import { Column, Row } from "./layout";
import { useFieldFrame } from "./use-field-frame";

const MULTILINE_MIN_HEIGHT = 92;

interface TextFieldProps extends AppTextInputProps {
  error?: string;
  /** Shows a character counter. Longer text is not cut; the form's schema rejects it. */
  counterLimit?: number;
}

export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <AppText variant="secondary" weight="semibold" color="textSecondary">
      {label}
    </AppText>
  );
}

/** A labelled text input for use on a card or a sheet. */
export function TextField({ error, counterLimit, style, ...inputProps }: TextFieldProps): ReactElement {
  const { frameStyle, focusHandlers } = useFieldFrame(error !== undefined, inputProps);
  const { fontScale } = useWindowDimensions();
  const textLength = inputProps.value?.length ?? 0;
  return (
    <Column gap="xs">
      <Row isJustified isWrapping>
        <FieldLabel label={inputProps.label} />
        {counterLimit !== undefined && (
          <AppText variant="secondary" color={textLength > counterLimit ? "error" : "textTertiary"} isTabular>
            {textLength}/{counterLimit}
          </AppText>
        )}
      </Row>
      <AppTextInput
        {...inputProps}
        {...focusHandlers}
        style={[
          frameStyle,
          styles.input,
          inputProps.multiline && [styles.multiline, { minHeight: MULTILINE_MIN_HEIGHT * fontScale }],
          style,
        ]}
      />
      <FieldError message={error} />
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "error" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function handleChangeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={handleChangeText}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 46, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  multiline: { maxHeight: 220, textAlignVertical: "top" },
});
