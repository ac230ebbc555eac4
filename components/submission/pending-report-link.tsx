import type { ReactElement } from "react";

import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";

/** Points from another period to the month whose report is still to be submitted. */
export function PendingReportLink({ month, onPress }: { month: MonthKey; onPress: () => void }): ReactElement {
  const { t, formatMonth } = useTranslator();
  return (
    <ListCard>
      <ListRow
        icon="send-clock-outline"
        title={t("reports.due.title", { month: formatMonth(month, "month") })}
        subtitle={t("reports.due.action")}
        onPress={onPress}
        testID="due-report"
      />
    </ListCard>
  );
}
