import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { EmbeddedSettings } from "@/config/build-settings";
import type { Adapters } from "@/types/adapters";

import { nativeAccelerometer } from "./accelerometer";
import { createBackupApi } from "./backup-api";
import { getDeviceLabel } from "./device-label";
import { createErrorLog } from "./error-log";
import { nativeFiles } from "./files";
import { nativeHaptics } from "./haptics";
import { createHttpClient } from "./http-client";
import { nativeIncomingFiles } from "./incoming-files";
import { nativeLifecycle } from "./lifecycle";
import { nativeLinking } from "./linking";
import { nativeLocalization } from "./localization";
import { nativeLocation } from "./location";
import { nativeMapFiles } from "./map-files";
import { getNavigationApp } from "./navigation-app";
import { createNativeNotifications } from "./notifications";
import { createPlacesApi } from "./places-api";
import { nativeCryptography, nativeSecureStorage } from "./security";
import { nativeMail, nativeSharing, nativeTextMessages } from "./sharing";
import { createNativeSystemUi } from "./system-ui";

/** Call this once, before the first render: it keeps the splash screen up and installs the notification handler. */
export function createNativeAdapters({ apiUrl }: EmbeddedSettings): Adapters {
  const httpClient = createHttpClient(apiUrl);
  const clock = { getNow: () => new Date() };
  return {
    ...createErrorLog(AsyncStorage, clock),
    storage: AsyncStorage,
    secureStorage: nativeSecureStorage,
    cryptography: nativeCryptography,
    backupApi: createBackupApi(httpClient),
    deviceLabel: getDeviceLabel(),
    clock,
    generateId: randomUUID,
    lifecycle: nativeLifecycle,
    localization: nativeLocalization,
    systemUi: createNativeSystemUi(),
    haptics: nativeHaptics,
    accelerometer: nativeAccelerometer,
    linking: nativeLinking,
    notifications: createNativeNotifications(),
    location: nativeLocation,
    mapFiles: nativeMapFiles,
    navigationApp: getNavigationApp(),
    placesApi: createPlacesApi(httpClient),
    files: nativeFiles,
    incomingFiles: nativeIncomingFiles,
    sharing: nativeSharing,
    mail: nativeMail,
    textMessages: nativeTextMessages,
  };
}
