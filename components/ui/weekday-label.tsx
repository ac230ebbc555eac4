import type { ReactElement } from "react";

import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";

import { CompactText } from "./compact-text";

/** The heading of the grid column that contains `date`. */
export function WeekdayLabel({ date }: { date: LocalDate }): ReactElement {
  const { formatDate } = useTranslator();
  return (
    <CompactText variant="overline" color="textTertiary" align="center" numberOfLines={1}>
      {formatDate(date, "shortWeekday").replace(".", "")}
    </CompactText>
  );
}
