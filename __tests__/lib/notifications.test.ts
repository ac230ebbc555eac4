import { startActivityAsync } from "expo-intent-launcher";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { createNativeNotifications } from "@/lib/notifications";

jest.mock("expo-application", () => ({ applicationId: "app.doorleaf" }));
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: "android.settings.REQUEST_SCHEDULE_EXACT_ALARM" },
  startActivityAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test("shows a notification while the app is in the foreground", async () => {
  createNativeNotifications();
  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("schedules at an absolute instant, with the day that a tap opens", async () => {
  await createNativeNotifications().scheduleNotification({
    id: "id",
    title: "Title",
    body: "Body",
    date: "2027-01-21",
    fireAtMs: 5000,
  });
  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "id",
    content: { title: "Title", body: "Body", sound: true, data: { date: "2027-01-21" } },
    trigger: { type: "date", date: 5000, channelId: "reminders" },
  });
});

test.each([
  [{ granted: true, status: "granted" }, "granted"],
  [{ status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: true }, "denied"],
  [{ status: "denied", canAskAgain: false }, "blocked"],
])("maps the permission %j to %s", async (response, expectedStatus) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await createNativeNotifications().getPermission()).toBe(expectedStatus);
});

test("reports and clears the tap that launched the app", () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { date: "2027-03-04" } } } },
  });
  const listener = jest.fn();
  createNativeNotifications().subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith({ date: "2027-03-04" });
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("opens the app's exact-alarm setting on Android 12 and not on iOS", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(31);
  await createNativeNotifications().openExactAlarmSettings?.();
  const androidCalls = [["android.settings.REQUEST_SCHEDULE_EXACT_ALARM", { data: "package:app.doorleaf" }]];
  expect(startActivityAsync.mock.calls).toEqual(Platform.select({ android: androidCalls, ios: [] }));
});

test("has no exact-alarm setting before Android 12", () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(30);
  expect(createNativeNotifications().openExactAlarmSettings).toBeNull();
});
