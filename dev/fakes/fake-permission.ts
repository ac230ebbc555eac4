import type { PermissionStatus } from "@/types/adapters/device";

export interface FakePermission {
  status: PermissionStatus;
  /** What the user answers when the system prompts. */
  promptResponse: PermissionStatus;
  promptCount: number;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: "undetermined",
    promptResponse: "granted",
    promptCount: 0,
    getPermission: async () => permission.status,
    requestPermission: async () => {
      if (permission.status === "undetermined" || permission.status === "denied") {
        permission.promptCount += 1;
        permission.status = permission.promptResponse;
      }
      return permission.status;
    },
  };
  return permission;
}
