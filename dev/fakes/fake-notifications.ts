import type { LocalDate } from "@/schemas/primitives";
import type { Clock } from "@/types/adapters/device";
import type { NotificationRequest, Notifications, NotificationTap } from "@/types/adapters/notifications";

import { createEventSource } from "./event-source";
import { createFakePermission, type FakePermission } from "./fake-permission";

const IOS_MAX_PENDING_COUNT = 64;

export interface FakeNotifications extends Notifications {
  readonly permission: FakePermission;
  /** The library's store of requests. */
  readonly pending: Map<string, NotificationRequest>;
  /** The system's alarms, by request id. Android decides their precision once, when they are scheduled. */
  readonly alarms: Map<string, "exact" | "inexact">;
  /** Android's "Alarms & reminders". Revoking it deletes the exact alarms and leaves `pending` as it is. */
  setExactAlarmsAllowed: (isAllowed: boolean) => void;
  /** Removes and returns the pending notifications whose alarm is due. */
  deliverDueNotifications: () => NotificationRequest[];
  tapNotification: (date: LocalDate, callId?: string) => void;
}

/** Returns a scheduler that rejects what either platform would reject or drop. */
export function createFakeNotifications(clock: Clock): FakeNotifications {
  const permission = createFakePermission();
  const pending = new Map<string, NotificationRequest>();
  const taps = createEventSource<NotificationTap>({ isBuffered: true });
  const alarms: FakeNotifications["alarms"] = new Map();
  let hasChannel = false;
  let areExactAlarmsAllowed = true;

  function removeNotification(id: string): void {
    pending.delete(id);
    alarms.delete(id);
  }

  return {
    permission,
    pending,
    alarms,
    setExactAlarmsAllowed: (isAllowed) => {
      areExactAlarmsAllowed = isAllowed;
      for (const [id, precision] of alarms) if (!isAllowed && precision === "exact") alarms.delete(id);
    },
    setChannelName: async () => {
      hasChannel = true;
    },
    getPermission: permission.getPermission,
    requestPermission: () => (hasChannel ? permission.requestPermission() : permission.getPermission()),
    listPending: async () => [...pending.values()],
    scheduleNotification: async (request) => {
      if (request.fireAtMs <= clock.getNow().getTime())
        throw new RangeError(`fireAtMs must be in the future, got ${request.fireAtMs}`);
      if (!pending.has(request.id) && pending.size >= IOS_MAX_PENDING_COUNT)
        throw new RangeError(`pending count must be at most ${IOS_MAX_PENDING_COUNT}`);
      pending.set(request.id, request);
      alarms.set(request.id, areExactAlarmsAllowed ? "exact" : "inexact");
    },
    cancelNotification: async (id) => removeNotification(id),
    subscribeToTaps: taps.subscribe,
    openExactAlarmSettings: null,
    tapNotification: (date, callId) => taps.emit({ date, callId }),
    deliverDueNotifications: () => {
      const dueRequests = [...pending.values()].filter(
        ({ id, fireAtMs }) => alarms.has(id) && fireAtMs <= clock.getNow().getTime(),
      );
      for (const { id } of dueRequests) removeNotification(id);
      return permission.status === "granted" ? dueRequests : [];
    },
  };
}
