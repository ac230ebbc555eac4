import { useNavigation } from "@react-navigation/native";
import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { ReminderStatusBanner } from "@/components/notes/reminder-status-banner";
import { StickyNote } from "@/components/notes/sticky-note";
import { useStoredNoteEditor } from "@/components/notes/use-stored-note-editor";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useActiveCalls } from "@/hooks/use-calls";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { CalendarNote } from "@/schemas/calendar-note";
import type { LocalDate } from "@/schemas/primitives";
import { updateSettings } from "@/services/settings";
import {
  buildAgenda,
  hasReminder,
  limitUntimedVisits,
  listLinkedCallRecords,
  listPlannedVisits,
  type AgendaItem,
} from "@/utils/appointments/agenda";
import { EMPTY_CALL_FILTER } from "@/utils/calls/call-filter";
import { getMonthKey } from "@/utils/common/local-date";
import { listDayNotes } from "@/utils/notes/notes";
import { listGroup } from "@/utils/records/collections";
import { hasUpcomingReminder } from "@/utils/reminders/reminder-plan";

import { LinkedCallRow } from "./linked-call-row";
import { PlannedVisitRow } from "./planned-visit-row";

const MAX_UNTIMED_VISITS = 5;

function AgendaNote({ note }: { note: CalendarNote }): ReactElement {
  const now = useCurrentMinute();
  const openNoteEditor = useStoredNoteEditor();
  return (
    <View style={styles.note}>
      <StickyNote
        note={note}
        hasReminder={hasUpcomingReminder(note, now)}
        onPress={() => openNoteEditor(note.date, note)}
      />
    </View>
  );
}

/** The visits, notes and linked calls of the day selected on Calendar, as one list. */
export function DayAgenda({ date, onStudied }: { date: LocalDate; onStudied: () => void }): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const navigation = useNavigation();
  const today = useToday();
  const openNoteEditor = useStoredNoteEditor();
  const calls = useActiveCalls();
  const monthNotes = useRecords((records) => listGroup(records, "notes", getMonthKey(date)));
  const linkedCallRecords = useRecords(useShallow((records) => listLinkedCallRecords(records, date)));
  const [recordedCallIds, setRecordedCallIds] = useState<string[]>([]);

  const plannedVisits = listPlannedVisits(calls, date, today);
  const notes = listDayNotes(monthNotes, date);
  const allItems = buildAgenda({
    date,
    plannedVisits,
    notes,
    linkedCallRecords,
    recordedCallIds: date === today ? recordedCallIds : [],
  });
  const items = limitUntimedVisits(allItems, MAX_UNTIMED_VISITS);

  async function showAllVisits(): Promise<void> {
    await updateSettings(context, { callSortOrder: "nextVisit", callFilter: EMPTY_CALL_FILTER });
    navigation.navigate("Tabs", { screen: "Calls", params: { query: "" } });
  }

  function handleStudied(callId: string): void {
    setRecordedCallIds([...recordedCallIds, callId]);
    onStudied();
  }

  function renderItem(item: AgendaItem): ReactElement {
    switch (item.type) {
      case "planned":
        return (
          <PlannedVisitRow
            call={item.call}
            occurrence={item.occurrence}
            onStudied={() => handleStudied(item.call.id)}
          />
        );
      case "linked":
        return <LinkedCallRow call={item.call} visit={item.visit} />;
      case "note":
        return <AgendaNote note={item.note} />;
    }
  }

  return (
    <Column testID="day-agenda" style={date > today && styles.futureAgenda}>
      {items.map((item, index) => (
        <Fragment key={item.key}>
          {index > 0 && item.type !== "note" && items[index - 1]?.type !== "note" && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {date >= today && items.some(hasReminder) && <ReminderStatusBanner />}
      <Row isJustified isWrapping>
        <Button
          label={t("notes.add")}
          icon="plus"
          variant="text"
          onPress={() => openNoteEditor(date)}
          testID="add-note-button"
        />
        {items.length < allItems.length && (
          <Button
            label={t("calls.showAllDue", { total: plannedVisits.length })}
            variant="text"
            onPress={showAllVisits}
            testID="agenda-show-all"
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  futureAgenda: { paddingTop: SPACING.xs },
  note: { paddingVertical: SPACING.xs },
});
