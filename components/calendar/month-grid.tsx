import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { createRequiredContext } from "@/hooks/create-required-context";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { listPaddingWeeks } from "@/utils/calendar/month-grid";
import { getFirstDateOfMonth, getMonthKey } from "@/utils/common/local-date";

import { DayCell } from "./day-cell";
import { MonthPager, type MonthPagerProps } from "./month-pager";
import { useCalendarLocale } from "./use-calendar-locale";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

const [ShownMonthContext, useShownMonth] = createRequiredContext<MonthKey>("ShownMonthContext");

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  const shownMonth = useShownMonth();
  return date ? <DayCell date={date.dateString} isInMonth={getMonthKey(date.dateString) === shownMonth} /> : null;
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
  useCalendarLocale();

  // `Calendar` applies `initialDate` in an effect. `shownMonth` does the same, so that both change in one commit.
  const [shownMonth, setShownMonth] = useState(month);
  const pendingMonth = month === shownMonth ? undefined : month;
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the one that `Calendar` causes.
    if (pendingMonth) setShownMonth(pendingMonth);
  }, [pendingMonth]);

  return (
    <MonthPager month={shownMonth} onSwipe={onSwipe}>
      <View style={styles.grid}>
        <ShownMonthContext value={shownMonth}>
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
        </ShownMonthContext>
        {listPaddingWeeks(shownMonth, firstWeekday).map((weekDates, weekIndex) => (
          <Row key={weekIndex}>
            {weekDates.map((date, dayIndex) => (
              <Column key={dayIndex} isFlexible>
                <DayCell date={date} isInMonth={false} />
              </Column>
            ))}
          </Row>
        ))}
      </View>
    </MonthPager>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
