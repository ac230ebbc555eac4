import type { ReactElement } from "react";

import { SwitchRow } from "@/components/ui/switch-row";
import { useReminderScheduler } from "@/hooks/use-reminders";
import { useTranslator } from "@/hooks/use-translator";

/** Turns the reminder on the 1st on, and asks for the permission that it needs. */
export function ReportReminderSwitch({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const { t } = useTranslator();
  const { status, requestPermission } = useReminderScheduler();
  const isBlocked = isOn && (status === "denied" || status === "blocked");

  function handleChange(isNowOn: boolean): void {
    onChange(isNowOn);
    if (isNowOn) void requestPermission();
  }

  return (
    <SwitchRow
      icon="bell-outline"
      title={t("submission.reminder.switch")}
      subtitle={isBlocked ? t("submission.reminder.blocked") : undefined}
      isOn={isOn}
      onChange={handleChange}
      testID="report-reminder-switch"
    />
  );
}
