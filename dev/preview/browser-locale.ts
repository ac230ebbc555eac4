import { DAYS_PER_WEEK } from "@/constants/time";
import type { DeviceLocale, Weekday } from "@/types/adapters/device";

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export function getBrowserLocale(): DeviceLocale {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language).maximize();
  return {
    languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
    regionCode: locale.region ?? null,
    firstWeekday: ((locale.getWeekInfo?.().firstDay ?? 0) % DAYS_PER_WEEK) as Weekday,
    uses24HourClock: !new Intl.DateTimeFormat(navigator.language, { hour: "numeric" }).resolvedOptions().hour12,
    usesMiles: locale.region === "US" || locale.region === "GB",
  };
}
