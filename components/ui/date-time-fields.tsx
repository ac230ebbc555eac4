import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useNativeViews } from "@/hooks/use-adapters";
import { useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate, LocalTime } from "@/schemas/primitives";
import type { DateTimePickerProps } from "@/types/adapters/date-time-picker";
import { parseLocalDate, toLocalDate, toLocalTime } from "@/utils/common/local-date";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Row } from "./layout";

/** A date without a daylight saving change, on which every wall-clock time exists. */
const TIME_REFERENCE_DATE = "2024-01-15";

interface PickerRowProps extends Pick<DateTimePickerProps, "label" | "testID"> {
  /** Adds a button that removes the value. */
  onClear?: () => void;
}

type PickerValueProps = Pick<DateTimePickerProps, "mode" | "value" | "minimumDate" | "maximumDate" | "onChange">;

function PickerRow({
  onClear,
  formattedValue,
  ...pickerProps
}: PickerRowProps & PickerValueProps & { formattedValue: string }): ReactElement {
  const { DateTimePicker } = useNativeViews();
  const { colors } = useTheme();
  const { t, locale } = useTranslator();
  return (
    <Row isJustified isWrapping style={styles.row}>
      <Row gap="md">
        <Icon name={pickerProps.mode === "date" ? "calendar-blank-outline" : "clock-outline"} color="accent" />
        <AppText variant="rowLabel">{pickerProps.label}</AppText>
      </Row>
      <Row>
        <DateTimePicker
          {...pickerProps}
          localeTag={locale.localeTag}
          uses24HourClock={locale.uses24HourClock}
          accentColor={colors.accent}
          renderButton={(openPicker) => (
            <Button
              label={formattedValue}
              accessibilityLabel={`${pickerProps.label}, ${formattedValue}`}
              variant="tonal"
              onPress={openPicker}
              testID={pickerProps.testID}
            />
          )}
        />
        {onClear && (
          <IconButton
            label={t("common.removeItem", { name: pickerProps.label })}
            icon="close"
            color="textSecondary"
            onPress={onClear}
            testID={`${pickerProps.testID}-clear`}
          />
        )}
      </Row>
    </Row>
  );
}

interface DateRowProps extends PickerRowProps {
  date: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateRow({ date, minimumDate, maximumDate, onChange, ...rowProps }: DateRowProps): ReactElement {
  const { formatDate } = useTranslator();
  return (
    <PickerRow
      {...rowProps}
      mode="date"
      value={parseLocalDate(date)}
      formattedValue={formatDate(date, "shortDateYear")}
      minimumDate={minimumDate === undefined ? undefined : parseLocalDate(minimumDate, "00:00")}
      maximumDate={maximumDate === undefined ? undefined : parseLocalDate(maximumDate, "23:59")}
      onChange={(value) => onChange(toLocalDate(value))}
    />
  );
}

export function TimeRow({
  time,
  onChange,
  ...rowProps
}: PickerRowProps & { time: LocalTime; onChange: (time: LocalTime) => void }): ReactElement {
  const { formatTime } = useTranslator();
  return (
    <PickerRow
      {...rowProps}
      mode="time"
      value={parseLocalDate(TIME_REFERENCE_DATE, time)}
      formattedValue={formatTime(time)}
      onChange={(value) => onChange(toLocalTime(value))}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
