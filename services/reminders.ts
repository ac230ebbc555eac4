import { isEqual } from "es-toolkit/predicate/isEqual";

import { MS_PER_SECOND } from "@/constants/time";
import type { Records } from "@/schemas/records";
import type { NotificationRequest, PendingNotification } from "@/types/adapters/notifications";
import { parseLocalDate, toLocalDate } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";
import { listNotesFrom, putNote } from "@/utils/notes/notes";
import {
  getElapsedFireAtMs,
  listElapsedReminders,
  planReminders,
  type PlannedReminder,
} from "@/utils/reminders/reminder-plan";
import { listReminderEvents, type ReminderEvent } from "@/utils/reminders/reminder-sources";

import type { ServiceContext } from "./service-context";

/** The system rejects a fire time that has passed by the moment that it receives the request. */
const OVERDUE_DELAY_MS = 5 * MS_PER_SECOND;

type Reminder = PlannedReminder<ReminderEvent>;

function createNotificationRequest(
  translator: Translator,
  { target, fireAtMs, notificationId }: Reminder,
): NotificationRequest {
  const { t, formatDate, formatTime } = translator;
  const { date, time, call } = target;
  const title = t("reminders.notificationTitle", { weekday: formatDate(date, "weekday"), time: formatTime(time) });
  return { id: notificationId, title, ...target.describe(translator), fireAtMs, date, callId: call?.id };
}

function includesNotification(
  notifications: readonly PendingNotification[],
  { id, title, body }: PendingNotification,
): boolean {
  return notifications.some((other) => other.id === id && other.title === title && other.body === body);
}

/**
 * Stores the id of each of `reminders`: in its note or, for an event that is derived, in the device state.
 * An elapsed reminder keeps its id, which stops it from being planned again at the event's own time.
 */
function storeNotificationIds(records: Records, reminders: readonly Reminder[], now: Date): Records {
  const idsByNoteId = new Map(reminders.map(({ target, notificationId }) => [target.note?.id, notificationId]));
  const updatedRecords = listNotesFrom(records, toLocalDate(now))
    .filter(({ id, notificationId }) => notificationId !== idsByNoteId.get(id))
    .filter(({ time, ...note }) => time === undefined || getElapsedFireAtMs({ ...note, time }, now) === undefined)
    .map((note) => ({ ...note, notificationId: idsByNoteId.get(note.id) }))
    .reduce(putNote, records);

  const notificationIds = reminders.filter(({ target }) => !target.note).map(({ notificationId }) => notificationId);
  return isEqual(notificationIds, records.device.notificationIds ?? [])
    ? updatedRecords
    : { ...updatedRecords, device: { ...records.device, notificationIds } };
}

/** Returns whether any reminder would be scheduled if notifications were allowed. */
export function hasUpcomingReminders({ adapters, recordStore }: ServiceContext): boolean {
  const now = adapters.clock.getNow();
  const records = recordStore.getState();
  return (
    planReminders(listReminderEvents(records, toLocalDate(now)), records.settings.reminderLeadMinutes, now).length > 0
  );
}

/**
 * Makes the system's pending notifications equal to the plan. It is idempotent; calls must not overlap.
 *
 * `shouldReschedule` also schedules each listed notification again, under its id. On Android the list is the library's
 * own store: a change of "Alarms & reminders" leaves the alarms behind it inexact, or deletes them.
 */
export async function reconcileReminders(
  { adapters, recordStore }: ServiceContext,
  translator: Translator,
  { shouldReschedule = false } = {},
): Promise<void> {
  const { notifications, clock } = adapters;
  await notifications.setChannelName(translator.t("reminders.title"));
  const [permission, pending] = await Promise.all([notifications.getPermission(), notifications.listPending()]);

  const now = clock.getNow();
  const records = recordStore.getState();
  const events = permission === "granted" ? listReminderEvents(records, toLocalDate(now)) : [];
  const plan = planReminders(events, records.settings.reminderLeadMinutes, now);
  const requests = plan.map((reminder) => createNotificationRequest(translator, reminder));

  // Without exact alarms, Android keeps a notification pending past its fire time. Cancelling it would lose it.
  const elapsedReminders = listElapsedReminders(events, now);
  const elapsedIds = new Set(elapsedReminders.map(({ notificationId }) => notificationId));
  const staleNotifications = pending.filter(
    (notification) => !elapsedIds.has(notification.id) && !includesNotification(requests, notification),
  );
  await Promise.all(staleNotifications.map(({ id }) => notifications.cancelNotification(id)));

  const overdueRequests = elapsedReminders
    .filter(({ target }) => parseLocalDate(target.date, target.time) > now)
    .filter(({ notificationId }) => pending.some(({ id }) => id === notificationId))
    .map((reminder) =>
      createNotificationRequest(translator, { ...reminder, fireAtMs: now.getTime() + OVERDUE_DELAY_MS }),
    );
  const requestsToSchedule = shouldReschedule
    ? [...overdueRequests, ...requests]
    : requests.filter((request) => !includesNotification(pending, request));
  await Promise.all(requestsToSchedule.map((request) => notifications.scheduleNotification(request)));

  await recordStore.commitChange(
    (current) => ({ ok: true, records: storeNotificationIds(current, [...elapsedReminders, ...plan], now) }),
    { isBackground: true },
  );
}
