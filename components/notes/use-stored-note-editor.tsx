import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { CalendarNote } from "@/schemas/calendar-note";
import type { LocalDate } from "@/schemas/primitives";
import { deleteNote, saveNote } from "@/services/notes";

import { NoteSheet } from "./note-sheet";

/** Returns a function that opens `note`, or a new note on `date`, in a sheet that stores its changes at once. */
export function useStoredNoteEditor(): (date: LocalDate, note?: CalendarNote) => void {
  const { t, formatDate } = useTranslator();
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();

  async function handleDelete(note: CalendarNote): Promise<void> {
    const result = await deleteNote(context, note);
    if (result.ok) showSnackbar({ message: t("notes.deleted"), undo: result.undo });
  }

  return (date, note) => {
    async function handleSave(editedNote: CalendarNote): Promise<boolean> {
      const { ok } = await saveNote(context, editedNote, note);
      if (ok && editedNote.date !== date)
        showSnackbar({ message: t("notes.savedOn", { date: formatDate(editedNote.date, "shortDate") }) });
      return ok;
    }
    openSheet(
      <NoteSheet
        date={date}
        note={note}
        saveLabel={t("common.save")}
        onSave={handleSave}
        onDelete={(deletedNote) => void handleDelete(deletedNote)}
      />,
    );
  };
}
