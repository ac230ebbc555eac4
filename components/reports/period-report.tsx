import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { NameAndGoalRow } from "@/components/goals/name-and-goal-row";
import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useReportRecords } from "@/hooks/use-report-records";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey } from "@/utils/common/local-date";
import { listPeriodMonths } from "@/utils/common/report-period";
import { calculatePeriodTotals } from "@/utils/day-editor/totals";
import type { TotalName } from "@/utils/reports/report-edit";

import { HoursPage } from "./hours-page";
import { MonthThumbnails } from "./month-thumbnails";
import { SubmissionCard } from "./submission-card";
import { TotalEditor } from "./total-editor";
import { TotalsCard } from "./totals-card";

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

interface PeriodReportProps {
  period: ReportPeriod;
  onSelectPeriod: (period: ReportPeriod) => void;
}

/** The cards of one period. At most one of its totals is being edited at a time, and a new `period` ends the edit. */
export function PeriodReport({ period, onSelectPeriod }: PeriodReportProps): ReactElement {
  const totals = calculatePeriodTotals(useReportRecords(), period);
  const month = getMonthKey(period.date);
  const [editedTotalName, setEditedTotalName] = useState<TotalName>();
  const [shownPeriod, setShownPeriod] = useState(period);
  if (period.unit !== shownPeriod.unit || period.date !== shownPeriod.date) {
    setShownPeriod(period);
    setEditedTotalName(undefined);
  }
  const editor = editedTotalName && (
    <TotalEditor
      period={period}
      totalName={editedTotalName}
      storedValue={totals[editedTotalName]}
      onClose={() => setEditedTotalName(undefined)}
    />
  );

  return (
    <>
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
      {period.unit === "month" && (
        <>
          <SubmissionCard month={month} />
          <ListCard>
            <NameAndGoalRow testID="report-name-and-goal" />
          </ListCard>
        </>
      )}
    </>
  );
}
