import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ReminderStatusBanner } from "@/components/notes/reminder-status-banner";
import { ReminderSwitch } from "@/components/notes/reminder-switch";
import { ChipGroup } from "@/components/ui/chip-group";
import { DateRow } from "@/components/ui/date-time-fields";
import { FieldError } from "@/components/ui/field-error";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { OptionRow } from "@/components/ui/option-row";
import { FieldLabel, TextField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { INTERVAL_WEEK_COUNTS, type Schedule, type Slot } from "@/schemas/appointment";
import { MAX_TOPIC_LENGTH } from "@/schemas/limits";
import type { LocalDate } from "@/schemas/primitives";
import { describeRepeat } from "@/utils/appointments/appointment-text";
import { findOccurrenceFrom } from "@/utils/appointments/occurrences";
import { EMPTY_SCHEDULE, setRepeatInterval, updateAppointment } from "@/utils/appointments/schedule-changes";
import { changeSlot, isSeriesMoved, MOVE_SCOPES, type MoveScope } from "@/utils/appointments/schedule-form";
import { getLaterDate, shiftDate } from "@/utils/common/local-date";
import { getPresetDate } from "@/utils/visits/next-visit";

import { OptionalTimeRow } from "./optional-time-row";

interface ScheduleFieldsProps {
  schedule: Schedule;
  /** The schedule before any edit. A new date or time can move one visit of its series, or all. */
  initialSchedule: Schedule;
  /** The date of the visit that is being recorded. Presets count from it, and the next visit cannot precede it. */
  visitDate?: LocalDate;
  onChange: (schedule: Schedule) => void;
}

/** The time, repeat, reminder and topic of the next visit, which is at `slot`. */
function AppointmentFields({
  schedule,
  slot,
  onChange,
}: Pick<ScheduleFieldsProps, "schedule" | "onChange"> & { slot: Slot }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { topic = "", remind = false, intervalWeeks, movedFrom } = schedule.appointment ?? {};
  // An overdue series still reminds of its coming visits.
  const upcomingSlot = findOccurrenceFrom(schedule, useToday()) ?? slot;
  // Another interval starts a series at `slot`.
  const weeklyDate = intervalWeeks === 1 ? (movedFrom ?? slot).date : slot.date;
  const repeatOptions = [
    { value: 0 as const, title: t("agenda.repeat.never") },
    ...INTERVAL_WEEK_COUNTS.map((value) => ({
      value,
      title: describeRepeat(translator, value, weeklyDate),
    })),
  ];
  return (
    <>
      <OptionRow
        icon="repeat"
        title={t("agenda.repeat.label")}
        options={repeatOptions}
        selectedValue={intervalWeeks ?? 0}
        onSelect={(value) =>
          value !== (intervalWeeks ?? 0) && onChange(setRepeatInterval(schedule, value || undefined))
        }
        testID="appointment-repeat"
      />
      {slot.time !== undefined && (
        <>
          <ReminderSwitch
            date={upcomingSlot.date}
            time={upcomingSlot.time ?? slot.time}
            isOn={remind}
            onChange={(isOn) => onChange(updateAppointment(schedule, { remind: isOn }))}
            testID="appointment-remind"
          />
          {remind && <ReminderStatusBanner />}
        </>
      )}
      <Column style={styles.topic}>
        <TextField
          label={t("agenda.topic")}
          placeholder={t("agenda.topicPlaceholder")}
          value={topic}
          onChangeText={(text) => onChange(updateAppointment(schedule, { topic: text }))}
          error={topic.length > MAX_TOPIC_LENGTH ? t("validation.tooLong", { max: MAX_TOPIC_LENGTH }) : undefined}
          returnKeyType="done"
          testID="appointment-topic-input"
        />
      </Column>
    </>
  );
}

/** The date of the next visit and, once it has one, the rest of its appointment. */
export function ScheduleFields({ schedule, initialSchedule, visitDate, onChange }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const { isNarrow } = useWidthClass();
  const [scope, setScope] = useState<MoveScope>("single");
  const { nextVisit } = schedule;
  const time = schedule.appointment?.time;
  const presets = [
    { value: "tomorrow", label: t("common.tomorrow"), date: shiftDate(today, 1) },
    ...INTERVAL_WEEK_COUNTS.map((count) => ({
      value: `weeks-${count}`,
      label: t("visits.weekCount", { count }),
      date: getPresetDate(visitDate ?? today, count, today),
    })),
  ];

  const setSlot = (slot: Slot, nextScope = scope): void =>
    onChange(changeSlot({ schedule, initialSchedule, slot, scope: nextScope, today }));
  const setDate = (date: LocalDate): void => setSlot({ date, time });

  function handleScopeChange(nextScope: MoveScope, slot: Slot): void {
    setScope(nextScope);
    setSlot(slot, nextScope);
  }

  /** The first time given to a series applies to all of it. */
  function handleTimeChange(slot: Slot): void {
    const isFirstTime = time === undefined && initialSchedule.appointment?.time === undefined;
    const isDateMoved = slot.date !== initialSchedule.nextVisit || schedule.appointment?.movedFrom !== undefined;
    handleScopeChange(isFirstTime && !isDateMoved ? "series" : scope, slot);
  }

  return (
    <Column>
      <FieldLabel label={t("visits.nextVisit")} />
      <ChipGroup
        label={t("visits.nextVisit")}
        options={presets}
        selectedValue={presets.find(({ date }) => date === nextVisit)?.value}
        onSelect={(selectedValue) => setDate(presets.find(({ value }) => value === selectedValue)?.date ?? today)}
        columnCount={isNarrow ? 2 : undefined}
        testID="next-visit"
      />
      {nextVisit === undefined ? (
        <ListRow
          icon="calendar-blank-outline"
          title={t("visits.chooseDate")}
          trailingIcon="plus"
          onPress={() => setDate(getLaterDate(today, visitDate ?? today))}
          testID="next-visit-choose"
        />
      ) : (
        <>
          <DateRow
            label={t("common.date")}
            date={nextVisit}
            minimumDate={visitDate}
            onChange={setDate}
            onClear={() => onChange(EMPTY_SCHEDULE)}
            testID="next-visit-date"
          />
          <FieldError message={nextVisit < (visitDate ?? nextVisit) ? t("visits.failure.earlyNextVisit") : undefined} />
          <OptionalTimeRow
            slot={{ date: nextVisit, time }}
            onChange={(nextTime) => handleTimeChange({ date: nextVisit, time: nextTime })}
          />
          {isSeriesMoved(schedule, initialSchedule) && (
            <>
              <FieldLabel label={t("agenda.scope.label")} />
              <ChipGroup
                label={t("agenda.scope.label")}
                options={MOVE_SCOPES.map((value) => ({ value, label: t(`agenda.scope.${value}`) }))}
                selectedValue={scope}
                onSelect={(nextScope) => handleScopeChange(nextScope, { date: nextVisit, time })}
                testID="move-scope"
              />
            </>
          )}
          <AppointmentFields schedule={schedule} slot={{ date: nextVisit, time }} onChange={onChange} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  topic: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
