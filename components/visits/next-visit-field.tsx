import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/chip";
import { DateRow } from "@/components/ui/date-time-fields";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { FieldLabel } from "@/components/ui/text-field";
import { DAYS_PER_WEEK } from "@/constants/time";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import { shiftDate } from "@/utils/local-date";

/** Whole weeks keep the weekday on which the person was at home. */
const PRESET_WEEK_COUNTS = [1, 2, 4];

interface NextVisitFieldProps {
  /** The date from which the week presets count. */
  baseDate: LocalDate;
  nextVisit: LocalDate | null;
  onChange: (nextVisit: LocalDate | null) => void;
}

export function NextVisitField({ baseDate, nextVisit, onChange }: NextVisitFieldProps): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const presets = [
    { label: t("common.tomorrow"), date: shiftDate(today, 1), testID: "next-visit-tomorrow" },
    ...PRESET_WEEK_COUNTS.map((count) => ({
      label: t("visits.weekCount", { count }),
      date: shiftDate(baseDate, count * DAYS_PER_WEEK),
      testID: `next-visit-weeks-${count}`,
    })),
  ];
  const chips = presets.map(({ date, ...chipProps }) => (
    <Chip
      key={chipProps.testID}
      {...chipProps}
      role="radio"
      isFlexible
      isSelected={date === nextVisit}
      onPress={() => onChange(date)}
    />
  ));

  return (
    <Column>
      <FieldLabel label={t("visits.nextVisit")} />
      <Row role="radiogroup" aria-label={t("visits.nextVisit")} isWrapping style={styles.presets}>
        {/* The chips wrap in pairs, so that none is alone on its line. */}
        <Row isWrapping style={styles.presetPair}>
          {chips.slice(0, 2)}
        </Row>
        <Row isWrapping style={styles.presetPair}>
          {chips.slice(2)}
        </Row>
      </Row>
      {nextVisit === null ? (
        <ListRow
          icon="calendar-blank-outline"
          title={t("visits.chooseDate")}
          trailingIcon="plus"
          onPress={() => onChange(today)}
          testID="next-visit-choose"
        />
      ) : (
        <DateRow
          label={t("common.date")}
          date={nextVisit}
          onChange={onChange}
          onClear={() => onChange(null)}
          testID="next-visit-date"
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  presets: { columnGap: 6 },
  presetPair: { flexGrow: 1, columnGap: 6 },
});
