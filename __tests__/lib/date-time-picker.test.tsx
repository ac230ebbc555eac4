import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDateTimePicker } from "@/lib/date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test("reports the value chosen in the platform's own picker", () => {
  const onChange = jest.fn();
  const renderButton = jest.fn(() => null);
  render(<NativeDateTimePicker mode="date" value={new Date(0)} onChange={onChange} renderButton={renderButton} />);
  const openAndroidDialog = renderButton.mock.lastCall?.[0];
  openAndroidDialog?.();

  const [pickerOptions] = Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker }).mock.lastCall;
  pickerOptions.onValueChange({}, new Date(5000));
  expect(onChange).toHaveBeenCalledWith(new Date(5000));
});
