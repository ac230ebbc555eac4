import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import { idSchema, localDateSchema } from "@/schemas/primitives";
import type { Notifications } from "@/types/adapters/notifications";

import { toPermissionStatus } from "./permission-status";

const CHANNEL_ID = "reminders";
const ANDROID_12_API_LEVEL = 31;

const tapSchema = z.object({ date: localDateSchema, callId: idSchema.optional() });

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${applicationId}` });
}

const subscribeToTaps: Notifications["subscribeToTaps"] = (listener) => {
  function handleResponse(response: NotificationResponse | null): void {
    if (!response) return;
    clearLastNotificationResponse();
    const tap = tapSchema.safeParse(response.notification.request.content.data);
    if (tap.success) listener(tap.data);
  }
  handleResponse(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

/** Local notifications only: the app never requests a push token. */
export function createNativeNotifications(): Notifications {
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    setChannelName: async (name) => {
      if (Platform.OS !== "android") return;
      await setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: AndroidImportance.HIGH,
      });
    },
    getPermission: () => getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => requestPermissionsAsync().then(toPermissionStatus),
    listPending: async () => {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? "",
        body: content.body ?? "",
      }));
    },
    scheduleNotification: async ({ id, title, body, date, callId, fireAtMs }) => {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { date, ...(callId && { callId }) } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId: CHANNEL_ID },
      });
    },
    cancelNotification: cancelScheduledNotificationAsync,
    subscribeToTaps,
    openExactAlarmSettings:
      Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL ? openExactAlarmSettings : null,
  };
}
