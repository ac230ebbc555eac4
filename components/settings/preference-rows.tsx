import type { ReactElement } from "react";

import { OptionRow } from "@/components/ui/option-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { APPEARANCES, WEEK_STARTS } from "@/schemas/settings";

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
