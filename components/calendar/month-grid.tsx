import { useLayoutEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, LocaleConfig, type DateData } from "react-native-calendars";

import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { MONTHS_PER_YEAR } from "@/constants/time";
import { useCalendar } from "@/hooks/use-calendar";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { getFirstDateOfMonth, getMonthKey, shiftMonth } from "@/utils/local-date";
import { listPaddingWeeks } from "@/utils/month-grid";

import { DayCell } from "./day-cell";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

/** `state` is "disabled" outside the month that `Calendar` shows, except for today. */
function GridDay({ date, state }: { date?: DateData; state?: string }): ReactElement | null {
  const isInMonth = useCalendar(({ visibleMonth }) =>
    date && state === "today" ? getMonthKey(date.dateString) === visibleMonth : state !== "disabled",
  );
  return date ? <DayCell date={date.dateString} isInMonth={isInMonth} /> : null;
}

function EmptyHeader(): null {
  return null;
}

/** Translates the month that `Calendar` announces to screen readers. */
function useCalendarLocale(): void {
  const { formatMonth, locale } = useTranslator();
  useLayoutEffect(() => {
    const monthNames = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
      formatMonth(shiftMonth("2000-01", index), "month"),
    );
    LocaleConfig.locales[locale.localeTag] = { ...LocaleConfig.locales[""], monthNames };
    LocaleConfig.defaultLocale = locale.localeTag;
  }, [formatMonth, locale]);
}

/** Six weeks of day cells. The library's `showSixWeeks` gives 5 or 7 rows in some months, so the rows are padded here. */
export function MonthGrid({ month }: { month: MonthKey }): ReactElement {
  const { firstWeekday } = useTranslator().locale;
  useCalendarLocale();
  return (
    <View style={styles.grid}>
      <Calendar
        initialDate={getFirstDateOfMonth(month)}
        firstDay={firstWeekday}
        disableMonthChange
        customHeader={EmptyHeader}
        dayComponent={GridDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
      {listPaddingWeeks(month, firstWeekday).map((weekDates, weekIndex) => (
        <Row key={weekIndex}>
          {weekDates.map((date, dayIndex) => (
            <Column key={dayIndex} isFlexible>
              <DayCell date={date} isInMonth={false} />
            </Column>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
