import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useReportRecords } from "@/hooks/use-report-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import type { ReportPeriod } from "@/types/report-period";
import { findEmptyGoalMonth } from "@/utils/goal-progress";
import { getMonthPeriod } from "@/utils/report-period";

interface EmptyMonthPromptProps {
  months: readonly MonthKey[];
  onSelect: (period: ReportPeriod) => void;
}

/** Links to a past month whose missing hours put the year behind its goal, and otherwise renders nothing. */
export function EmptyMonthPrompt({ months, onSelect }: EmptyMonthPromptProps): ReactElement | null {
  const { t, formatMonth } = useTranslator();
  const month = findEmptyGoalMonth(useReportRecords(), months, useToday());
  if (!month) return null;

  const values = { month: formatMonth(month, "month") };
  const openAction = {
    label: t("goals.emptyMonth.action", values),
    onPress: () => onSelect(getMonthPeriod(month)),
    testID: "empty-month-open",
  };
  return <Banner tone="accent" message={t("goals.emptyMonth.message", values)} actions={[openAction]} />;
}
