import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { getMonthPeriod } from "@/utils/common/report-period";
import { findDueReportMonth } from "@/utils/reports/submission-report";

/** Links to last month's report while it is due, and otherwise renders nothing. */
export function DueReportPrompt(): ReactElement | null {
  const { t, formatMonth } = useTranslator();
  const navigation = useNavigation();
  const today = useToday();
  const month = useRecords((records) => findDueReportMonth(records, today));
  if (!month) return null;
  return (
    <ListCard>
      <ListRow
        icon="send-clock-outline"
        title={t("reports.due.title", { month: formatMonth(month, "month") })}
        subtitle={t("reports.due.action")}
        onPress={() => navigation.navigate("Tabs", { screen: "Reports", params: getMonthPeriod(month) })}
        testID="due-report"
      />
    </ListCard>
  );
}
