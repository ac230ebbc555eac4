import { MS_PER_MINUTE } from "@/constants/time";
import type { BackupMeta } from "@/schemas/backup-api";
import type { BackupState } from "@/schemas/backup-state";
import type { ServiceContext } from "@/services/service-context";
import type { ApiResult } from "@/types/adapters/backup-api";
import type { TaskOptions } from "@/types/task";

import type { BackupContext, BackupStage, Session, SignInPurpose } from "./backup-context";
import { updateStateInBackground, updateStateOrCancel } from "./backup-state";
import { readSecret, writeSecret } from "./secrets";

/** A minute less than the server's limit, which leaves time to type the code. */
const CODE_REUSE_MS = 9 * MS_PER_MINUTE;

/** Resets what belongs to the signed-in account, so that none of it applies to the next one. */
export const SIGNED_OUT_STATE = {
  backupEmail: undefined,
  isSessionRejected: undefined,
  backupProtection: undefined,
  unconfirmedUpload: undefined,
  isAutomaticBackupOn: undefined,
  automaticFailure: undefined,
} satisfies Partial<BackupState>;

export async function readSession(context: ServiceContext): Promise<Session | null> {
  const email = context.recordStore.getState().device.backupEmail;
  const token = await readSecret(context, "token");
  return email && token ? { email, token } : null;
}

async function storeSession(context: ServiceContext, { email, token }: Session): Promise<void> {
  const { backupEmail, lastBackup } = context.recordStore.getState().device;
  // Version 1.0 kept the password over a sign-out, and did not store the account of the last backup.
  const mayBeOtherAccount = backupEmail ? backupEmail !== email : lastBackup !== undefined && !lastBackup.email;
  if (mayBeOtherAccount) await updateStateOrCancel(context, SIGNED_OUT_STATE);
  await writeSecret(context, "token", token);
  await updateStateOrCancel(context, {
    backupEmail: email,
    isSessionRejected: undefined,
    sentCode: undefined,
    automaticFailure: undefined,
    lastBackup:
      lastBackup && (lastBackup.email ?? backupEmail ?? email) === email ? { ...lastBackup, email } : undefined,
  });
}

/** Returns the last code that was mailed, while it can still be entered. */
export function findUsableCode({ adapters, recordStore }: ServiceContext): BackupState["sentCode"] {
  const { sentCode } = recordStore.getState().device;
  const ageMs = sentCode ? adapters.clock.getNow().getTime() - Date.parse(sentCode.sentAt) : Infinity;
  return ageMs >= 0 && ageMs < CODE_REUSE_MS ? sentCode : undefined;
}

export async function sendNewCode(
  context: ServiceContext,
  email: string,
  language: string,
  options?: TaskOptions,
): Promise<ApiResult> {
  const { backupApi, clock } = context.adapters;
  const sentAt = clock.getNow().toISOString();
  const result = await backupApi.requestCode(email, language, options);
  if (result.ok) await updateStateInBackground(context, () => ({ sentCode: { email, sentAt } }));
  return result;
}

/** Mails a code to `email`, unless it has one that can still be entered. */
export const ensureCodeSent: typeof sendNewCode = async (context, email, language, options) =>
  findUsableCode(context)?.email === email ? { ok: true } : sendNewCode(context, email, language, options);

export async function redeemCode(context: ServiceContext, email: string, code: string): Promise<ApiResult<Session>> {
  const result = await context.adapters.backupApi.createSession(email, code);
  if (result.ok || result.reason === "expiredCode" || result.reason === "tooManyAttempts") {
    await updateStateInBackground(context, () => ({ sentCode: undefined }));
  }
  return result.ok ? { ...result, email } : result;
}

export function checkConnection({ adapters, prompts }: BackupContext): Promise<ApiResult> {
  return adapters.backupApi.checkHealth(prompts.startStage("connecting"));
}

/** The server must respond before the user is asked for anything. */
export async function startSession(context: BackupContext, purpose: SignInPurpose): Promise<ApiResult<Session>> {
  const health = await checkConnection(context);
  if (!health.ok) return health;
  const session = await context.prompts.signIn(purpose);
  await storeSession(context, session);
  return { ok: true, ...session };
}

/** Replaces a token that the server rejected. */
export async function renewSession(context: BackupContext, email: string): Promise<ApiResult<Session>> {
  const { prompts, language } = context;
  const codeResult = await ensureCodeSent(context, email, language, prompts.startStage("connecting"));
  if (!codeResult.ok) return codeResult;
  const session = await prompts.renewSession(email);
  await storeSession(context, session);
  return { ok: true, ...session };
}

/** Stores whether the server accepted the session's token for `result`, and returns `result`. */
export async function recordAuthorization<Value>(
  context: ServiceContext,
  { email }: Session,
  result: ApiResult<Value>,
): Promise<ApiResult<Value>> {
  if (!result.ok && result.reason !== "unauthorized") return result;
  const isSessionRejected = result.ok ? undefined : true;
  await updateStateInBackground(context, ({ device }) =>
    device.backupEmail === email && device.isSessionRejected !== isSessionRejected ? { isSessionRejected } : undefined,
  );
  return result;
}

/** Runs `sendRequest` after a sign-in if one is needed. After a 401 it asks for a new code and repeats it once. */
export async function sendAuthorizedRequest<Value>(
  context: BackupContext,
  stage: BackupStage,
  sendRequest: (token: string, options: TaskOptions) => Promise<ApiResult<Value>>,
): Promise<ApiResult<Value>> {
  const sendWithSession = async (session: Session): Promise<ApiResult<Value>> =>
    recordAuthorization(context, session, await sendRequest(session.token, context.prompts.startStage(stage)));

  const storedSession = await readSession(context);
  const session = storedSession ? { ok: true as const, ...storedSession } : await startSession(context, "account");
  if (!session.ok) return session;
  const result = await sendWithSession(session);
  if (result.ok || result.reason !== "unauthorized") return result;
  const renewedSession = await renewSession(context, session.email);
  return renewedSession.ok ? sendWithSession(renewedSession) : renewedSession;
}

/** Lists the account's backups, and forgets this install's last one if the server no longer has it. */
export async function listBackups(
  context: ServiceContext,
  token: string,
  options?: TaskOptions,
): Promise<ApiResult<{ backups: BackupMeta[] }>> {
  const expectedId = context.recordStore.getState().device.lastBackup?.id;
  const list = await context.adapters.backupApi.listBackups(token, options);
  if (list.ok && expectedId && !list.backups.some(({ id }) => id === expectedId)) {
    await updateStateInBackground(context, ({ device }) =>
      device.lastBackup?.id === expectedId ? { lastBackup: undefined } : undefined,
    );
  }
  return list;
}

/** Like `listBackups`, and signs in when that is needed. */
export function signInAndListBackups(context: BackupContext): Promise<ApiResult<{ backups: BackupMeta[] }>> {
  return sendAuthorizedRequest(context, "connecting", (token, options) => listBackups(context, token, options));
}
