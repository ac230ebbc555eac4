export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can only be changed in the phone's settings. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export interface Clock {
  getNow: () => Date;
}

export interface AppLifecycle {
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  /** Calls `listener` once, when the JavaScript thread next has no work. */
  subscribeToNextIdle: (listener: () => void) => Unsubscribe;
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  /** ISO 3166 code. */
  regionCode: string | null;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  usesMiles: boolean;
}

export interface Localization {
  getDeviceLocale: () => DeviceLocale;
}

export interface SystemUi {
  hideSplashScreen: () => void;
  /** Applies the theme to the parts that the system draws: keyboard, pickers and the root view. */
  applyAppearance: (appearance: "system" | "light" | "dark", backgroundColor: string) => void;
}

export type HapticKind = "selection" | "success" | "warning";

export interface Haptics {
  playFeedback: (kind: HapticKind) => void;
}

/** Acceleration in g, gravity included. */
export interface AccelerationSample {
  x: number;
  y: number;
  z: number;
  timestampMs: number;
}

export interface Accelerometer {
  subscribeToSamples: (listener: (sample: AccelerationSample) => void) => Unsubscribe;
}

export interface Linking {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
}
