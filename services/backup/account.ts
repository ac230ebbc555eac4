import type { ServiceContext } from "@/services/service-context";
import { updateDeviceState } from "@/services/settings";

import type { BackupContext, BackupResult } from "./backup-context";
import { deleteAccountSecrets, deleteSecret, readSecret, writeSecret } from "./secrets";
import {
  listBackups,
  readSession,
  recordAuthorization,
  sendAuthorizedRequest,
  SIGNED_OUT_STATE,
  signInAndListBackups,
} from "./session";

const TOKEN_SEPARATOR = " ";

async function readUnrevokedTokens(context: ServiceContext): Promise<string[]> {
  return (await readSecret(context, "unrevokedTokens"))?.split(TOKEN_SEPARATOR) ?? [];
}

function writeUnrevokedTokens(context: ServiceContext, tokens: readonly string[]): Promise<void> {
  return tokens.length > 0
    ? writeSecret(context, "unrevokedTokens", tokens.join(TOKEN_SEPARATOR))
    : deleteSecret(context, "unrevokedTokens");
}

/** Revokes the tokens of earlier sign-outs that the server has not confirmed. It never rejects. */
export async function revokePendingTokens(context: ServiceContext): Promise<void> {
  const { backupApi, logError } = context.adapters;
  try {
    for (const token of await readUnrevokedTokens(context)) {
      const result = await backupApi.deleteSession(token);
      if (!result.ok && result.reason !== "unauthorized") return;
      const remainingTokens = (await readUnrevokedTokens(context)).filter((other) => other !== token);
      await writeUnrevokedTokens(context, remainingTokens);
    }
  } catch (error) {
    logError("revokePendingTokens", error);
  }
}

/** Finds out, without a prompt, whether the session and the last backup still exist. */
export async function refreshAccount(context: ServiceContext): Promise<void> {
  await revokePendingTokens(context);
  const session = await readSession(context);
  if (session) await recordAuthorization(context, session, await listBackups(context, session.token));
}

export async function signIn(context: BackupContext): Promise<BackupResult> {
  const list = await signInAndListBackups(context);
  return list.ok ? { ok: true, outcome: "signedIn" } : list;
}

/** Signs out at once and forgets the password. The token is revoked as soon as the server can be reached. */
export async function signOut(context: ServiceContext): Promise<BackupResult> {
  const session = await readSession(context);
  const { lastBackup, backupEmail } = context.recordStore.getState().device;
  const result = await updateDeviceState(context, {
    ...SIGNED_OUT_STATE,
    lastBackup: lastBackup && { ...lastBackup, email: backupEmail },
  });
  if (!result.ok) return result;
  if (session) await writeUnrevokedTokens(context, [...(await readUnrevokedTokens(context)), session.token]);
  await deleteAccountSecrets(context);
  void revokePendingTokens(context);
  return { ok: true, outcome: "signedOut" };
}

export async function signOutOtherPhones(context: BackupContext): Promise<BackupResult> {
  const result = await sendAuthorizedRequest(context, "signingOut", context.adapters.backupApi.deleteOtherSessions);
  return result.ok ? { ok: true, outcome: "othersSignedOut" } : result;
}

/** Signs in if needed, asks for confirmation, and deletes the account with its backups. The records here stay. */
export async function deleteAccount(context: BackupContext): Promise<BackupResult> {
  const { adapters, prompts } = context;
  const list = await signInAndListBackups(context);
  if (!list.ok) return list;
  const session = await readSession(context);
  if (!session) return { ok: false, reason: "unexpected" };
  await prompts.confirmAccountDeletion(session.email);

  const deletion = await sendAuthorizedRequest(context, "deleting", adapters.backupApi.deleteAccount);
  if (!deletion.ok) {
    if (deletion.reason !== "offline") return deletion;
    // When only the response was lost, the token that was valid a moment ago is gone with its account.
    const check = await adapters.backupApi.listBackups(session.token);
    if (check.ok || check.reason !== "unauthorized") return deletion;
  }
  await updateDeviceState(context, { ...SIGNED_OUT_STATE, lastBackup: undefined });
  await deleteAccountSecrets(context);
  return { ok: true, outcome: "deleted" };
}
