import { MAX_CALL_FILE_BYTES, type SharePacket } from "@/schemas/share-packet";
import type { Adapters } from "@/types/adapters";
import type { Failure, Success } from "@/types/result";
import type { Translator } from "@/utils/common/translator";
import { createCallFileStem, describeSharedCall } from "@/utils/sharing/share-text";

import type { ServiceContext } from "./service-context";

export type ShareFailure = Failure<"tooLarge" | "fileNotWritten" | "shareSheetFailed" | "mailUnavailable">;
export type ShareResult = Success | ShareFailure;

/** Android's Bluetooth app rejects JSON files, so it gets the same content as `text`. */
const FILE_TYPES = {
  json: { extension: "json", mimeType: "application/json" },
  text: { extension: "json.txt", mimeType: "text/plain" },
};
type FileType = keyof typeof FILE_TYPES;

const FILE_SUFFIX_LENGTH = 6;

async function writeCallFile(
  { adapters }: ServiceContext,
  packet: SharePacket,
  fileType: FileType,
): Promise<Success<{ uri: string }> | ShareFailure> {
  const bytes = new TextEncoder().encode(JSON.stringify(packet, null, 2));
  if (bytes.length > MAX_CALL_FILE_BYTES) return { ok: false, reason: "tooLarge" };

  // The receiving app may read the file later, so the next share must not overwrite it.
  const stem = createCallFileStem(packet.call.name, adapters.generateId().slice(0, FILE_SUFFIX_LENGTH));
  const fileName = `${stem}.${FILE_TYPES[fileType].extension}`;
  try {
    return { ok: true, uri: await adapters.files.writeTemporaryFile(fileName, bytes) };
  } catch (error) {
    adapters.logError("writeCallFile", error);
    return { ok: false, reason: "fileNotWritten" };
  }
}

async function toShareResult(
  { logError }: Adapters,
  operation: Promise<void>,
  reason: ShareFailure["reason"],
): Promise<ShareResult> {
  try {
    await operation;
    return { ok: true };
  } catch (error) {
    logError("shareCall", error);
    return { ok: false, reason };
  }
}

/** Passes the call file to the system's share sheet. */
export async function shareCallFile(
  context: ServiceContext,
  { t }: Translator,
  packet: SharePacket,
  fileType: FileType,
): Promise<ShareResult> {
  const file = await writeCallFile(context, packet, fileType);
  if (!file.ok) return file;
  const sharedFile = { uri: file.uri, mimeType: FILE_TYPES[fileType].mimeType, dialogTitle: t("sharing.title") };
  return toShareResult(context.adapters, context.adapters.sharing.shareFile(sharedFile), "shareSheetFailed");
}

/** Passes the call as readable text to the system's share sheet. */
export function shareCallText(
  { adapters }: ServiceContext,
  translator: Translator,
  packet: SharePacket,
): Promise<ShareResult> {
  return toShareResult(
    adapters,
    adapters.sharing.shareText(describeSharedCall(translator, packet)),
    "shareSheetFailed",
  );
}

/** Opens a mail draft with the call as readable text and the call file attached. */
export async function composeCallMail(
  context: ServiceContext,
  translator: Translator,
  packet: SharePacket,
): Promise<ShareResult> {
  const file = await writeCallFile(context, packet, "json");
  if (!file.ok) return file;
  const { subject, body } = describeSharedCall(translator, packet);
  const draft = {
    recipients: [],
    subject,
    body: `${body}\n\n${translator.t("sharing.mail.attachmentHint")}`,
    attachmentUris: [file.uri],
  };
  return toShareResult(context.adapters, context.adapters.mail.composeMail(draft), "mailUnavailable");
}
