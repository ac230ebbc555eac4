import { getCalendars, getLocales } from "expo-localization";

import type { Localization, Weekday } from "@/types/adapters/device";

export const nativeLocalization: Localization = {
  getDeviceLocale: () => {
    const locales = getLocales();
    const [{ regionCode, measurementSystem }] = locales;
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
      regionCode,
      // expo-localization numbers the weekdays from 1 for Sunday.
      firstWeekday: ((firstWeekday ?? 1) - 1) as Weekday,
      uses24HourClock: uses24hourClock === true,
      usesMiles: measurementSystem === "us" || measurementSystem === "uk",
    };
  },
};
