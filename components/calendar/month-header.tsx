import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useCalendar } from "@/hooks/use-calendar";
import { useDoubleTap } from "@/hooks/use-double-tap";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { getMonthKey, getYearKey } from "@/utils/common/local-date";

import { TodayButton } from "./today-button";

export function MonthHeader(): ReactElement {
  const { t, formatMonth } = useTranslator();
  const today = useToday();
  const { isLargeText } = useWidthClass();
  const month = useCalendar((state) => state.visibleMonth);
  const showDate = useCalendar((state) => state.showDate);
  const shiftVisibleMonth = useCalendar((state) => state.shiftVisibleMonth);
  const showToday = (): void => showDate(today);
  const handleLabelPress = useDoubleTap(showToday);

  return (
    <Row style={styles.header}>
      <IconButton
        label={t("calendar.previousMonth")}
        icon="chevron-left"
        onPress={() => shiftVisibleMonth(-1, today)}
        isRepeatable
        testID="previous-month"
      />
      <Row isFlexible style={styles.center}>
        <Touchable
          role="heading"
          label={formatMonth(month, "monthYear")}
          onPress={handleLabelPress}
          isRepeatable
          testID="month-label"
          style={styles.label}
        >
          <AppText variant="heading" align="center">
            {capitalizeFirstLetter(formatMonth(month, isLargeText ? "shortMonth" : "month"))}{" "}
            <AppText variant="heading" weight="regular" color="textSecondary">
              {getYearKey(month)}
            </AppText>
          </AppText>
        </Touchable>
        {month !== getMonthKey(today) && <TodayButton onPress={showToday} testID="today-button" />}
      </Row>
      <IconButton
        label={t("calendar.nextMonth")}
        icon="chevron-right"
        onPress={() => shiftVisibleMonth(1, today)}
        isRepeatable
        testID="next-month"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  center: { justifyContent: "center" },
  label: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: "center" },
});
