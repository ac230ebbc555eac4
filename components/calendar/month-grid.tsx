import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { getFirstDateOfMonth } from "@/utils/local-date";
import { listPaddingWeeks } from "@/utils/month-grid";

import { DayCell } from "./day-cell";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  return date ? <DayCell date={date.dateString} /> : null;
}

function EmptyHeader(): null {
  return null;
}

/**
 * Six weeks of day cells. The library's `showSixWeeks` gives 5 or 7 rows in some months, so the rows are padded here.
 * `key` remounts `Calendar`, which would apply a new month one render late and announce it in English.
 */
export function MonthGrid({ month }: { month: MonthKey }): ReactElement {
  const { firstWeekday } = useTranslator().locale;
  return (
    <View style={styles.grid}>
      <Calendar
        key={month}
        current={getFirstDateOfMonth(month)}
        firstDay={firstWeekday}
        disableMonthChange
        customHeader={EmptyHeader}
        dayComponent={GridDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
      {listPaddingWeeks(month, firstWeekday).map((weekDates) => (
        <Row key={weekDates[0]}>
          {weekDates.map((date) => (
            <Column key={date} isFlexible>
              <DayCell date={date} />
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
