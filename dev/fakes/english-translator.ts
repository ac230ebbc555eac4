import { createTranslateFunction } from "@/config/i18n";
import { createFormatter } from "@/utils/common/formatter";
import type { Translator } from "@/utils/common/translator";

export const ENGLISH_TRANSLATOR: Translator = {
  t: createTranslateFunction("en"),
  ...createFormatter({ language: "en", localeTag: "en-US", firstWeekday: 0, uses24HourClock: false, usesMiles: true }),
};
