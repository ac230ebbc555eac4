import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from "expo";

import type { PermissionStatus } from "@/types/adapters/device";

export function toPermissionStatus({ granted, canAskAgain, status }: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  if (status === ExpoPermissionStatus.UNDETERMINED) return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}
