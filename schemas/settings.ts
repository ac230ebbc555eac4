import { z } from "zod";

import { CALL_SORT_ORDERS, callFilterSchema } from "./call-list-view";
import { MAP_DISPLAY_MODES, TRAVEL_MODES } from "./map";
import { dayMinutesSchema } from "./primitives";
import { reportSettingsSchema } from "./report-settings";

export const APPEARANCES = ["system", "light", "dark"] as const;
export const WEEK_STARTS = ["system", "sunday", "monday"] as const;
export const LANGUAGES = ["en", "es", "fr", "it", "pt", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The user's preferences. They are part of a backup. */
export const settingsSchema = z.object({
  ...reportSettingsSchema.shape,
  appearance: z.enum(APPEARANCES).default("system"),
  language: z.enum(["system", ...LANGUAGES]).default("system"),
  weekStart: z.enum(WEEK_STARTS).default("system"),
  isShakeToClearEnabled: z.boolean().default(true),
  isTimerBarEnabled: z.boolean().default(true),
  reminderLeadMinutes: dayMinutesSchema.default(30),
  addressLookup: z.enum(["unasked", "on", "off"]).default("unasked"),
  callSortOrder: z.enum(CALL_SORT_ORDERS).default("nextVisit"),
  callFilter: callFilterSchema.prefault({}),
  mapDisplayMode: z.enum(MAP_DISPLAY_MODES).default("priority"),
  travelMode: z.enum(TRAVEL_MODES).default("driving"),
});
export type Settings = z.infer<typeof settingsSchema>;
