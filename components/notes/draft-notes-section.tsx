import type { Dispatch, ReactElement, SetStateAction } from "react";

import { Column } from "@/components/ui/layout";
import { SectionHeader } from "@/components/ui/section-header";
import { useDraftSnackbar } from "@/hooks/use-draft-snackbar";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { CalendarNote } from "@/schemas/calendar-note";
import type { LocalDate } from "@/schemas/primitives";
import { upsertById } from "@/utils/common/upsert-by-id";
import { sortNotes } from "@/utils/notes/notes";

import { NoteList } from "./note-list";
import { NoteSheet } from "./note-sheet";

interface DraftNotesSectionProps {
  date: LocalDate;
  notes: readonly CalendarNote[];
  setNotes: Dispatch<SetStateAction<readonly CalendarNote[]>>;
}

/** The notes of the Day Editor's draft. Nothing is stored or scheduled until the day is saved. */
export function DraftNotesSection({ date, notes, setNotes }: DraftNotesSectionProps): ReactElement {
  const { t } = useTranslator();
  const openSheet = useOpenSheet();
  const showDraftSnackbar = useDraftSnackbar();

  function putDraftNote(note: CalendarNote): boolean {
    setNotes((draftNotes) => upsertById(draftNotes, note));
    return true;
  }

  function deleteDraftNote(note: CalendarNote): void {
    setNotes((draftNotes) => draftNotes.filter(({ id }) => id !== note.id));
    showDraftSnackbar(t("notes.deleted"), () => putDraftNote(note));
  }

  const openNote = (note?: CalendarNote): void =>
    openSheet(
      <NoteSheet
        date={date}
        note={note}
        saveLabel={t("common.done")}
        onSave={putDraftNote}
        onDelete={deleteDraftNote}
      />,
    );

  return (
    <Column>
      <SectionHeader
        title={t("notes.title")}
        action={{ label: t("notes.add"), icon: "plus", onPress: openNote, testID: "add-draft-note-button" }}
      />
      <NoteList date={date} notes={sortNotes(notes)} onOpenNote={openNote} />
    </Column>
  );
}
