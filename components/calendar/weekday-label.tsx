import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { COMPACT_MAX_FONT_SCALE } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";

/** The heading of the grid column that contains `date`. */
export function WeekdayLabel({ date }: { date: LocalDate }): ReactElement {
  const { formatDate } = useTranslator();
  return (
    <AppText
      variant="overline"
      color="textTertiary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {formatDate(date, "shortWeekday").replace(".", "")}
    </AppText>
  );
}
