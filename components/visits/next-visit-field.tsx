import type { ReactElement } from "react";

import { ChipGroup } from "@/components/ui/chip-group";
import { DateRow } from "@/components/ui/date-time-fields";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { FieldLabel } from "@/components/ui/text-field";
import { DAYS_PER_WEEK } from "@/constants/time";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import { shiftDate } from "@/utils/common/local-date";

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
    { value: "tomorrow", label: t("common.tomorrow"), date: shiftDate(today, 1) },
    ...PRESET_WEEK_COUNTS.map((count) => ({
      value: `weeks-${count}`,
      label: t("visits.weekCount", { count }),
      date: shiftDate(baseDate, count * DAYS_PER_WEEK),
    })),
  ];

  return (
    <Column>
      <FieldLabel label={t("visits.nextVisit")} />
      <ChipGroup
        label={t("visits.nextVisit")}
        options={presets}
        selectedValue={presets.find(({ date }) => date === nextVisit)?.value}
        onSelect={(selectedValue) => onChange(presets.find(({ value }) => value === selectedValue)?.date ?? null)}
        columnCount={2}
        testID="next-visit"
      />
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
