import type { ReactElement } from "react";

import { WeekActions } from "@/components/plan/week-actions";
import { WeekRows } from "@/components/plan/week-rows";
import { WeekSummaryPage } from "@/components/plan/week-summary-page";
import { AppText } from "@/components/ui/app-text";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { useTranslator } from "@/hooks/use-translator";

export function MyWeekScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen header={<BackHeader title={t("plan.title")} />} testID="my-week-screen">
      <ScreenScrollView>
        <WeekSummaryPage />
        <WeekRows />
        <WeekActions />
        <AppText variant="secondary" color="textSecondary" align="center">
          {t("plan.dayHint")}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
