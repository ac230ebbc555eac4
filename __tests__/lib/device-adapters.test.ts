import { getCalendars, getLocales } from "expo-localization";
import { getCurrentPositionAsync } from "expo-location";
import { Accelerometer } from "expo-sensors";

import { nativeAccelerometer } from "@/lib/accelerometer";
import { getDeviceLabel } from "@/lib/device-label";
import { nativeLocalization } from "@/lib/localization";
import { nativeLocation } from "@/lib/location";

jest.mock("expo-device", () => ({ modelName: "iPhone 15", deviceName: "Ruth's iPhone" }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock("expo-location", () => ({ Accuracy: { High: 4 }, getCurrentPositionAsync: jest.fn() }));
jest.mock("expo-sensors", () => ({ Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() } }));

test("converts an accelerometer timestamp from seconds to milliseconds", () => {
  const listener = jest.fn();
  nativeAccelerometer.subscribeToSamples(listener);
  Accelerometer.addListener.mock.lastCall[0]({ x: 0, y: 0, z: 1, timestamp: 1.5 });
  expect(listener).toHaveBeenCalledWith({ x: 0, y: 0, z: 1, timestampMs: 1500 });
});

test("treats a position without an accuracy as approximate", async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2, accuracy: null } });
  expect(await nativeLocation.getCurrentPosition()).toEqual({ lat: 1, lng: 2, accuracyMeters: Infinity });
});

test("reads the phone's locale", () => {
  getLocales.mockReturnValue([
    { languageCode: "en", regionCode: "GB", measurementSystem: "uk" },
    { languageCode: "fr" },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: 2, uses24hourClock: true }]);
  expect(nativeLocalization.getDeviceLocale()).toEqual({
    languageCodes: ["en", "fr"],
    regionCode: "GB",
    firstWeekday: 1,
    uses24HourClock: true,
    usesMiles: true,
  });
});

test("labels the phone by its model and not by its name", () => {
  expect(getDeviceLabel()).toBe("iPhone 15");
});
