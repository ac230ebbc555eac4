import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { NameAndGoalRow } from "@/components/goals/name-and-goal-row";
import { MyWeekRow } from "@/components/plan/my-week-row";
import { SubmissionCard } from "@/components/submission/submission-card";
import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useReportRecords } from "@/hooks/use-report-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey } from "@/utils/common/local-date";
import { getServiceYearBounds, listPeriodMonths } from "@/utils/common/report-period";
import { calculatePeriodTotals } from "@/utils/day-editor/totals";
import { getMonthRole } from "@/utils/goals/roles";
import type { TotalName } from "@/utils/reports/report-edit";

import { EarlierMonthsRow } from "./earlier-months-row";
import { HoursPage } from "./hours-page";
import { MonthThumbnails } from "./month-thumbnails";
import { TotalEditor } from "./total-editor";
import { TotalsCard } from "./totals-card";
import type { OpenEdit } from "./use-open-edit";

function DayLinks({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="pencil-outline"
        title={t("calendar.editDay")}
        onPress={() => navigation.navigate("DayEditor", { date })}
        testID="report-edit-day"
      />
      <ListRow
        icon="calendar-month-outline"
        title={t("reports.showInCalendar")}
        onPress={() => navigation.navigate("Tabs", { screen: "Calendar", params: { date } })}
        testID="report-show-in-calendar"
      />
    </ListCard>
  );
}

interface PeriodReportProps extends OpenEdit {
  period: ReportPeriod;
  onSelectPeriod: (period: ReportPeriod) => void;
}

/** The cards of one period. At most one of its totals is being edited at a time, and a new `period` ends the edit. */
export function PeriodReport({ period, editorRef, runAfterEdit, onSelectPeriod }: PeriodReportProps): ReactElement {
  const records = useReportRecords();
  const today = useToday();
  const totals = calculatePeriodTotals(records, period);
  const month = getMonthKey(period.date);
  const [editedTotalName, setEditedTotalName] = useState<TotalName>();
  const [shownPeriod, setShownPeriod] = useState(period);
  if (period.unit !== shownPeriod.unit || period.date !== shownPeriod.date) {
    setShownPeriod(period);
    setEditedTotalName(undefined);
  }
  const editor = editedTotalName && (
    <TotalEditor
      editorRef={editorRef}
      period={period}
      totalName={editedTotalName}
      storedValue={totals[editedTotalName]}
      onClose={() => setEditedTotalName(undefined)}
    />
  );

  const submissionCard = period.unit === "month" && <SubmissionCard month={month} runAfterEdit={runAfterEdit} />;
  // Hours lead only while they are being worked toward a goal.
  const isSubmissionFirst =
    month < getMonthKey(today) || getMonthRole(records.settings.roleChanges, month).goalHours === 0;

  return (
    <>
      {isSubmissionFirst && submissionCard}
      <HoursPage
        period={period}
        minutes={totals.minutes}
        editor={editedTotalName === "minutes" && editor}
        onEdit={() => setEditedTotalName("minutes")}
        onSelectPeriod={onSelectPeriod}
      />
      {period.unit === "year" && <MonthThumbnails months={listPeriodMonths(period)} onSelect={onSelectPeriod} />}
      <TotalsCard totals={totals} editedTotalName={editedTotalName} editor={editor} onEdit={setEditedTotalName} />
      {period.unit === "day" && <DayLinks date={period.date} />}
      {!isSubmissionFirst && submissionCard}
      {period.unit !== "day" && (
        <ListCard>
          {period.unit === "month" && <NameAndGoalRow month={month} testID="report-name-and-goal" />}
          <MyWeekRow testID="report-my-week" />
          {getServiceYearBounds(month).firstMonth <= getMonthKey(today) && <EarlierMonthsRow date={period.date} />}
        </ListCard>
      )}
    </>
  );
}
