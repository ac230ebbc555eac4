import type { ReactElement } from "react";

import { CurrentRolePage } from "@/components/goals/current-role-page";
import { CreditSettings, SenderSettings } from "@/components/goals/report-settings";
import { RoleMonths } from "@/components/goals/role-months";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { useTranslator } from "@/hooks/use-translator";

export function NameAndGoalScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen header={<BackHeader title={t("goals.title")} />} testID="name-and-goal-screen">
      <ScreenScrollView>
        <CurrentRolePage />
        <SenderSettings />
        <CreditSettings />
        <RoleMonths />
      </ScreenScrollView>
    </Screen>
  );
}
