import { updateDeviceState } from "@/services/settings";
import type { ApiResult } from "@/types/adapters/backup-api";
import type { TaskOptions } from "@/types/task";

import type { BackupContext, BackupResult, BackupStage, Session, SignInPurpose } from "./backup-context";
import { deleteSecret, readSecret, writeSecret } from "./secrets";

async function readSession(context: BackupContext): Promise<Session | null> {
  const email = context.recordStore.getState().device.backupEmail;
  const token = await readSecret(context, "token");
  return email && token ? { email, token } : null;
}

async function storeSession(context: BackupContext, session: Session): Promise<Session> {
  await writeSecret(context, "token", session.token);
  await updateDeviceState(context, { backupEmail: session.email });
  return session;
}

export function checkConnection({ adapters, prompts }: BackupContext): Promise<ApiResult> {
  return adapters.backupApi.checkHealth(prompts.startStage("connecting"));
}

/** Returns the stored session, or signs in. The server must answer before the user is asked for anything. */
export async function ensureSession(context: BackupContext, purpose: SignInPurpose): Promise<ApiResult<Session>> {
  const storedSession = await readSession(context);
  if (storedSession) return { ok: true, ...storedSession };
  const health = await checkConnection(context);
  return health.ok ? { ok: true, ...(await storeSession(context, await context.prompts.signIn(purpose))) } : health;
}

/** Runs `sendRequest` with the session's token. After a 401 it asks for a new code and repeats the request once. */
export async function sendAuthorizedRequest<Value>(
  context: BackupContext,
  stage: BackupStage,
  sendRequest: (token: string, options: TaskOptions) => Promise<ApiResult<Value>>,
): Promise<ApiResult<Value>> {
  const { adapters, prompts, language } = context;
  const session = await ensureSession(context, "account");
  if (!session.ok) return session;
  const result = await sendRequest(session.token, prompts.startStage(stage));
  if (result.ok || result.reason !== "unauthorized") return result;

  const codeResult = await adapters.backupApi.requestCode(session.email, language, prompts.startStage("connecting"));
  if (!codeResult.ok) return codeResult;
  const { token } = await storeSession(context, await prompts.renewSession(session.email));
  return sendRequest(token, prompts.startStage(stage));
}

/** Signs out on this phone even when the server cannot be reached. The token then expires unused. */
export async function signOut(context: BackupContext): Promise<BackupResult> {
  const session = await readSession(context);
  const result = await updateDeviceState(context, { backupEmail: undefined, unconfirmedUpload: undefined });
  if (!result.ok) return result;
  await deleteSecret(context, "token");
  if (session) void context.adapters.backupApi.deleteSession(session.token);
  return { ok: true, outcome: "signedOut" };
}

/** Deletes the account and its backups from the server. The records on this phone stay. */
export async function deleteBackups(context: BackupContext): Promise<BackupResult> {
  const confirmedEmail = context.recordStore.getState().device.backupEmail;
  const session = await ensureSession(context, "account");
  if (!session.ok) return session;
  // An unreadable token leads to a new sign-in, which can be to an account that the confirmation did not name.
  if (session.email !== confirmedEmail) return { ok: true };

  const deletion = await sendAuthorizedRequest(context, "connecting", context.adapters.backupApi.deleteAccount);
  if (!deletion.ok) return deletion;
  await deleteSecret(context, "token");
  await updateDeviceState(context, { backupEmail: undefined, unconfirmedUpload: undefined, lastBackup: undefined });
  return { ok: true, outcome: "deleted" };
}
