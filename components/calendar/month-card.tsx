import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MonthGoal } from "@/components/goals/month-goal";
import { UndatedNote } from "@/components/reports/undated-note";
import { MonthSharedRow } from "@/components/submission/month-shared-row";
import { Card, Divider } from "@/components/ui/card";
import { SPACING } from "@/constants/theme";
import { useCalendar } from "@/hooks/use-calendar";
import { useToday } from "@/hooks/use-today";
import { useWidthClass } from "@/hooks/use-width-class";

import { MonthGrid } from "./month-grid";
import { MonthSummary } from "./month-summary";
import { WeekdayHeader } from "./weekday-header";

export function MonthCard(): ReactElement {
  const today = useToday();
  const month = useCalendar((state) => state.visibleMonth);
  const shiftVisibleMonth = useCalendar((state) => state.shiftVisibleMonth);
  const { isLargeText } = useWidthClass();
  // With large text the summary wraps, and a row below it is off screen.
  const sharedRow = <MonthSharedRow month={month} />;
  return (
    <Card style={styles.card}>
      <WeekdayHeader />
      <MonthGrid month={month} onSwipe={(monthCount) => shiftVisibleMonth(monthCount, today)} />
      {isLargeText && sharedRow}
      <Divider />
      <MonthSummary month={month} />
      <UndatedNote months={[month]} align="center" style={styles.note} />
      <MonthGoal month={month} />
      {!isLargeText && sharedRow}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginTop: SPACING.sm },
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
