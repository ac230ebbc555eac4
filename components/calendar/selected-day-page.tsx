import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, type LayoutChangeEvent } from "react-native";

import { DayCalls } from "@/components/calls/day-calls";
import { DayNotes } from "@/components/notes/day-notes";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Divider, RuledPage } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useCalendar } from "@/hooks/use-calendar";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { describeFigures } from "@/utils/day-text";
import { capitalizeFirstLetter } from "@/utils/formatter";
import { getDayOfMonth } from "@/utils/local-date";
import { getDayEntry } from "@/utils/month-records";

import { DayPresets } from "./day-presets";

interface SelectedDayPageProps {
  /** Receives the layout of the heading and the time presets. */
  onSummaryLayout: (event: LayoutChangeEvent) => void;
  onTimeAdded: () => void;
}

export function SelectedDayPage({ onSummaryLayout, onTimeAdded }: SelectedDayPageProps): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const navigation = useNavigation();
  const today = useToday();
  const date = useCalendar((state) => state.selectedDate);
  // The call rows are the main cost of a selection, so they render after the rest of the page.
  const deferredDate = useDeferredValue(date);
  const entry = useRecords((records) => getDayEntry(records, date));
  const isFuture = date > today;

  const headingParts = [formatDate(date, "weekday"), date === today ? t("common.today") : formatDate(date, "month")];
  const emptySummary = isFuture ? t("calendar.futureDay") : t("calendar.emptyDay");

  return (
    <RuledPage testID="selected-day" style={styles.page}>
      <Column gap="xs" onLayout={onSummaryLayout}>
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
        {!isFuture && <DayPresets key={date} date={date} onTimeAdded={onTimeAdded} />}
      </Column>
      <DayNotes date={date} />
      <DayCalls date={deferredDate} />
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  header: { paddingBottom: 2 },
  title: { columnGap: SPACING.sm },
  headings: { flexGrow: 1, flexBasis: 135 },
});
