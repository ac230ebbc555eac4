import type { ReactElement } from "react";

import { SwitchRow } from "@/components/ui/switch-row";
import { useConfirm } from "@/components/ui/use-confirm";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { useReminderScheduler } from "@/hooks/use-reminders";
import { useTranslator } from "@/hooks/use-translator";
import type { CalendarNote } from "@/schemas/calendar-note";
import type { LocalDate, LocalTime } from "@/schemas/primitives";
import { updateDeviceState } from "@/services/settings";
import { calculateFireAtMs, getElapsedFireAtMs } from "@/utils/reminders/reminder-plan";

interface ReminderSwitchProps {
  date: LocalDate;
  time: LocalTime | null;
  storedNote?: CalendarNote;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID?: string;
}

/** Turns the reminder of a note or an appointment on, says when it will fire, and asks for what the system requires. */
export function ReminderSwitch({
  date,
  time,
  storedNote,
  isOn,
  onChange,
  testID = "note-remind",
}: ReminderSwitchProps): ReactElement {
  const { t, formatInstant } = useTranslator();
  const context = useServiceContext();
  const confirm = useConfirm();
  const { requestPermission } = useReminderScheduler();
  const [leadMinutes] = useSetting("reminderLeadMinutes");
  const now = useCurrentMinute();

  function describeFireTime(): string {
    if (time === null) return t("reminders.needsTime");
    const elapsedAtMs = storedNote && getElapsedFireAtMs({ ...storedNote, date, time }, now);
    if (elapsedAtMs !== undefined) return t("reminders.elapsed", { time: formatInstant(new Date(elapsedAtMs)) });
    const fireAtMs = calculateFireAtMs(date, time, leadMinutes, now);
    return fireAtMs === undefined ? t("reminders.timePassed") : formatInstant(new Date(fireAtMs));
  }

  async function prepareSystem(): Promise<void> {
    const { openExactAlarmSettings } = context.adapters.notifications;
    const permission = await requestPermission();
    if (
      permission !== "granted" ||
      !openExactAlarmSettings ||
      context.recordStore.getState().device.isExactAlarmExplained
    )
      return;
    const isConfirmed = await confirm({
      title: t("reminders.exactAlarms.title"),
      message: t("reminders.exactAlarms.message"),
      confirmLabel: t("common.openSettings"),
      cancelLabel: t("common.notNow"),
    });
    await updateDeviceState(context, { isExactAlarmExplained: true });
    if (isConfirmed) await openExactAlarmSettings();
  }

  function handleChange(isNowOn: boolean): void {
    onChange(isNowOn);
    if (isNowOn) void prepareSystem();
  }

  return (
    <SwitchRow
      icon="bell-outline"
      title={t("reminders.remindMe")}
      subtitle={describeFireTime()}
      disabled={time === null}
      isOn={isOn}
      onChange={handleChange}
      testID={testID}
    />
  );
}
