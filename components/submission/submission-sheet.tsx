import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useCloseSheet, useOpenSheet } from "@/hooks/use-overlays";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { getMonthPeriod } from "@/utils/common/report-period";
import { getMonthRole } from "@/utils/goals/roles";
import { describePeriod } from "@/utils/reports/report-text";
import { buildSubmissionReport } from "@/utils/reports/submission-report";
import { describeComments, describeSubmission } from "@/utils/reports/submission-text";

import { CommentsSheet } from "./comments-sheet";
import { DestinationRow } from "./destination-row";
import { ReportRows } from "./report-rows";
import { useSendReport, useToggleReportSent } from "./use-send-report";

const TEST_IDS = {
  shared: "participation-switch",
  studies: "bible-studies",
  hours: "hand-in-sheet-hours",
  credit: "hand-in-sheet-credit",
};

/** Shows, edits and sends the report of one month. */
export function SubmissionSheet({ month }: { month: MonthKey }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const sendReport = useSendReport(month, closeSheet);
  const toggleSent = useToggleReportSent(month, closeSheet);
  const records = useRecords((allRecords) => allRecords);
  const report = buildSubmissionReport(records, month);
  const { publisherName, roleChanges } = records.settings;
  const roleName = t(`goals.role.${getMonthRole(roleChanges, month).role}`);
  const isSent = report.status === "sent";

  const footer = (
    <Column isFlexible gap="xs">
      <Button
        label={report.submission ? t("submission.sendAgain") : t("reports.send")}
        icon="send-outline"
        onPress={sendReport}
        testID="hand-in-send"
      />
      <Button
        label={isSent ? t("reports.submission.markNotSent") : t("submission.alreadySent")}
        variant="text"
        onPress={toggleSent}
        testID="hand-in-sheet-mark"
      />
    </Column>
  );

  return (
    <Sheet
      title={describePeriod(translator, getMonthPeriod(month))}
      subtitle={[publisherName, roleName].filter(Boolean).join(" · ")}
      footer={footer}
      testID="hand-in-sheet"
    >
      {report.submission && (
        <Banner
          tone={isSent ? "success" : "warning"}
          title={isSent ? undefined : t("reports.submission.status.changed")}
          message={describeSubmission(translator, report)}
        />
      )}
      <ReportRows report={report} testIDs={TEST_IDS}>
        <ListRow
          title={t("reports.submission.comments")}
          value={describeComments(translator, report.figures) || t("common.add")}
          onPress={() => openSheet(<CommentsSheet month={month} figures={report.figures} />)}
          testID="report-comments-row"
        />
        <DestinationRow title={t("submission.destination.row")} testID="report-destination-row" />
      </ReportRows>
      {report.isContradictory && (
        <Banner tone="warning" message={t("submission.notShared.message")} testID="not-shared-warning" />
      )}
    </Sheet>
  );
}
