import { useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { Pressable, StyleSheet, View, type TextInput } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { parseFractionalHours, toDurationText, type DurationText } from "@/utils/day-editor/day-form";

import { AppText } from "./app-text";
import { AppTextInput, type AppTextInputProps } from "./app-text-input";
import { FieldError } from "./field-error";
import { Column, Row } from "./layout";
import { useFieldFrame } from "./use-field-frame";

interface UnitInputProps extends Omit<AppTextInputProps, "ref"> {
  unit: string;
  hasError: boolean;
  ref?: Ref<Pick<TextInput, "focus">>;
}

/** A large numeric input with its unit. A tap anywhere in the frame focuses it. */
export function UnitInput({ unit, hasError, ref, ...inputProps }: UnitInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { frameStyle, focusHandlers } = useFieldFrame(hasError, inputProps);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={[frameStyle, styles.frame]}>
      <View style={styles.value}>
        {/* An input has no content width, so this text reserves two digits at any font scale. */}
        <AppText aria-hidden variant="title" style={styles.widthGuide}>
          00
        </AppText>
        <AppTextInput
          ref={inputRef}
          variant="title"
          placeholder="0"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          {...inputProps}
          {...focusHandlers}
          style={styles.input}
        />
      </View>
      <AppText aria-hidden color="textSecondary">
        {unit}
      </AppText>
    </Pressable>
  );
}

interface DurationFieldProps {
  /** The name of the duration, for screen readers. */
  label: string;
  value: DurationText;
  onChange: (value: DurationText) => void;
  error: string | undefined;
  /** Precedes the `hours-input` and `minutes-input` test ids. */
  testIDPrefix?: string;
  /** Receives the hours input. */
  ref?: UnitInputProps["ref"];
}

export function DurationField({
  label,
  value,
  onChange,
  error,
  testIDPrefix = "",
  ref,
}: DurationFieldProps): ReactElement {
  const { t } = useTranslator();

  function splitFractionalHours(): void {
    const totalMinutes = parseFractionalHours(value.hours);
    if (totalMinutes !== undefined && error === undefined) onChange(toDurationText(totalMinutes));
  }

  const partProps: Record<keyof DurationText, Partial<UnitInputProps>> = {
    hours: {
      ref,
      inputMode: "decimal",
      onChangeText: (hours) =>
        onChange({ hours, minutes: parseFractionalHours(hours) === undefined ? value.minutes : "" }),
      onBlur: splitFractionalHours,
    },
    minutes: { onChangeText: (minutes) => onChange({ ...value, minutes }) },
  };

  return (
    <Column gap="xs">
      <Row gap="sm" isWrapping>
        {(["hours", "minutes"] as const).map((part) => (
          <Column key={part} style={styles.part}>
            <UnitInput
              {...partProps[part]}
              label={`${label}, ${t(`figures.unit.${part}`)}`}
              unit={t(`figures.unit.${part}`)}
              value={value[part]}
              hasError={error !== undefined}
              testID={`${testIDPrefix}${part}-input`}
            />
          </Column>
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  part: { flexGrow: 1, minWidth: "45%" },
  frame: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.md },
  value: { flexGrow: 1, minHeight: 52 },
  widthGuide: { opacity: 0, paddingRight: SPACING.xs },
  input: { position: "absolute", width: "100%", height: "100%" },
});
