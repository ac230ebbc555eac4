import type { ReactElement } from "react";

import { CurrentRolePage } from "@/components/goals/current-role-page";
import { CreditSettings, SenderSettings } from "@/components/goals/report-settings";
import { RoleMonths } from "@/components/goals/role-months";
import { MyWeekRow } from "@/components/plan/my-week-row";
import { EarlierMonthsRow } from "@/components/reports/earlier-months-row";
import { ListCard } from "@/components/ui/card";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";

export function NameAndGoalScreen(): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  return (
    <Screen header={<BackHeader title={t("goals.title")} />} testID="name-and-goal-screen">
      <ScreenScrollView>
        <CurrentRolePage />
        <ListCard>
          <MyWeekRow testID="my-week-link" />
          <EarlierMonthsRow date={today} />
        </ListCard>
        <SenderSettings />
        <CreditSettings />
        <RoleMonths />
      </ScreenScrollView>
    </Screen>
  );
}
