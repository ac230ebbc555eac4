import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";

import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { FormSheet } from "@/components/ui/form-sheet";
import { Column } from "@/components/ui/layout";
import { OptionList } from "@/components/ui/option-sheet";
import { PeriodStepper } from "@/components/ui/period-stepper";
import { SwitchRow } from "@/components/ui/switch-row";
import { SPACING } from "@/constants/theme";
import { useCloseSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { ROLES, type Role } from "@/schemas/report-settings";
import { changeRole } from "@/services/roles";
import { getMonthKey } from "@/utils/common/local-date";
import { getMonthPeriod, getServiceYearBounds } from "@/utils/common/report-period";
import { describeRoleGoal } from "@/utils/goals/goal-text";
import { DEFAULT_GOAL_HOURS, getMonthRole, isFullTimeRole, ROLE_SCOPES, type RoleScope } from "@/utils/goals/roles";
import { createRoleFormSchema } from "@/utils/reports/report-forms";

import { GoalHoursField } from "./goal-hours-field";

export function RoleSheet({ initialMonth }: { initialMonth: MonthKey }): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t, formatMonth } = translator;
  const [roleChanges] = useSetting("roleChanges");
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const showSnackbar = useShowSnackbar();
  const initialRole = getMonthRole(roleChanges, initialMonth);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRoleFormSchema(t)),
    defaultValues: {
      month: initialMonth,
      scope: "onward" as const,
      role: initialRole.role,
      goalHours: String(initialRole.goalHours),
    },
  });
  const { value: month, onChange: setMonth } = useController({ control, name: "month" }).field;
  const { value: scope, onChange: setScope } = useController({ control, name: "scope" }).field;
  const { value: role, onChange: setRole } = useController({ control, name: "role" }).field;
  const goalHoursController = useController({ control, name: "goalHours" });
  const { value: goalHours, onChange: setGoalHours } = goalHoursController.field;

  // A pioneer who installs the app during a service year has usually held the role since its start.
  const { firstMonth } = getServiceYearBounds(initialMonth);
  const canBackdate =
    isFullTimeRole(role) && scope === "onward" && roleChanges.length === 0 && initialMonth !== firstMonth;
  const isBackdated = canBackdate && month <= firstMonth;

  function selectScope(selectedScope: RoleScope): void {
    if (isBackdated && selectedScope !== scope) setMonth(initialMonth);
    setScope(selectedScope);
  }

  function selectRole(selectedRole: Role): void {
    if (selectedRole === role) return;
    if (isBackdated && !isFullTimeRole(selectedRole)) setMonth(initialMonth);
    setRole(selectedRole);
    setGoalHours(String(DEFAULT_GOAL_HOURS[selectedRole]));
  }

  const submitForm = handleSubmit(async (values) => {
    const result = await changeRole(context, { month, role, goalHours: values.goalHours }, scope);
    if (!result.ok) return;
    closeSheet();
    const message = t(`goals.saved.${scope}`, {
      role: t(`goals.role.${role}`),
      month: formatMonth(month, "monthYear"),
    });
    showSnackbar({ message, undo: result.undo });
  });

  const goalField = (role === "auxiliaryPioneer" || role === "personalGoal") && (
    <GoalHoursField
      role={role}
      text={goalHours}
      autoFocus={role !== initialRole.role}
      onChangeText={setGoalHours}
      error={goalHoursController.fieldState.error?.message}
    />
  );

  const backdateField = canBackdate && (
    <SwitchRow
      title={t("goals.backdate.title")}
      subtitle={t("goals.backdate.hint")}
      isOn={isBackdated}
      onChange={(isOn) => setMonth(isOn ? firstMonth : initialMonth)}
      testID="role-backdate"
    />
  );

  const roleField = goalField || backdateField;

  return (
    <FormSheet title={t("goals.roleSheetTitle")} hasUnsavedChanges={formState.isDirty} onSave={submitForm}>
      <Column>
        <PeriodStepper
          period={getMonthPeriod(month)}
          onChange={({ date }) => setMonth(getMonthKey(date))}
          testID="role-month"
        />
        <ChipGroup
          label={t("goals.section.months")}
          options={ROLE_SCOPES.map((value) => ({ value, label: t(`goals.scope.${value}`) }))}
          selectedValue={scope}
          onSelect={selectScope}
          testID="role-scope"
        />
      </Column>
      {scope === "onward" && roleChanges.some((change) => change.month > month) && (
        <Banner tone="warning" message={t("goals.replacesLaterRoles")} testID="later-roles-warning" />
      )}
      <OptionList
        title={t("goals.roleSheetTitle")}
        options={ROLES.map((value) => ({
          value,
          title: t(`goals.role.${value}`),
          subtitle: describeRoleGoal(translator, value),
        }))}
        selectedValue={role}
        onSelect={selectRole}
      >
        {roleField && <Column style={styles.roleField}>{roleField}</Column>}
      </OptionList>
    </FormSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  roleField: { marginBottom: SPACING.md, paddingLeft: SPACING.md, borderLeftWidth: 3, borderColor: colors.accentTint3 },
}));
