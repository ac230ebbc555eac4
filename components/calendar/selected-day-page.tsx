import type { ReactElement } from "react";
import { StyleSheet, type LayoutChangeEvent } from "react-native";

import { DayAgenda } from "@/components/agenda/day-agenda";
import { DayPlanRow } from "@/components/plan/day-plan-row";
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
  onStudied: () => void;
}

export function SelectedDayPage({ onSummaryLayout, onTimeAdded, onStudied }: SelectedDayPageProps): ReactElement {
  const today = useToday();
  const date = useCalendar((state) => state.selectedDate);

  return (
    <RuledPage testID="selected-day" style={styles.page}>
      <Column onLayout={onSummaryLayout}>
        <DaySummary date={date} />
        <Divider isAccent />
        {date <= today ? <DayPresets date={date} onTimeAdded={onTimeAdded} /> : <DayPlanRow date={date} />}
      </Column>
      <DayAgenda date={date} onStudied={onStudied} />
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: 0, paddingTop: SPACING.xs, paddingRight: SPACING.md, paddingBottom: 0 },
});
