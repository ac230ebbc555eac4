import { MS_PER_SECOND } from "@/constants/time";
import type { Records } from "@/schemas/records";
import type { NotificationRequest, PendingNotification } from "@/types/adapters/notifications";
import { toLocalDate } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";
import { putNote } from "@/utils/notes/notes";
import {
  isReminderElapsed,
  listElapsedReminders,
  listNotesFrom,
  planReminders,
  type PlannedReminder,
} from "@/utils/notes/reminder-plan";

import type { ServiceContext } from "./service-context";

/** The system rejects a fire time that has passed by the moment that it receives the request. */
const OVERDUE_DELAY_MS = 5 * MS_PER_SECOND;

function createNotificationRequest(
  { t, formatDate, formatTime }: Translator,
  { note, fireAtMs, notificationId }: PlannedReminder,
): NotificationRequest {
  const title = t("reminders.notificationTitle", {
    weekday: formatDate(note.date, "weekday"),
    time: formatTime(note.time),
  });
  return { id: notificationId, title, body: note.text, fireAtMs, date: note.date };
}

function includesNotification(
  notifications: readonly PendingNotification[],
  { id, title, body }: PendingNotification,
): boolean {
  return notifications.some((other) => other.id === id && other.title === title && other.body === body);
}

/** An elapsed reminder keeps its id, which stops it from being planned again at the note's own time. */
function storeNotificationIds(records: Records, plan: readonly PlannedReminder[], now: Date): Records {
  const plannedIds = new Map(plan.map(({ note, notificationId }) => [note.id, notificationId]));
  return listNotesFrom(records, toLocalDate(now))
    .filter((note) => note.notificationId !== plannedIds.get(note.id) && !isReminderElapsed(note, now))
    .map((note) => ({ ...note, notificationId: plannedIds.get(note.id) }))
    .reduce(putNote, records);
}

/** Returns whether any reminder would be scheduled if notifications were allowed. */
export function hasUpcomingReminders({ adapters, recordStore }: ServiceContext): boolean {
  const now = adapters.clock.getNow();
  const records = recordStore.getState();
  return planReminders(listNotesFrom(records, toLocalDate(now)), records.settings.reminderLeadMinutes, now).length > 0;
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
  const notes = permission === "granted" ? listNotesFrom(records, toLocalDate(now)) : [];
  const plan = planReminders(notes, records.settings.reminderLeadMinutes, now);
  const requests = plan.map((reminder) => createNotificationRequest(translator, reminder));

  // Without exact alarms, Android keeps a notification pending past its fire time. Cancelling it would lose it.
  const overdueIds = new Set(
    notes.filter((note) => note.remind && isReminderElapsed(note, now)).map((note) => note.notificationId),
  );
  const staleNotifications = pending.filter(
    (notification) => !overdueIds.has(notification.id) && !includesNotification(requests, notification),
  );
  await Promise.all(staleNotifications.map(({ id }) => notifications.cancelNotification(id)));

  const overdueRequests = listElapsedReminders(notes, now)
    .filter(({ notificationId }) => pending.some(({ id }) => id === notificationId))
    .map((reminder) =>
      createNotificationRequest(translator, { ...reminder, fireAtMs: now.getTime() + OVERDUE_DELAY_MS }),
    );
  const requestsToSchedule = shouldReschedule
    ? [...overdueRequests, ...requests]
    : requests.filter((request) => !includesNotification(pending, request));
  await Promise.all(requestsToSchedule.map((request) => notifications.scheduleNotification(request)));

  await recordStore.commitChange((current) => ({ ok: true, records: storeNotificationIds(current, plan, now) }), {
    isBackground: true,
  });
}
