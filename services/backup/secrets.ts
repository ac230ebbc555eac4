import type { ServiceContext } from "@/services/service-context";

import { updateStateOrCancel } from "./backup-state";

const SECRET_KEYS = {
  token: "doorleaf.session-token",
  backupKey: "doorleaf.backup-key",
  unrevokedTokens: "doorleaf.unrevoked-tokens",
};
type SecretName = keyof typeof SECRET_KEYS;

export function deleteSecret({ adapters }: ServiceContext, name: SecretName): Promise<void> {
  return adapters.secureStorage.removeItem(SECRET_KEYS[name]);
}

export async function deleteAccountSecrets(context: ServiceContext): Promise<void> {
  await Promise.all([deleteSecret(context, "token"), deleteSecret(context, "backupKey")]);
}

/** Returns null for a secret that is missing, unreadable or from an earlier install, so the user is asked again. */
export async function readSecret({ adapters, recordStore }: ServiceContext, name: SecretName): Promise<string | null> {
  if (!recordStore.getState().device.installId) return null;
  return adapters.secureStorage.getItem(SECRET_KEYS[name]).catch((error: unknown) => {
    adapters.logError("readSecret", error);
    return null;
  });
}

/** The first write of an install creates its id, and deletes the secrets that iOS kept from an earlier install. */
export async function writeSecret(context: ServiceContext, name: SecretName, value: string): Promise<void> {
  const { adapters, recordStore } = context;
  if (!recordStore.getState().device.installId) {
    await deleteAccountSecrets(context);
    await updateStateOrCancel(context, { installId: adapters.generateId() });
  }
  await adapters.secureStorage.setItem(SECRET_KEYS[name], value);
}
