import type { ReactElement } from "react";
import { StyleSheet, type LayoutChangeEvent } from "react-native";

import { DayCalls } from "@/components/calls/day-calls";
import { DayNotes } from "@/components/notes/day-notes";
import { Divider, RuledPage } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useCalendar } from "@/hooks/use-calendar";
import { useToday } from "@/hooks/use-today";

import { DayPresets } from "./day-presets";
import { DaySummary } from "./day-summary";

interface SelectedDayPageProps {
  /** Receives the layout of the heading and the time presets. */
  onSummaryLayout: (event: LayoutChangeEvent) => void;
  onTimeAdded: () => void;
}

export function SelectedDayPage({ onSummaryLayout, onTimeAdded }: SelectedDayPageProps): ReactElement {
  const today = useToday();
  const date = useCalendar((state) => state.selectedDate);

  return (
    <RuledPage testID="selected-day" style={styles.page}>
      <Column gap="xs" onLayout={onSummaryLayout}>
        <DaySummary date={date} />
        <Divider isAccent />
        {date <= today && <DayPresets date={date} onTimeAdded={onTimeAdded} />}
      </Column>
      <DayNotes date={date} />
      <DayCalls date={date} />
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
