import { sum } from "es-toolkit/math/sum";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SettingsSection } from "@/components/settings/settings-section";
import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { PeriodStepper } from "@/components/ui/period-stepper";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { ReportPeriod } from "@/types/report-period";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { listPeriodMonths } from "@/utils/common/report-period";
import { getMonthRole } from "@/utils/goals/roles";

import { RoleSheet } from "./role-sheet";

/** The role and goal of each month of a service year. */
export function RoleMonths(): ReactElement {
  const { t, formatMonth } = useTranslator();
  const openSheet = useOpenSheet();
  const [roleChanges] = useSetting("roleChanges");
  const [period, setPeriod] = useState<ReportPeriod>({ unit: "year", date: useToday() });
  const monthRoles = listPeriodMonths(period).map((month) => ({ month, ...getMonthRole(roleChanges, month) }));
  const yearGoalHours = sum(monthRoles.map(({ goalHours }) => goalHours));
  return (
    <SettingsSection title={t("goals.section.months")}>
      <View style={styles.header}>
        <PeriodStepper period={period} onChange={setPeriod} testID="role-year" />
        <AppText variant="secondary" color="textSecondary" align="center" testID="year-goal" style={styles.yearGoal}>
          {yearGoalHours > 0 ? t("goals.yearGoal", { count: yearGoalHours }) : t("goals.monthsHint")}
        </AppText>
      </View>
      {monthRoles.map(({ month, role, goalHours }) => (
        <ListRow
          key={month}
          title={capitalizeFirstLetter(formatMonth(month, "month"))}
          subtitle={t(`goals.role.${role}`)}
          value={goalHours > 0 ? t("figures.hourCount", { count: goalHours }) : undefined}
          onPress={() => openSheet(<RoleSheet initialMonth={month} />)}
          testID={`role-row-${month}`}
        />
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -SPACING.md, paddingBottom: SPACING.md },
  yearGoal: { paddingHorizontal: SPACING.md },
});
