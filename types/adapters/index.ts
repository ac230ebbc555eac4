import type { ComponentType } from "react";

import type { BackupApi } from "./backup-api";
import type { DateTimePickerProps } from "./date-time-picker";
import type { Accelerometer, AppLifecycle, Clock, Haptics, Linking, Localization, SystemUi } from "./device";
import type { ErrorLog } from "./error-log";
import type { Files, IncomingFiles } from "./files";
import type { Location } from "./location";
import type { MapFiles, NavigationApp, TileMapProps } from "./map";
import type { Notifications } from "./notifications";
import type { PlacesApi } from "./places-api";
import type { Cryptography, SecureStorage } from "./security";
import type { Mail, Sharing, TextMessages } from "./sharing";
import type { KeyValueStorage } from "./storage";

/** Every effect of the app. An entry point creates these and passes them to `AppRoot`. */
export interface Adapters extends ErrorLog {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  cryptography: Cryptography;
  backupApi: BackupApi;
  /** Names this phone in the list of backups. */
  deviceLabel: string;
  clock: Clock;
  generateId: () => string;
  lifecycle: AppLifecycle;
  localization: Localization;
  systemUi: SystemUi;
  haptics: Haptics;
  accelerometer: Accelerometer;
  linking: Linking;
  notifications: Notifications;
  location: Location;
  mapFiles: MapFiles;
  navigationApp: NavigationApp;
  placesApi: PlacesApi;
  files: Files;
  incomingFiles: IncomingFiles;
  sharing: Sharing;
  mail: Mail;
  textMessages: TextMessages;
}

/** The native views, passed to `AppRoot` beside the adapters. */
export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null in a build that cannot draw a map. */
  TileMap: ComponentType<TileMapProps> | null;
}
