import type { NativeViews } from "@/types/adapters";

import { NativeDateTimePicker } from "./date-time-picker";

export const NATIVE_VIEWS: NativeViews = {
  DateTimePicker: NativeDateTimePicker,
};
