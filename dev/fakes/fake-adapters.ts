import type { AxiosInstance } from "axios";

import { createBackupApi } from "@/lib/backup-api";
import { createErrorLog } from "@/lib/error-log";
import { createPlacesApi } from "@/lib/places-api";
import type { Adapters } from "@/types/adapters";

import { createFakeAccelerometer, type FakeAccelerometer } from "./fake-accelerometer";
import {
  createFakeLifecycle,
  createFakeLinking,
  createFakeLocalization,
  type FakeLifecycle,
  type FakeLinking,
  type FakeLocalization,
} from "./fake-device";
import { createFakeFiles, createFakeIncomingFiles, type FakeFiles, type FakeIncomingFiles } from "./fake-files";
import { createFakeLocation, type FakeLocation } from "./fake-location";
import { createFakeMapFiles, type FakeMapFiles } from "./fake-map-files";
import { createDisconnectedHttpClient, createFakeNetwork, type FakeNetwork } from "./fake-network";
import { createFakeNotifications, type FakeNotifications } from "./fake-notifications";
import { createFakeSecureStorage, fakeCryptography } from "./fake-security";
import {
  createFakeMail,
  createFakeSharing,
  createFakeTextMessages,
  type FakeMail,
  type FakeSharing,
  type FakeTextMessages,
} from "./fake-sharing";
import { createInMemoryStorage, type InMemoryStorage } from "./in-memory-storage";

/** The adapters of the preview, the tests and the benchmarks, with their controls. */
export interface FakeAdapters extends Adapters {
  storage: InMemoryStorage;
  lifecycle: FakeLifecycle;
  localization: FakeLocalization;
  accelerometer: FakeAccelerometer;
  linking: FakeLinking;
  notifications: FakeNotifications;
  location: FakeLocation;
  mapFiles: FakeMapFiles;
  network: FakeNetwork;
  files: FakeFiles;
  incomingFiles: FakeIncomingFiles;
  sharing: FakeSharing;
  mail: FakeMail;
  textMessages: FakeTextMessages;
}

interface FakeAdapterOptions extends Pick<FakeAdapters, "clock" | "storage"> {
  httpClient?: AxiosInstance;
}

export function createFakeAdapters({
  clock,
  storage,
  httpClient = createDisconnectedHttpClient(),
}: FakeAdapterOptions): FakeAdapters {
  const files = createFakeFiles();
  return {
    // Its own storage keeps the log out of the write counts and faults of `storage`.
    ...createErrorLog(createInMemoryStorage(), clock),
    storage,
    secureStorage: createFakeSecureStorage(),
    cryptography: fakeCryptography,
    backupApi: createBackupApi(httpClient),
    deviceLabel: "Pixel 8",
    clock,
    generateId: () => crypto.randomUUID(),
    lifecycle: createFakeLifecycle(),
    localization: createFakeLocalization(),
    systemUi: { hideSplashScreen: () => {}, applyAppearance: () => {} },
    haptics: { playFeedback: () => {} },
    accelerometer: createFakeAccelerometer(),
    linking: createFakeLinking(),
    notifications: createFakeNotifications(clock),
    location: createFakeLocation(),
    mapFiles: createFakeMapFiles(files),
    navigationApp: "google",
    network: createFakeNetwork(httpClient),
    placesApi: createPlacesApi(httpClient),
    files,
    incomingFiles: createFakeIncomingFiles(),
    sharing: createFakeSharing(),
    mail: createFakeMail(),
    textMessages: createFakeTextMessages(),
  };
}
