import type { Coordinates } from "@/schemas/call";

import type { PermissionStatus } from "./device";

export interface Position extends Coordinates {
  /** `Infinity` when the platform reports none. */
  accuracyMeters: number;
}

export interface Location {
  /** `granted` includes a grant of approximate location only. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  hasServicesEnabled: () => Promise<boolean>;
  /** Has no timeout, and may never settle. */
  getCurrentPosition: () => Promise<Position>;
  getLastKnownPosition: (maxAgeMs: number) => Promise<Position | null>;
}
