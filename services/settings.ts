import type { DeviceState } from "@/schemas/device-state";
import type { Settings } from "@/schemas/settings";
import type { Success, WriteFailure } from "@/types/result";

import type { ServiceContext } from "./service-context";

export function updateSettings(context: ServiceContext, changes: Partial<Settings>): Promise<Success | WriteFailure> {
  return context.recordStore.commitChange((records) => ({
    ok: true,
    records: { ...records, settings: { ...records.settings, ...changes } },
  }));
}

export function updateDeviceState(
  context: ServiceContext,
  changes: Partial<DeviceState>,
): Promise<Success | WriteFailure> {
  return context.recordStore.commitChange((records) => ({
    ok: true,
    records: { ...records, device: { ...records.device, ...changes } },
  }));
}
