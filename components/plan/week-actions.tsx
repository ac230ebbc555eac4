import type { ReactElement } from "react";

import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { setWeekdayPlans } from "@/services/plan";
import { listUpcomingRanges } from "@/utils/plan/day-plan";
import { describeAwayRanges } from "@/utils/plan/plan-text";
import { calculateUsualWeek } from "@/utils/plan/usual-week";

import { AwayListSheet } from "./away-list-sheet";
import { AwayRangeSheet } from "./away-range-sheet";

export function WeekActions(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const [awayRanges] = useSetting("awayRanges");
  const upcomingRanges = listUpcomingRanges(awayRanges, today);

  async function fillFromHistory(): Promise<void> {
    const usualWeek = calculateUsualWeek(context.recordStore.getState(), today);
    if (!usualWeek) return showSnackbar({ message: t("plan.history.empty") });
    const result = await setWeekdayPlans(context, usualWeek);
    if (result.ok) showSnackbar({ message: t("plan.history.applied"), undo: result.undo });
  }

  return (
    <ListCard>
      <ListRow
        icon="history"
        title={t("plan.history.action")}
        trailingIcon={null}
        onPress={fillFromHistory}
        testID="week-fill"
      />
      <ListRow
        icon="beach"
        title={t("plan.away.title")}
        value={describeAwayRanges(translator, upcomingRanges, today)}
        onPress={() => openSheet(upcomingRanges.length > 0 ? <AwayListSheet /> : <AwayRangeSheet />)}
        testID="time-away-row"
      />
    </ListCard>
  );
}
