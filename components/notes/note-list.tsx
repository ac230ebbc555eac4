import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import type { CalendarNote } from "@/schemas/calendar-note";
import type { LocalDate } from "@/schemas/primitives";
import { hasUpcomingReminder } from "@/utils/reminders/reminder-plan";

import { ReminderStatusBanner } from "./reminder-status-banner";
import { StickyNote } from "./sticky-note";

interface NoteListProps {
  date: LocalDate;
  notes: readonly CalendarNote[];
  onOpenNote: (note: CalendarNote) => void;
}

export function NoteList({ date, notes, onOpenNote }: NoteListProps): ReactElement | null {
  const now = useCurrentMinute();
  if (notes.length === 0) return null;
  return (
    <Column gap="sm" style={styles.list}>
      {notes.map((note) => (
        <StickyNote
          key={note.id}
          note={note}
          isDateShown={note.date !== date}
          hasReminder={hasUpcomingReminder(note, now)}
          onPress={() => onOpenNote(note)}
        />
      ))}
      {notes.some((note) => hasUpcomingReminder(note, now)) && <ReminderStatusBanner />}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.xs },
});
