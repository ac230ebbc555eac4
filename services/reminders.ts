import type { Records } from "@/schemas/records";
import type { NotificationRequest, PendingNotification } from "@/types/adapters/notifications";
import { toLocalDate } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";
import { putNote } from "@/utils/notes/notes";
import { isReminderDelivered, listNotesFrom, planReminders, type PlannedReminder } from "@/utils/notes/reminder-plan";

import type { ServiceContext } from "./service-context";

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

/** A delivered reminder keeps its id, which stops it from being planned again at the note's own time. */
function storeNotificationIds(records: Records, plan: readonly PlannedReminder[], now: Date): Records {
  const plannedIds = new Map(plan.map(({ note, notificationId }) => [note.id, notificationId]));
  return listNotesFrom(records, toLocalDate(now))
    .filter((note) => note.notificationId !== plannedIds.get(note.id) && !isReminderDelivered(note, now))
    .map((note) => ({ ...note, notificationId: plannedIds.get(note.id) }))
    .reduce(putNote, records);
}

/** Makes the system's pending notifications equal to the plan. It is idempotent; calls must not overlap. */
export async function reconcileReminders(
  { adapters, recordStore }: ServiceContext,
  translator: Translator,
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
    notes.filter((note) => note.remind && isReminderDelivered(note, now)).map((note) => note.notificationId),
  );
  const staleNotifications = pending.filter(
    (notification) => !overdueIds.has(notification.id) && !includesNotification(requests, notification),
  );
  await Promise.all(staleNotifications.map(({ id }) => notifications.cancelNotification(id)));
  const missingRequests = requests.filter((request) => !includesNotification(pending, request));
  await Promise.all(missingRequests.map((request) => notifications.scheduleNotification(request)));

  await recordStore.commitChange((current) => ({ ok: true, records: storeNotificationIds(current, plan, now) }), {
    isBackground: true,
  });
}
