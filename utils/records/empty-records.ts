import { deviceStateSchema } from "@/schemas/device-state";
import type { Records } from "@/schemas/records";
import { settingsSchema } from "@/schemas/settings";
import { STOPPED_TIMER } from "@/schemas/timer-state";

import { createCollections } from "./collections";

/** The records of a new install. */
export const EMPTY_RECORDS: Records = {
  ...createCollections({}),
  timer: STOPPED_TIMER,
  settings: settingsSchema.parse({}),
  device: deviceStateSchema.parse({}),
};
