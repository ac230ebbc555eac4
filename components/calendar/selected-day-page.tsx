import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { DayCalls } from "@/components/calls/day-calls";
import { DayNotes } from "@/components/notes/day-notes";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Divider, RuledPage } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useCalendar } from "@/hooks/use-calendar";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { adjustDays } from "@/services/days";
import { describeDayLimit, describeFigures } from "@/utils/day-text";
import { formatDuration } from "@/utils/duration";
import { capitalizeFirstLetter } from "@/utils/formatter";
import { getDayOfMonth } from "@/utils/local-date";
import { getDayEntry } from "@/utils/month-records";

import { TimePresets } from "./time-presets";

export function SelectedDayPage(): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const context = useServiceContext();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const date = useCalendar((state) => state.selectedDate);
  const entry = useRecords((records) => getDayEntry(records, date));
  const isFuture = date > today;

  async function addMinutes(minutes: number): Promise<void> {
    const result = await adjustDays(context, [{ date, delta: { minutes } }]);
    if (result.ok) {
      const message = t("calendar.timeAdded", {
        duration: formatDuration(minutes),
        date: formatDate(date, "shortDate"),
      });
      showSnackbar({ message, undo: result.undo });
    } else if (result.reason === "dayLimit") {
      showSnackbar({ message: describeDayLimit(translator, result) });
    }
  }

  const headingParts = [formatDate(date, "weekday"), date === today ? t("common.today") : formatDate(date, "month")];
  const emptySummary = isFuture ? t("calendar.futureDay") : t("calendar.emptyDay");

  return (
    <RuledPage testID="selected-day" style={styles.page}>
      <Row gap="sm" style={styles.header}>
        <Row isFlexible isWrapping style={styles.title}>
          <AppText variant="dayNumber" color="accent">
            {getDayOfMonth(date)}
          </AppText>
          <Column style={styles.headings}>
            <AppText role="heading" variant="rowTitle">
              {headingParts.map(capitalizeFirstLetter).join(" · ")}
            </AppText>
            <AppText variant="secondary" color="textSecondary" testID="day-summary">
              {entry ? describeFigures(translator, entry).join(" · ") : emptySummary}
            </AppText>
          </Column>
        </Row>
        <Button
          label={t("common.edit")}
          accessibilityLabel={t("calendar.editDay")}
          variant="text"
          onPress={() => navigation.navigate("DayEditor", { date })}
          testID="edit-day-button"
        />
      </Row>
      <Divider isAccent />
      {!isFuture && <TimePresets onAdd={(minutes) => void addMinutes(minutes)} testID="day-preset" />}
      <DayNotes date={date} />
      <DayCalls date={date} />
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  header: { paddingBottom: 2 },
  title: { columnGap: SPACING.sm },
  headings: { flexGrow: 1, flexBasis: 135 },
});
