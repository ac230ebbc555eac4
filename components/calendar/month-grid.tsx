import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { createRequiredContext } from "@/hooks/create-required-context";
import { useActiveCalls } from "@/hooks/use-calls";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import { countPlannedVisits } from "@/utils/appointments/agenda";
import { listPaddingWeeks } from "@/utils/calendar/month-grid";
import { getFirstDateOfMonth, getMonthKey } from "@/utils/common/local-date";

import { DayCell } from "./day-cell";
import { MonthPager, type MonthPagerProps } from "./month-pager";
import { useCalendarLocale } from "./use-calendar-locale";
import { useDayTap, type DayTapHandler } from "./use-day-tap";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

interface Grid {
  shownMonth: MonthKey;
  plannedVisitCounts: Record<LocalDate, number>;
  onDayTap: DayTapHandler;
}

const [GridContext, useGrid] = createRequiredContext<Grid>("GridContext");

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  const { shownMonth, plannedVisitCounts, onDayTap } = useGrid();
  if (!date) return null;
  const { dateString } = date;
  const isInMonth = getMonthKey(dateString) === shownMonth;
  const plannedVisitCount = plannedVisitCounts[dateString];
  return <DayCell date={dateString} isInMonth={isInMonth} plannedVisitCount={plannedVisitCount} onTap={onDayTap} />;
}

function EmptyHeader(): null {
  return null;
}

/**
 * Six weeks of day cells, which stay mounted when `month` changes.
 * The library's `showSixWeeks` gives 5 or 7 rows in some months, so the rows are padded here.
 */
export function MonthGrid({ month, onSwipe }: MonthPagerProps): ReactElement {
  const { firstWeekday } = useTranslator().locale;
  const calls = useActiveCalls();
  const today = useToday();
  const onDayTap = useDayTap();
  useCalendarLocale();

  // `Calendar` applies `initialDate` in an effect. `shownMonth` does the same, so that both change in one commit.
  const [shownMonth, setShownMonth] = useState(month);
  const pendingMonth = month === shownMonth ? undefined : month;
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the one that `Calendar` causes.
    if (pendingMonth) setShownMonth(pendingMonth);
  }, [pendingMonth]);

  const plannedVisitCounts = countPlannedVisits(calls, shownMonth, today);

  return (
    <MonthPager month={shownMonth} onSwipe={onSwipe}>
      <View style={styles.grid}>
        <GridContext value={{ shownMonth, plannedVisitCounts, onDayTap }}>
          <Calendar
            current={getFirstDateOfMonth(shownMonth)}
            initialDate={pendingMonth && getFirstDateOfMonth(pendingMonth)}
            firstDay={firstWeekday}
            disableMonthChange
            customHeader={EmptyHeader}
            dayComponent={GridDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </GridContext>
        {listPaddingWeeks(shownMonth, firstWeekday).map((weekDates, weekIndex) => (
          <Row key={weekIndex}>
            {weekDates.map((date, dayIndex) => (
              <Column key={dayIndex} isFlexible>
                <DayCell date={date} isInMonth={false} onTap={onDayTap} />
              </Column>
            ))}
          </Row>
        ))}
      </View>
    </MonthPager>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.xs, paddingBottom: 2 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
