import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { RuledPage } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { getMonthKey } from "@/utils/common/local-date";
import { describeMonthlyGoal } from "@/utils/goals/goal-text";
import { getMonthRole } from "@/utils/goals/roles";

import { RoleSheet } from "./role-sheet";

export function CurrentRolePage(): ReactElement {
  const translator = useTranslator();
  const { t, formatMonth } = translator;
  const openSheet = useOpenSheet();
  const month = getMonthKey(useToday());
  const [roleChanges] = useSetting("roleChanges");
  const { role, goalHours } = getMonthRole(roleChanges, month);
  return (
    <RuledPage>
      <Column accessible gap="xs" testID="current-role">
        <AppText variant="overline" color="textSecondary">
          {formatMonth(month, "monthYear")}
        </AppText>
        <AppText variant="heading">{t(`goals.role.${role}`)}</AppText>
        <AppText color="textSecondary">{describeMonthlyGoal(translator, goalHours)}</AppText>
      </Column>
      <Button
        label={t("goals.changeRole")}
        onPress={() => openSheet(<RoleSheet initialMonth={month} />)}
        testID="change-role"
      />
    </RuledPage>
  );
}
