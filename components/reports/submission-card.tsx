import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { SPACING, type Tone } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useReportRecords } from "@/hooks/use-report-records";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { MonthKey } from "@/schemas/primitives";
import { buildSubmissionReport, type ReportStatus } from "@/utils/reports/submission-report";
import { listSubmissionLines, listSubmissionNotes } from "@/utils/reports/submission-text";

import { SubmissionSheet } from "./submission-sheet";
import { useMarkReport } from "./use-report-delivery";

const STATUS_TONES: Record<ReportStatus, Tone> = { notSent: "neutral", sent: "success", changed: "warning" };

export function SubmissionCard({ month }: { month: MonthKey }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { isLargeText } = useWidthClass();
  const openSheet = useOpenSheet();
  const markReport = useMarkReport(month);
  const report = buildSubmissionReport(useReportRecords(), month);
  const notes = listSubmissionNotes(translator, month, report);
  const isSent = report.status === "sent";

  return (
    <Card testID="hand-in-card">
      <Row gap="xs" isJustified isWrapping>
        <AppText role="heading" variant="overline" color="textSecondary">
          {t("reports.submission.title")}
        </AppText>
        <Badge label={t(`reports.submission.status.${report.status}`)} tone={STATUS_TONES[report.status]} />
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
          label={t("common.edit")}
          accessibilityLabel={t("reports.submission.edit")}
          variant="tonal"
          isFlexible
          onPress={() => openSheet(<SubmissionSheet month={month} initialAnswers={report.figures} />)}
          testID="hand-in-edit"
        />
        <Button
          label={isSent ? t("reports.submission.markNotSent") : t("reports.submission.markSent")}
          variant="tonal"
          isFlexible
          onPress={() => markReport(!isSent)}
          testID="hand-in-mark"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: SPACING.xxl },
  largeFigure: { flexBasis: "45%" },
});
