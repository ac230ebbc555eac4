import type { Adapters } from "@/types/adapters";
import type { Failure, Success } from "@/types/result";
import { parseJson } from "@/utils/common/parse-json";

/** Reads the file at `uri`. A file over `maxBytes` is rejected unread. */
export async function readFileBytes(
  { files, logError }: Adapters,
  uri: string,
  maxBytes: number,
): Promise<Success<{ bytes: Uint8Array }> | Failure<"unreadable" | "tooLarge">> {
  try {
    if ((await files.getSizeBytes(uri)) > maxBytes) return { ok: false, reason: "tooLarge" };
    return { ok: true, bytes: await files.readBytes(uri) };
  } catch (error) {
    logError("readFile", error);
    return { ok: false, reason: "unreadable" };
  }
}

/** Returns the text without its byte order mark, or undefined when `bytes` are not UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

/** Reads the UTF-8 JSON file at `uri`. A file over `maxBytes` is rejected unread. */
export async function readJsonFile(
  adapters: Adapters,
  uri: string,
  maxBytes: number,
): Promise<Success<{ value: unknown }> | Failure<"unreadable" | "tooLarge" | "malformed">> {
  const file = await readFileBytes(adapters, uri, maxBytes);
  if (!file.ok) return file;
  const value = parseJson(decodeUtf8(file.bytes) ?? "");
  return value === undefined ? { ok: false, reason: "malformed" } : { ok: true, value };
}
