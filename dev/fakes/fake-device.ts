import { once } from "es-toolkit/function/once";

import type { AppLifecycle, DeviceLocale, Linking, Localization } from "@/types/adapters/device";

import { createEventSource } from "./event-source";

/** What `openedUrls` records for `openAppSettings`. */
export const APP_SETTINGS_URL = "app-settings:";

export interface FakeLifecycle extends AppLifecycle {
  enterForeground: () => void;
  enterIdle: () => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundEvents = createEventSource();
  const idleEvents = createEventSource();
  return {
    subscribeToForeground: foregroundEvents.subscribe,
    enterForeground: () => foregroundEvents.emit(),
    subscribeToNextIdle: (listener) => idleEvents.subscribe(once(listener)),
    enterIdle: () => idleEvents.emit(),
  };
}

export interface FakeLocalization extends Localization {
  deviceLocale: DeviceLocale;
}

export function createFakeLocalization(): FakeLocalization {
  const localization: FakeLocalization = {
    deviceLocale: { languageCodes: ["en"], regionCode: "US", firstWeekday: 0, uses24HourClock: false, usesMiles: true },
    getDeviceLocale: () => localization.deviceLocale,
  };
  return localization;
}

export interface FakeLinking extends Linking {
  readonly openedUrls: string[];
  hasUrlHandler: boolean;
}

export function createFakeLinking(): FakeLinking {
  const linking: FakeLinking = {
    openedUrls: [],
    hasUrlHandler: true,
    openUrl: async (url) => {
      if (!linking.hasUrlHandler) throw new Error(`no app handles ${url}`);
      linking.openedUrls.push(url);
    },
    openAppSettings: async () => void linking.openedUrls.push(APP_SETTINGS_URL),
  };
  return linking;
}
