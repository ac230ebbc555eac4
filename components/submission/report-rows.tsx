import type { PropsWithChildren, ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { RuledList } from "@/components/ui/card";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { ListRow } from "@/components/ui/list-row";
import { StepperRow } from "@/components/ui/stepper-row";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { adjustBibleStudies, saveReportAnswers } from "@/services/submission";
import type { SubmissionReport } from "@/utils/reports/submission-report";
import { describeCarriedMinutes, describeStudents, formatCredit } from "@/utils/reports/submission-text";

function FigureRow({
  title,
  subtitle,
  text,
  testID,
}: {
  title: string;
  subtitle?: string;
  text: string;
  testID: string;
}): ReactElement {
  return (
    <ListRow title={title} subtitle={subtitle}>
      <AppText variant="heading" testID={testID}>
        {text}
      </AppText>
    </ListRow>
  );
}

interface ReportRowsProps {
  report: SubmissionReport;
  testIDs: Record<"shared" | "studies" | "hours" | "credit", string>;
}

/** Every figure of a report to submit. An answer is stored as soon as it changes. `children` are further rows. */
export function ReportRows({ report, testIDs, children }: PropsWithChildren<ReportRowsProps>): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const studentsText = useRecords((records) => describeStudents(translator, records, report));
  const { month, figures } = report;
  const { hasParticipated, bibleStudies, hours, creditMinutes = 0 } = figures;

  return (
    <RuledList>
      <CheckboxRow
        title={t("submission.shared")}
        isChecked={hasParticipated}
        onChange={(isChecked) => saveReportAnswers(context, month, { hasParticipated: isChecked })}
        testID={testIDs.shared}
      />
      <StepperRow
        title={t("reports.submission.bibleStudies")}
        subtitle={studentsText}
        label={t("reports.submission.bibleStudies")}
        count={bibleStudies}
        onChange={(count) => void adjustBibleStudies(context, month, count - bibleStudies)}
        testID={testIDs.studies}
      />
      {hours !== undefined && (
        <FigureRow
          title={t("reports.submission.hours")}
          subtitle={describeCarriedMinutes(translator, report)}
          text={String(hours)}
          testID={testIDs.hours}
        />
      )}
      {creditMinutes > 0 && (
        <FigureRow
          title={t("reports.submission.creditMinutes")}
          text={formatCredit(creditMinutes)}
          testID={testIDs.credit}
        />
      )}
      {children}
    </RuledList>
  );
}
