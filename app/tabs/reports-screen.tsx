import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardController, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { ReportBackupOffer } from "@/components/backup/backup-prompt";
import { TodayButton } from "@/components/calendar/today-button";
import { PeriodReport } from "@/components/reports/period-report";
import { useOpenEdit } from "@/components/reports/use-open-edit";
import { useSendTotals } from "@/components/reports/use-send-totals";
import { PendingReportLink } from "@/components/submission/pending-report-link";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { IndexTabs } from "@/components/ui/index-tabs";
import { PeriodStepper } from "@/components/ui/period-stepper";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-headers";
import { SPACING } from "@/constants/theme";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { TabScreenProps } from "@/types/navigation";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey } from "@/utils/common/local-date";
import { getMonthPeriod, isDateInPeriod } from "@/utils/common/report-period";
import { findPendingReportMonth } from "@/utils/reports/due-report";

const PERIOD_UNITS = ["day", "month", "year"] as const;

export function ReportsScreen({ navigation, route: { params } }: TabScreenProps<"Reports">): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const pendingMonth = useRecords((records) => findPendingReportMonth(records, today));
  const { editorRef, runAfterEdit } = useOpenEdit();
  const period: ReportPeriod = { unit: params?.unit ?? "month", date: params?.date ?? today };
  const sendTotals = useSendTotals(period);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    // A closing keyboard restores the previous scroll offset, so it must close first.
    void KeyboardController.dismiss().then(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }));
  }, [period.unit]);

  // The current period is stored without a date, so that it follows a date change.
  const showPeriod = (selected: ReportPeriod): void =>
    navigation.setParams({ unit: selected.unit, date: isDateInPeriod(today, selected) ? undefined : selected.date });

  const header = (
    <>
      <TabHeader title={t("common.tabs.reports")}>
        <IconButton
          label={t("reports.shareTotals")}
          icon="share-variant-outline"
          onPress={() => runAfterEdit(() => sendTotals("share"))}
          testID="report-share"
        />
        <Button
          label={t("reports.sendTotals")}
          icon="email-outline"
          variant="tonal"
          onPress={() => runAfterEdit(() => sendTotals("mail"))}
          testID="report-send"
        />
      </TabHeader>
      <View style={styles.tabs}>
        <IndexTabs
          options={PERIOD_UNITS.map((unit) => ({ value: unit, title: t(`reports.unit.${unit}`) }))}
          selectedValue={period.unit}
          onSelect={(unit) => navigation.setParams({ unit })}
          testID="report-unit"
        />
      </View>
    </>
  );

  return (
    <Screen header={header} testID="reports-screen">
      <ScreenScrollView ref={scrollViewRef}>
        <View style={styles.stepper}>
          <PeriodStepper period={period} onChange={showPeriod} testID="report-period">
            {!isDateInPeriod(today, period) && (
              <TodayButton onPress={() => showPeriod({ ...period, date: today })} testID="report-today" />
            )}
          </PeriodStepper>
        </View>
        <ReportBackupOffer />
        {pendingMonth && period.unit === "month" && pendingMonth < getMonthKey(period.date) && (
          <PendingReportLink month={pendingMonth} onPress={() => showPeriod(getMonthPeriod(pendingMonth))} />
        )}
        <PeriodReport period={period} editorRef={editorRef} runAfterEdit={runAfterEdit} onSelectPeriod={showPeriod} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.md },
  stepper: { marginHorizontal: -SPACING.sm, marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
