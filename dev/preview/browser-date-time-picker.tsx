import { useId, type ReactElement } from "react";

import type { DateTimePickerProps } from "@/types/adapters/date-time-picker";
import { parseLocalDate, toLocalDate, toLocalTime } from "@/utils/common/local-date";

/** Opens the browser's picker from the app's button. The hidden input has the test id `<testID>-input`. */
export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  renderButton,
  label,
  testID,
}: DateTimePickerProps): ReactElement {
  const inputId = useId();
  const openPicker = (): void => (document.getElementById(inputId) as HTMLInputElement).showPicker();

  function handleChange(text: string): void {
    if (text !== "") onChange(mode === "date" ? parseLocalDate(text) : parseLocalDate(toLocalDate(value), text));
  }

  return (
    <div className="date-time-picker">
      <input
        id={inputId}
        type={mode}
        aria-label={label}
        tabIndex={-1}
        value={mode === "date" ? toLocalDate(value) : toLocalTime(value)}
        min={minimumDate && toLocalDate(minimumDate)}
        max={maximumDate && toLocalDate(maximumDate)}
        onChange={(event) => handleChange(event.target.value)}
        data-testid={`${testID}-input`}
      />
      {renderButton(openPicker)}
    </div>
  );
}
