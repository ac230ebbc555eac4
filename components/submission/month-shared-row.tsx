import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/ui/card";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { SPACING } from "@/constants/theme";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { saveReportAnswers } from "@/services/submission";
import { getMonthKey } from "@/utils/common/local-date";
import { getMonthRole } from "@/utils/goals/roles";
import { isSetupDue } from "@/utils/goals/setup-role";
import { buildSubmissionReport } from "@/utils/reports/submission-report";

/** A publisher's "I shared" under Calendar's month strip. It waits until the welcome card has asked for her role. */
export function MonthSharedRow({ month }: { month: MonthKey }): ReactElement | null {
  const { t, formatMonth } = useTranslator();
  const context = useServiceContext();
  const today = useToday();
  const isPublisher = useRecords(
    (records) => !isSetupDue(records) && getMonthRole(records.settings.roleChanges, month).role === "publisher",
  );
  const hasParticipated = useRecords(
    (records) => isPublisher && buildSubmissionReport(records, month).figures.hasParticipated,
  );
  if (!isPublisher || month > getMonthKey(today)) return null;
  return (
    <View style={styles.container}>
      <Divider />
      <CheckboxRow
        title={t("submission.sharedInMonth", { month: formatMonth(month, "month") })}
        isChecked={hasParticipated}
        onChange={(isChecked) => saveReportAnswers(context, month, { hasParticipated: isChecked })}
        testID="month-shared"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
});
