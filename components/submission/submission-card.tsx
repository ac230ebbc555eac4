import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { SPACING, type Tone } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import type { PressAction } from "@/hooks/use-press";
import { useReportRecords } from "@/hooks/use-report-records";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { MonthKey } from "@/schemas/primitives";
import { isReportTracked } from "@/utils/reports/due-report";
import { buildSubmissionReport, type ReportStatus } from "@/utils/reports/submission-report";
import {
  describeCarriedMinutes,
  describeComments,
  describeSubmission,
  listSubmissionLines,
} from "@/utils/reports/submission-text";

import { SubmissionSheet } from "./submission-sheet";
import { useToggleReportSent } from "./use-send-report";

const STATUS_TONES: Record<ReportStatus, Tone> = { notSent: "neutral", sent: "success", changed: "warning" };

interface SubmissionCardProps {
  month: MonthKey;
  /** Runs an action after the screen's unsaved edit. */
  runAfterEdit: (action: PressAction) => Promise<void>;
}

/** The summary of a month's report in Reports. Its sheet edits and sends it. */
export function SubmissionCard({ month, runAfterEdit }: SubmissionCardProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { isLargeText } = useWidthClass();
  const openSheet = useOpenSheet();
  const toggleSent = useToggleReportSent(month);
  const records = useReportRecords();
  const report = buildSubmissionReport(records, month);
  const comments = describeComments(translator, report.figures);
  const isEstimate = report.derivedStudies.isEstimate && report.derivedStudies.count === report.figures.bibleStudies;
  const notes = [
    isEstimate ? t("submission.students.estimateNote") : "",
    describeCarriedMinutes(translator, report),
    comments && t("reports.message.comments", { value: comments }),
    describeSubmission(translator, report),
  ].filter((note) => note !== "");
  const isSent = report.status === "sent";
  const isStatusKnown = report.submission !== undefined || isReportTracked(records, month);

  return (
    <Card testID="hand-in-card">
      <Row gap="xs" isJustified isWrapping>
        <AppText role="heading" variant="overline" color="textSecondary">
          {t("reports.submission.title")}
        </AppText>
        {isStatusKnown && (
          <Badge label={t(`reports.submission.status.${report.status}`)} tone={STATUS_TONES[report.status]} />
        )}
      </Row>
      <Row gap="md" isWrapping>
        {listSubmissionLines(translator, report.figures).map(({ name, text }) => (
          <Column key={name} accessible style={[styles.figure, isLargeText && styles.largeFigure]}>
            <AppText variant="heading" testID={`hand-in-${name}`}>
              {text}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`reports.submission.${name}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      {notes.length > 0 && (
        <>
          <Divider />
          <Column gap="xs" testID="hand-in-notes">
            {notes.map((note) => (
              <AppText key={note} variant="secondary" color="textSecondary">
                {note}
              </AppText>
            ))}
          </Column>
        </>
      )}
      <Row gap="sm" isWrapping>
        <Button
          label={isSent ? t("reports.submission.markNotSent") : t("reports.submission.markSent")}
          variant="tonal"
          isFlexible
          onPress={() => runAfterEdit(toggleSent)}
          testID="hand-in-mark"
        />
        <Button
          label={isSent ? t("common.edit") : t("reports.due.action")}
          accessibilityLabel={isSent ? t("reports.submission.edit") : undefined}
          variant={isSent ? "tonal" : "filled"}
          isFlexible
          onPress={() => runAfterEdit(() => openSheet(<SubmissionSheet month={month} />))}
          testID="hand-in-edit"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: SPACING.xxl },
  largeFigure: { flexBasis: "45%" },
});
