import { INTERVAL_WEEK_COUNTS } from "@/schemas/appointment";
import type { CalendarNote } from "@/schemas/calendar-note";
import type { Call } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { generateOccurrences } from "@/utils/appointments/occurrences";
import { isStudying } from "@/utils/appointments/studies";
import type { Translator } from "@/utils/common/translator";
import { listNotesFrom } from "@/utils/notes/notes";
import { listActiveCalls } from "@/utils/records/call-records";
import { listReportReminders, REPORT_REMINDER_TIME } from "@/utils/reports/report-reminder";

import { getNotificationIdPrefix, MAX_SCHEDULED_REMINDERS, type ReminderTarget } from "./reminder-plan";

/** The records from which reminders are derived. Reminders are reconciled whenever one of them changes. */
export const REMINDER_RECORD_NAMES = ["notes", "calls", "monthlyReports", "settings"] as const;
export type ReminderRecords = Pick<Records, (typeof REMINDER_RECORD_NAMES)[number] | "device">;

export interface ReminderEvent extends ReminderTarget {
  /** Returns the text of the notification, which a lock screen shows. The default title is the weekday and time. */
  describe: (translator: Translator) => { title?: string; body: string };
  note?: CalendarNote;
  /** The call that a tap opens. Without it, a tap opens Calendar on `date`. */
  call?: Call;
}

function listNoteEvents(records: ReminderRecords, today: LocalDate): ReminderEvent[] {
  return listNotesFrom(records, today).flatMap((note) => {
    const { id, date, time, text, remind, notificationId } = note;
    return remind && time !== undefined
      ? [{ id, date, time, notificationId, note, describe: () => ({ body: text }) }]
      : [];
  });
}

/** A nameless call is not identified, because its title is its address. */
function describeAppointment({ t }: Translator, call: Call): string {
  const kind = t(isStudying(call) ? "visits.outcome.study" : "visits.outcome.returnVisit");
  return call.name === "" ? kind : `${kind} · ${call.name}`;
}

function listAppointmentEvents(records: ReminderRecords, today: LocalDate): ReminderEvent[] {
  const calls = listActiveCalls(records).filter(({ nextVisit, appointment }) => nextVisit && appointment?.remind);
  const seriesCount = calls.filter(({ appointment }) => appointment?.intervalWeeks && appointment.time).length;
  // A weekly series takes a larger share of the schedule than the others, by the ratio of their intervals at most.
  const maxCountPerSeries =
    Math.ceil(MAX_SCHEDULED_REMINDERS / Math.max(1, seriesCount)) * Math.max(...INTERVAL_WEEK_COUNTS);
  return calls.flatMap((call) => {
    const occurrences = generateOccurrences(call, today);
    const describe: ReminderEvent["describe"] = (translator) => ({ body: describeAppointment(translator, call) });
    const length = call.appointment?.intervalWeeks ? maxCountPerSeries : 1;
    return Array.from({ length }, () => occurrences.next().value).flatMap((occurrence) =>
      occurrence?.time === undefined
        ? []
        : [{ id: call.id, date: occurrence.date, time: occurrence.time, call, describe }],
    );
  });
}

function listReportEvents(records: ReminderRecords, today: LocalDate): ReminderEvent[] {
  return listReportReminders(records, today).map(({ month, date }) => ({
    id: "report",
    date,
    time: REPORT_REMINDER_TIME,
    leadMinutes: 0,
    describe: ({ t, formatMonth }) => ({
      title: t("submission.reminder.title"),
      body: t("reports.due.title", { month: formatMonth(month, "month") }),
    }),
  }));
}

const REMINDER_SOURCES = [listNoteEvents, listAppointmentEvents, listReportEvents];

/** Returns the events of every source that are dated `today` or later, each with its stored `notificationId`. */
export function listReminderEvents(records: ReminderRecords, today: LocalDate): ReminderEvent[] {
  return REMINDER_SOURCES.flatMap((listEvents) => listEvents(records, today)).map((event) => {
    if (event.note) return event;
    const prefix = getNotificationIdPrefix(event);
    return { ...event, notificationId: records.device.notificationIds?.find((id) => id.startsWith(prefix)) };
  });
}
