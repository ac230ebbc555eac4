import type { LocalDate } from "@/schemas/primitives";
import type { Clock } from "@/types/adapters/device";
import type { NotificationRequest, Notifications } from "@/types/adapters/notifications";

import { createEventSource } from "./event-source";
import { createFakePermission, type FakePermission } from "./fake-permission";

const IOS_MAX_PENDING_COUNT = 64;

export interface FakeNotifications extends Notifications {
  readonly permission: FakePermission;
  readonly pending: Map<string, NotificationRequest>;
  /** Removes and returns the pending notifications whose time has come. */
  deliverDueNotifications: () => NotificationRequest[];
  tapNotification: (date: LocalDate) => void;
}

/** Returns a scheduler that rejects what either platform would reject or drop. */
export function createFakeNotifications(clock: Clock): FakeNotifications {
  const permission = createFakePermission();
  const pending = new Map<string, NotificationRequest>();
  const taps = createEventSource<LocalDate>({ isBuffered: true });
  let hasChannel = false;

  return {
    permission,
    pending,
    setChannelName: async () => {
      hasChannel = true;
    },
    getPermission: permission.getPermission,
    requestPermission: () => (hasChannel ? permission.requestPermission() : permission.getPermission()),
    listPending: async () => [...pending.values()],
    scheduleNotification: async (request) => {
      if (request.fireAtMs <= clock.getNow().getTime())
        throw new RangeError(`fireAtMs must be in the future, got ${request.fireAtMs}`);
      if (pending.size >= IOS_MAX_PENDING_COUNT)
        throw new RangeError(`pending count must be at most ${IOS_MAX_PENDING_COUNT}`);
      pending.set(request.id, request);
    },
    cancelNotification: async (id) => void pending.delete(id),
    subscribeToTaps: taps.subscribe,
    openExactAlarmSettings: null,
    tapNotification: taps.emit,
    deliverDueNotifications: () => {
      const dueRequests = [...pending.values()].filter(({ fireAtMs }) => fireAtMs <= clock.getNow().getTime());
      for (const { id } of dueRequests) pending.delete(id);
      return permission.status === "granted" ? dueRequests : [];
    },
  };
}
