import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "@/types/adapters/date-time-picker";

/** iOS has an inline control that opens its own popover. Android has a dialog, which the app's button opens. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  const sharedOptions = {
    mode,
    value,
    minimumDate,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === "android") {
    return props.renderButton(() => DateTimePickerAndroid.open({ ...sharedOptions, is24Hour: props.uses24HourClock }));
  }
  return (
    <DateTimePicker
      {...sharedOptions}
      display="compact"
      locale={mode === "date" ? props.localeTag : undefined}
      accentColor={props.accentColor}
      accessibilityLabel={props.label}
      testID={props.testID}
    />
  );
}
