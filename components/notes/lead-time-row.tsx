import type { ReactElement } from "react";

import { OptionRow } from "@/components/ui/option-row";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { describeDuration } from "@/utils/day-editor/day-text";

const LEAD_MINUTES_OPTIONS = [0, 5, 10, 15, 30, 60, 120, 1440];

export function LeadTimeRow(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const [leadMinutes, setLeadMinutes] = useSetting("reminderLeadMinutes");
  const options = LEAD_MINUTES_OPTIONS.map((minutes) => ({
    value: minutes,
    title:
      minutes === 0
        ? t("reminders.atTheTime")
        : t("reminders.before", { duration: describeDuration(translator, minutes) }),
  }));
  return (
    <OptionRow
      icon="bell-outline"
      title={t("reminders.remindMe")}
      options={options}
      selectedValue={leadMinutes}
      onSelect={setLeadMinutes}
      testID="lead-time-row"
    />
  );
}
