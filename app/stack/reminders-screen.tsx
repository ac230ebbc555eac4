import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { uniqBy } from "es-toolkit/array/uniqBy";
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
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { describeRepeat, joinDetails } from "@/utils/appointments/appointment-text";
import { describeRelativeDate } from "@/utils/day-editor/day-text";
import { planReminders, type PlannedReminder } from "@/utils/reminders/reminder-plan";
import { listReminderEvents, type ReminderEvent } from "@/utils/reminders/reminder-sources";

function ReminderSubject({ event }: { event: ReminderEvent }): ReactElement {
  const translator = useTranslator();
  const navigation = useNavigation();
  const openNoteEditor = useStoredNoteEditor();
  const { note, call, date, time } = event;
  if (note) return <StickyNote note={note} hasReminder onPress={() => openNoteEditor(date, note)} />;

  const intervalWeeks = call?.appointment?.intervalWeeks;
  const repeatText =
    intervalWeeks &&
    describeRepeat(translator, intervalWeeks, call.appointment?.movedFrom?.date ?? call.nextVisit ?? date);
  return (
    <ListCard>
      <ListRow
        icon="bell-outline"
        title={event.describe(translator).body}
        subtitle={joinDetails([translator.formatTime(time), repeatText])}
        onPress={call && (() => navigation.navigate("CallDetail", { callId: call.id }))}
        testID="reminder-row"
      />
    </ListCard>
  );
}

function ReminderItem({ target, fireAtMs }: PlannedReminder<ReminderEvent>): ReactElement {
  const translator = useTranslator();
  const today = useToday();
  return (
    <Column gap="sm" style={styles.item}>
      <Row isJustified isWrapping style={styles.caption}>
        <AppText variant="overline" color="textSecondary">
          {describeRelativeDate(translator, target.date, today)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {translator.t("reminders.firesAt", { time: translator.formatInstant(new Date(fireAtMs)) })}
        </AppText>
      </Row>
      <ReminderSubject event={target} />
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
  const records = useRecords((allRecords) => allRecords);
  const openNoteEditor = useStoredNoteEditor();
  const plan = planReminders(listReminderEvents(records, today), records.settings.reminderLeadMinutes, now, Infinity);
  // A series is listed once, at its next reminder.
  const reminders = uniqBy(plan, ({ target }) => target.id);

  return (
    <Screen header={<BackHeader title={t("reminders.upcoming")} />} testID="reminders-screen">
      <FlashList
        data={reminders}
        keyExtractor={({ target }) => target.id}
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
