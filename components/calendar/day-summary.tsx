import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { LocalDate } from "@/schemas/primitives";
import { countDueCalls } from "@/utils/appointments/agenda";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { getDayOfMonth } from "@/utils/common/local-date";
import { getDayEntry } from "@/utils/day-editor/day-entries";
import { describeFigures } from "@/utils/day-editor/day-text";
import { listActiveCalls } from "@/utils/records/call-records";

/** The heading of the selected day's page: its date, its figures and Edit. */
export function DaySummary({ date }: { date: LocalDate }): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const navigation = useNavigation();
  const today = useToday();
  const { isNarrow, isLargeText } = useWidthClass();
  const entry = useRecords((records) => getDayEntry(records, date));
  const hasDueCalls = useRecords((records) => date === today && countDueCalls(listActiveCalls(records), today) > 0);
  // A second line would push the second visit of today's agenda off the first screen.
  const maxLineCount = hasDueCalls && !isNarrow ? 1 : undefined;
  const headingParts = [formatDate(date, "weekday"), date === today ? t("common.today") : formatDate(date, "month")];
  const emptySummary = date > today ? t("calendar.futureDay") : t("calendar.emptyDay");

  const description = (
    <>
      <AppText role="heading" weight="semibold">
        {headingParts.map(capitalizeFirstLetter).join(" · ")}
      </AppText>
      <AppText variant="secondary" color="textSecondary" numberOfLines={maxLineCount} testID="day-summary">
        {entry ? describeFigures(translator, entry).join(" · ") : emptySummary}
      </AppText>
    </>
  );

  return (
    <Column>
      <Row gap="sm" isJustified>
        <AppText variant="title" color="accent">
          {getDayOfMonth(date)}
        </AppText>
        {!isLargeText && (
          <Column isFlexible style={styles.description}>
            {description}
          </Column>
        )}
        <Button
          label={t("common.edit")}
          accessibilityLabel={t("calendar.editDay")}
          variant="text"
          icon={isNarrow ? "pencil-outline" : undefined}
          isLabelHidden={isNarrow && !isLargeText}
          onPress={() => navigation.navigate("DayEditor", { date })}
          testID="edit-day-button"
        />
      </Row>
      {isLargeText && description}
    </Column>
  );
}

const styles = StyleSheet.create({
  description: { paddingBottom: 3 },
});
