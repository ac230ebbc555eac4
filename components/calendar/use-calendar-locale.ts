import { useEffect } from "react";
import { LocaleConfig } from "react-native-calendars";

import { MONTHS_PER_YEAR } from "@/constants/time";
import { useTranslator } from "@/hooks/use-translator";
import { shiftMonth } from "@/utils/common/local-date";

const ANY_JANUARY = "2000-01";
const ENGLISH_LOCALE = LocaleConfig.locales[""];

/** Translates the month that react-native-calendars announces to screen readers after each change. */
export function useCalendarLocale(): void {
  const { formatMonth, locale } = useTranslator();
  useEffect(() => {
    const monthNames = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
      formatMonth(shiftMonth(ANY_JANUARY, index), "month"),
    );
    LocaleConfig.locales[locale.localeTag] = { ...ENGLISH_LOCALE, monthNames };
    LocaleConfig.defaultLocale = locale.localeTag;
  }, [formatMonth, locale]);
}
