import type { CalendarNote } from "@/schemas/calendar-note";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { putNote, removeNote } from "@/utils/notes/notes";

import type { ServiceContext } from "./service-context";

/** Stores `note`. `previousNote` is its stored version, which may have another date. */
export function saveNote(
  { recordStore }: ServiceContext,
  note: CalendarNote,
  previousNote?: CalendarNote,
): Promise<Success | WriteFailure> {
  return recordStore.commitChange((records) => {
    const isMoved = previousNote !== undefined && previousNote.date !== note.date;
    return { ok: true, records: putNote(isMoved ? removeNote(records, previousNote) : records, note) };
  });
}

export async function deleteNote(
  context: ServiceContext,
  note: CalendarNote,
): Promise<Success<{ undo: Undo }> | WriteFailure> {
  const result = await context.recordStore.commitChange((records) => ({
    ok: true,
    records: removeNote(records, note),
  }));
  return result.ok ? { ok: true, undo: () => saveNote(context, note) } : result;
}
