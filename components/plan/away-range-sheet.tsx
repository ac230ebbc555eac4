import { isEqual } from "es-toolkit/predicate/isEqual";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { RuledList } from "@/components/ui/card";
import { DateRow } from "@/components/ui/date-time-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { DAYS_PER_WEEK } from "@/constants/time";
import { useCloseSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { AwayRange } from "@/schemas/plan";
import { saveAwayRange } from "@/services/plan";
import { shiftDate } from "@/utils/common/local-date";
import { setRangeEnd, setRangeStart } from "@/utils/plan/plan-changes";
import { describeAwayRange, describeRangeLength } from "@/utils/plan/plan-text";

/** Adds a range of time away, or edits `storedRange`. */
export function AwayRangeSheet({ storedRange }: { storedRange?: AwayRange }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const initialRange = storedRange ?? { startDate: shiftDate(today, 1), endDate: shiftDate(today, DAYS_PER_WEEK) };
  const [range, setRange] = useState(initialRange);

  async function saveRange(): Promise<void> {
    const result = await saveAwayRange(context, range, storedRange);
    if (!result.ok) return;
    closeSheet();
    showSnackbar({
      message: t("plan.away.saved", { range: describeAwayRange(translator, range, today) }),
      undo: result.undo,
    });
  }

  return (
    <FormSheet
      title={t("plan.away.title")}
      subtitle={t("plan.away.hint")}
      hasUnsavedChanges={!isEqual(range, initialRange)}
      onSave={saveRange}
    >
      <RuledList>
        <DateRow
          label={t("plan.away.firstDay")}
          date={range.startDate}
          onChange={(date) => setRange(setRangeStart(range, date))}
          testID="away-start"
        />
        <DateRow
          label={t("plan.away.lastDay")}
          date={range.endDate}
          minimumDate={range.startDate}
          onChange={(date) => setRange(setRangeEnd(range, date))}
          testID="away-end"
        />
      </RuledList>
      <AppText aria-live="polite" variant="secondary" color="textSecondary" align="right">
        {describeRangeLength(translator, range)}
      </AppText>
    </FormSheet>
  );
}
