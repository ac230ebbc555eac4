import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import { getMonthKey } from "@/utils/common/local-date";
import { listDayNotes } from "@/utils/notes/notes";
import { listGroup } from "@/utils/records/collections";

import { NoteList } from "./note-list";
import { useStoredNoteEditor } from "./use-stored-note-editor";

/** The stored notes of the day selected on Calendar. */
export function DayNotes({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslator();
  const monthNotes = useRecords((records) => listGroup(records, "notes", getMonthKey(date)));
  const openNoteEditor = useStoredNoteEditor();
  return (
    <Column>
      <NoteList date={date} notes={listDayNotes(monthNotes, date)} onOpenNote={(note) => openNoteEditor(date, note)} />
      <Row>
        <Button
          label={t("notes.add")}
          icon="plus"
          variant="text"
          onPress={() => openNoteEditor(date)}
          testID="add-note-button"
        />
      </Row>
    </Column>
  );
}
