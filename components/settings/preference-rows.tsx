import type { ReactElement } from "react";

import { OptionRow } from "@/components/ui/option-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { APPEARANCES, LANGUAGES, WEEK_STARTS, type Language } from "@/schemas/settings";

/** Not translated, so that users find their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  it: "Italiano",
  pt: "Português",
  de: "Deutsch",
};

export function WeekStartRow(): ReactElement {
  const { t } = useTranslator();
  const [weekStart, setWeekStart] = useSetting("weekStart");
  const options = WEEK_STARTS.map((value) => ({ value, title: t(`settings.weekStart.${value}`) }));
  return (
    <OptionRow
      icon="calendar-start-outline"
      title={t("settings.weekStart.label")}
      options={options}
      selectedValue={weekStart}
      onSelect={setWeekStart}
      testID="week-start-row"
    />
  );
}

export function ShakeRow(): ReactElement {
  const { t } = useTranslator();
  const [isEnabled, setIsEnabled] = useSetting("isShakeToClearEnabled");
  return (
    <SwitchRow
      icon="vibrate"
      title={t("settings.shakeToClear")}
      isOn={isEnabled}
      onChange={setIsEnabled}
      testID="shake-switch"
    />
  );
}

export function TimerBarRow(): ReactElement {
  const { t } = useTranslator();
  const [isEnabled, setIsEnabled] = useSetting("isTimerBarEnabled");
  return (
    <SwitchRow
      icon="timer-outline"
      title={t("settings.timerBar")}
      isOn={isEnabled}
      onChange={setIsEnabled}
      testID="timer-bar-switch"
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslator();
  const [appearance, setAppearance] = useSetting("appearance");
  const options = APPEARANCES.map((value) => ({ value, title: t(`settings.appearance.${value}`) }));
  return (
    <OptionRow
      icon="theme-light-dark"
      title={t("settings.appearance.label")}
      options={options}
      selectedValue={appearance}
      onSelect={setAppearance}
      testID="appearance-row"
    />
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslator();
  const [language, setLanguage] = useSetting("language");
  const options = [
    { value: "system" as const, title: t("settings.language.system") },
    ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
  ];
  return (
    <OptionRow
      icon="translate"
      title={t("settings.language.label")}
      options={options}
      selectedValue={language}
      onSelect={setLanguage}
      testID="language-row"
    />
  );
}
