import { createI18n } from "@/config/i18n";
import { createFormatter } from "@/utils/formatter";
import type { Translator } from "@/utils/translator";

export const ENGLISH_TRANSLATOR: Translator = {
  t: createI18n("en").t,
  ...createFormatter({ language: "en", localeTag: "en-US", firstWeekday: 0, uses24HourClock: false, usesMiles: true }),
};
