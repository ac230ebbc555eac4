import type { DeviceState } from "@/schemas/device-state";
import type { Records } from "@/schemas/records";
import type { ServiceContext } from "@/services/service-context";
import { updateDeviceState } from "@/services/settings";
import { CancellationError } from "@/utils/common/task-progress";

/** Stores what a backup can do without. A failed write opens no Retry sheet, and does not stop the backup. */
export async function updateStateInBackground(
  { recordStore }: ServiceContext,
  getChanges: (records: Records) => Partial<DeviceState> | undefined,
): Promise<void> {
  await recordStore.commitChange(
    (records) => {
      const changes = getChanges(records);
      return { ok: true, records: changes ? { ...records, device: { ...records.device, ...changes } } : records };
    },
    { isBackground: true },
  );
}

/** Stores what the rest of a flow depends on. Throws `CancellationError` when the user declines to retry the write. */
export async function updateStateOrCancel(context: ServiceContext, changes: Partial<DeviceState>): Promise<void> {
  const result = await updateDeviceState(context, changes);
  if (!result.ok) throw new CancellationError();
}
