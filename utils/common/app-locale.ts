import { LANGUAGES, type Language, type Settings } from "@/schemas/settings";
import type { DeviceLocale, Weekday } from "@/types/adapters/device";

/** The phone's locale with the user's language and week settings applied. */
export interface AppLocale {
  language: Language;
  /** BCP 47 tag of the app's language in the phone's region. */
  localeTag: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  usesMiles: boolean;
}

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function resolveAppLocale(
  deviceLocale: DeviceLocale,
  settings: Pick<Settings, "language" | "weekStart">,
): AppLocale {
  const language = [settings.language, ...deviceLocale.languageCodes].find(isSupportedLanguage) ?? "en";
  const firstWeekdays = { system: deviceLocale.firstWeekday, sunday: 0, monday: 1 } as const;
  return {
    language,
    localeTag: deviceLocale.regionCode ? `${language}-${deviceLocale.regionCode}` : language,
    firstWeekday: firstWeekdays[settings.weekStart],
    uses24HourClock: deviceLocale.uses24HourClock,
    usesMiles: deviceLocale.usesMiles,
  };
}
