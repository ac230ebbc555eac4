import type { ReactElement } from "react";

/** A field that shows a date or time and opens the platform's picker when pressed. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  /** Read with local getters. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Renders the app's own button with the formatted value, for a platform whose picker is a dialog. */
  renderButton: (openPicker: () => void) => ReactElement;
  /** Accessibility label. */
  label: string;
  localeTag: string;
  uses24HourClock: boolean;
  accentColor: string;
  testID: string;
}
