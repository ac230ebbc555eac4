import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ReminderStatusBanner } from "@/components/notes/reminder-status-banner";
import { StickyNote } from "@/components/notes/sticky-note";
import { useStoredNoteEditor } from "@/components/notes/use-stored-note-editor";
import { AppText } from "@/components/ui/app-text";
import { ListCard } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Screen, useContentPadding } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-adapters";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { useSetting } from "@/hooks/use-records";
import { useUpcomingNotes } from "@/hooks/use-reminders";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { describeRelativeDate } from "@/utils/day-editor/day-text";
import { planReminders, type PlannedReminder } from "@/utils/notes/reminder-plan";

function ReminderItem({ note, fireAtMs }: PlannedReminder): ReactElement {
  const translator = useTranslator();
  const today = useToday();
  const openNoteEditor = useStoredNoteEditor();
  return (
    <Column gap="sm" style={styles.item}>
      <Row isJustified isWrapping style={styles.caption}>
        <AppText variant="overline" color="textSecondary">
          {describeRelativeDate(translator, note.date, today)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {translator.t("reminders.firesAt", { time: translator.formatInstant(new Date(fireAtMs)) })}
        </AppText>
      </Row>
      <StickyNote note={note} hasReminder onPress={() => openNoteEditor(note.date, note)} />
    </Column>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslator();
  const { notifications } = useAdapters();
  const { openExactAlarmSettings } = notifications;
  const today = useToday();
  const now = useCurrentMinute();
  const contentPadding = useContentPadding();
  const notes = useUpcomingNotes();
  const [leadMinutes] = useSetting("reminderLeadMinutes");
  const openNoteEditor = useStoredNoteEditor();
  const reminders = planReminders(notes, leadMinutes, now, Infinity);

  return (
    <Screen header={<BackHeader title={t("reminders.upcoming")} />} testID="reminders-screen">
      <FlashList
        data={reminders}
        keyExtractor={({ note }) => note.id}
        renderItem={({ item }) => <ReminderItem {...item} />}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <Column gap="md">
            {reminders.length > 0 && <ReminderStatusBanner />}
            {openExactAlarmSettings && (
              <ListCard>
                <ListRow
                  icon="alarm-check"
                  title={t("reminders.exactAlarms.title")}
                  subtitle={t("reminders.exactAlarms.message")}
                  trailingIcon="open-in-new"
                  onPress={() => void openExactAlarmSettings()}
                  testID="exact-alarm-row"
                />
              </ListCard>
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="reminder"
            message={t("reminders.empty")}
            action={{ label: t("notes.add"), icon: "plus", onPress: () => openNoteEditor(today) }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  caption: { columnGap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
