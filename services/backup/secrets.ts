import type { ServiceContext } from "@/services/service-context";
import { updateDeviceState } from "@/services/settings";
import { CancellationError } from "@/utils/common/task-progress";

const SECRET_KEYS = { token: "doorleaf.session-token", backupKey: "doorleaf.backup-key" };
type SecretName = keyof typeof SECRET_KEYS;

export function deleteSecret({ adapters }: ServiceContext, name: SecretName): Promise<void> {
  return adapters.secureStorage.removeItem(SECRET_KEYS[name]);
}

/**
 * Returns the id of this install. The first call creates it and deletes the secrets that iOS kept from an earlier
 * install. Throws `CancellationError` when the write fails and the user declines to retry.
 */
export async function ensureInstallId(context: ServiceContext): Promise<string> {
  const storedId = context.recordStore.getState().device.installId;
  if (storedId) return storedId;
  await Promise.all([deleteSecret(context, "token"), deleteSecret(context, "backupKey")]);
  const installId = context.adapters.generateId();
  const result = await updateDeviceState(context, { installId });
  if (!result.ok) throw new CancellationError();
  return installId;
}

/** Returns null for a secret that is missing, unreadable or from an earlier install, so the user is asked again. */
export async function readSecret({ adapters, recordStore }: ServiceContext, name: SecretName): Promise<string | null> {
  if (!recordStore.getState().device.installId) return null;
  return adapters.secureStorage.getItem(SECRET_KEYS[name]).catch(() => null);
}

export async function writeSecret(context: ServiceContext, name: SecretName, value: string): Promise<void> {
  await ensureInstallId(context);
  await context.adapters.secureStorage.setItem(SECRET_KEYS[name], value);
}
