import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { RuledPage } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useReportRecords } from "@/hooks/use-report-records";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { dismissReport } from "@/services/submission";
import { getReportDestination } from "@/utils/reports/report-destination";
import { buildSubmissionReport } from "@/utils/reports/submission-report";
import { describeComments } from "@/utils/reports/submission-text";

import { CHANNEL_ICONS } from "./channel-icons";
import { ReportRows } from "./report-rows";
import { SubmissionSheet } from "./submission-sheet";
import { useSendReport } from "./use-send-report";

const TEST_IDS = {
  shared: "report-card-shared",
  studies: "report-card-studies",
  hours: "report-card-hours",
  credit: "report-card-credit",
};

/** Calendar's prompt for a report that is due. It shows every figure that its Send submits. */
export function ReportCard({ month }: { month: MonthKey }): ReactElement {
  const translator = useTranslator();
  const { t, formatMonth } = translator;
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();
  const sendReport = useSendReport(month);
  const records = useReportRecords();
  const report = buildSubmissionReport(records, month);
  const destination = getReportDestination(records.settings);
  const comments = describeComments(translator, report.figures);
  const title = t("submission.card.title", { month: formatMonth(month, "month") });
  const statusText = t(`reports.submission.status.${report.status}`);

  async function dismissCard(): Promise<void> {
    const result = await dismissReport(context, month);
    if (result.ok) showSnackbar({ message: t("submission.card.dismissed"), undo: result.undo });
  }

  return (
    <RuledPage testID="report-card" style={styles.card}>
      <Row style={styles.header}>
        <Touchable
          label={`${title}, ${statusText}`}
          accessibilityHint={t("reports.submission.edit")}
          onPress={() => openSheet(<SubmissionSheet month={month} />)}
          testID="report-card-open"
          style={styles.link}
        >
          <AppText variant="rowTitle">{title}</AppText>
          <Row>
            <AppText variant="secondary" color={report.status === "changed" ? "warning" : "textSecondary"}>
              {statusText}
            </AppText>
            <Icon name="chevron-right" size={18} />
          </Row>
        </Touchable>
        <View style={styles.dismiss}>
          <IconButton
            label={t("submission.card.dismiss")}
            icon="close"
            color="textSecondary"
            onPress={dismissCard}
            testID="report-card-dismiss"
          />
        </View>
      </Row>
      <ReportRows report={report} testIDs={TEST_IDS}>
        {comments !== "" && <ListRow title={t("reports.submission.comments")} value={comments} />}
      </ReportRows>
      <View style={styles.send}>
        <Button
          label={destination?.name ? t("submission.sendTo", { name: destination.name }) : t("reports.send")}
          icon={destination ? CHANNEL_ICONS[destination.channel] : "send-outline"}
          onPress={sendReport}
          testID="report-card-send"
        />
      </View>
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.md },
  header: { alignItems: "flex-start" },
  // Centres the icon over the checkbox below it.
  dismiss: { marginRight: -7 },
  send: { paddingTop: SPACING.xs },
  link: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
});
