import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { GoalHoursField } from "@/components/goals/goal-hours-field";
import { ChipGroup } from "@/components/ui/chip-group";
import { Column, Row } from "@/components/ui/layout";
import { PeriodStepper } from "@/components/ui/period-stepper";
import { FieldLabel } from "@/components/ui/text-field";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { MonthKey } from "@/schemas/primitives";
import { getMonthKey } from "@/utils/common/local-date";
import { getMonthPeriod } from "@/utils/common/report-period";
import { ROLE_SCOPES } from "@/utils/goals/roles";
import { createSetupRole, SETUP_ROLE_NAMES, type SetupRole } from "@/utils/goals/setup-role";

interface SetupRoleFieldsProps {
  setupRole: SetupRole;
  currentMonth: MonthKey;
  onChange: (setupRole: SetupRole) => void;
}

/** The role and, for a pioneer, its starting month. Choosing another role restores that role's defaults. */
export function SetupRoleFields({ setupRole, currentMonth, onChange }: SetupRoleFieldsProps): ReactElement {
  const { t } = useTranslator();
  const { isLargeText } = useWidthClass();
  const { role, month, scope, goalHours } = setupRole;
  return (
    <Column>
      <ChipGroup
        label={t("goals.roleSheetTitle")}
        options={SETUP_ROLE_NAMES.map((value) => ({ value, label: t(`goals.role.${value}`) }))}
        selectedValue={role}
        onSelect={(selectedRole) => selectedRole !== role && onChange(createSetupRole(selectedRole, currentMonth))}
        columnCount={2}
        testID="setup-role"
      />
      {role !== "publisher" && (
        <Row isWrapping isJustified>
          <FieldLabel label={t("welcome.setup.startMonth")} />
          <Column style={isLargeText ? styles.wideStepper : styles.stepper}>
            <PeriodStepper
              period={getMonthPeriod(month)}
              onChange={({ date }) => onChange({ ...setupRole, month: getMonthKey(date) })}
              testID="setup-month"
            />
          </Column>
        </Row>
      )}
      {role === "auxiliaryPioneer" && (
        <>
          <ChipGroup
            label={t("goals.section.months")}
            options={ROLE_SCOPES.map((value) => ({ value, label: t(`goals.scope.${value}`) }))}
            selectedValue={scope}
            onSelect={(selectedScope) => onChange({ ...setupRole, scope: selectedScope })}
            columnCount={2}
            testID="role-scope"
          />
          <GoalHoursField
            role={role}
            text={String(goalHours)}
            onChangeText={(text) => onChange({ ...setupRole, goalHours: Number(text) })}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, flexBasis: 230 },
  wideStepper: { width: "100%" },
});
