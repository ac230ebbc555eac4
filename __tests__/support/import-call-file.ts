import { importCall, readCallFile } from "@/services/call-import";
import { getCallRecord } from "@/utils/records/call-records";

export function readCallFileContent(context, content) {
  return readCallFile(context, context.adapters.files.addFile("attachment.bin", content).uri);
}

/** Imports a file with `content`. Returns the stored call record, or the failure. */
export async function importCallFileContent(context, content) {
  const file = await readCallFileContent(context, content);
  if (!file.ok) return file;
  const result = await importCall(context, file.sharedCall);
  return result.ok ? { ok: true, ...getCallRecord(context.recordStore.getState(), result.callId) } : result;
}
