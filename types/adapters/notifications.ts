import type { LocalDate } from "@/schemas/primitives";

import type { PermissionStatus, Unsubscribe } from "./device";

export interface PendingNotification {
  id: string;
  title: string;
  body: string;
}

export interface NotificationRequest extends PendingNotification {
  /** An absolute instant in the future. */
  fireAtMs: number;
  /** The day of the event, which a tap opens. */
  date: LocalDate;
  /** The call that a tap opens instead. */
  callId?: string;
}

export type NotificationTap = Pick<NotificationRequest, "date" | "callId">;

export interface Notifications {
  /** Creates or renames Android's notification channel. Android 13 shows no permission prompt without one. */
  setChannelName: (name: string) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  listPending: () => Promise<PendingNotification[]>;
  scheduleNotification: (request: NotificationRequest) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps: (listener: (tap: NotificationTap) => void) => Unsubscribe;
  /** Null where the system has no exact-alarm setting: iOS, and Android before 12. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
