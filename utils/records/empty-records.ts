import { deviceStateSchema } from "@/schemas/device-state";
import type { Records } from "@/schemas/records";
import { settingsSchema } from "@/schemas/settings";
import { STOPPED_TIMER } from "@/schemas/timer-state";

import { CALL_BUCKET_COUNT } from "./call-records";

/** The records of a new install. */
export const EMPTY_RECORDS: Records = {
  years: {},
  callBuckets: Array.from({ length: CALL_BUCKET_COUNT }, () => ({})),
  publications: [],
  timer: STOPPED_TIMER,
  settings: settingsSchema.parse({}),
  device: deviceStateSchema.parse({}),
};
