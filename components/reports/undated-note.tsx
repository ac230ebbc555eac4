import type { ReactElement } from "react";

import { AppText, type AppTextProps } from "@/components/ui/app-text";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { describeUndatedFigures } from "@/utils/reports/report-text";

/** Says which part of the totals of `months` belongs to no day. It renders nothing when none does. */
export function UndatedNote({
  months,
  ...textProps
}: { months: readonly MonthKey[] } & Pick<AppTextProps, "align" | "style">): ReactElement | null {
  const translator = useTranslator();
  const text = useRecords((records) => describeUndatedFigures(translator, records, months));
  if (!text) return null;
  return (
    <AppText {...textProps} variant="secondary" color="textSecondary" testID="undated-note">
      {text}
    </AppText>
  );
}
