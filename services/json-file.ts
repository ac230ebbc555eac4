import type { Adapters } from "@/types/adapters";
import type { Failure, Success } from "@/types/result";

/** Reads the UTF-8 JSON file at `uri`, ignoring a byte order mark. A file over `maxBytes` is rejected unread. */
export async function readJsonFile(
  { files, logError }: Adapters,
  uri: string,
  maxBytes: number,
): Promise<Success<{ value: unknown }> | Failure<"unreadable" | "tooLarge" | "malformed">> {
  let bytes: Uint8Array;
  try {
    if ((await files.getSizeBytes(uri)) > maxBytes) return { ok: false, reason: "tooLarge" };
    bytes = await files.readBytes(uri);
  } catch (error) {
    logError("readFile", error);
    return { ok: false, reason: "unreadable" };
  }

  try {
    return { ok: true, value: JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes)) };
  } catch {
    return { ok: false, reason: "malformed" };
  }
}
