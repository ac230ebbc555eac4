import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { MonthTotalsTable } from "@/components/reports/month-totals-table";
import { useMonthTotalsForm } from "@/components/reports/use-month-totals-form";
import { OwnNameField } from "@/components/submission/own-name-field";
import { ReportReminderSwitch } from "@/components/submission/report-reminder-switch";
import { FormSheet } from "@/components/ui/form-sheet";
import { Column } from "@/components/ui/layout";
import { FieldLabel } from "@/components/ui/text-field";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { completeReportSetup } from "@/services/report-setup";
import { getMonthKey } from "@/utils/common/local-date";
import { createSetupRole, listEarlierMonths, type SetupRoleName } from "@/utils/goals/setup-role";
import { createNameSchema } from "@/utils/reports/destination-form";

import { SetupRoleFields } from "./setup-role-fields";

/** Takes the role and the name and, from a pioneer, the totals of the months before she used the app. */
export function SetupSheet({ initialRole }: { initialRole: SetupRoleName }): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const today = useToday();
  const [publisherName] = useSetting("publisherName");
  const [isReportReminderEnabled] = useSetting("isReportReminderEnabled");
  const currentMonth = getMonthKey(today);
  const [setupRole, setSetupRole] = useState(() => createSetupRole(initialRole, currentMonth));
  const totalsForm = useMonthTotalsForm(listEarlierMonths(setupRole, currentMonth));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ publisherName: createNameSchema(t), isReportReminderEnabled: z.boolean() })),
    defaultValues: { publisherName, isReportReminderEnabled },
  });
  const { value: isReminderOn, onChange: setIsReminderOn } = useController({
    control,
    name: "isReportReminderEnabled",
  }).field;

  const submitForm = handleSubmit(async (settings) => {
    const monthEdits = totalsForm.validateEdits();
    if (!monthEdits) return;
    const { scope, ...roleChange } = setupRole;
    const result = await completeReportSetup(context, { settings, roleChange, scope, monthEdits });
    if (result.ok) closeSheet();
  });

  return (
    <FormSheet
      title={t("welcome.setup.title")}
      hasUnsavedChanges={formState.isDirty || totalsForm.isDirty}
      onSave={submitForm}
    >
      <OwnNameField control={control} name="publisherName" />
      <SetupRoleFields setupRole={setupRole} currentMonth={currentMonth} onChange={setSetupRole} />
      {totalsForm.months.length > 0 && (
        <Column gap="xs">
          <FieldLabel
            label={
              totalsForm.months[0] === currentMonth ? t("welcome.setup.thisMonth") : t("welcome.setup.earlierMonths")
            }
          />
          <MonthTotalsTable form={totalsForm} />
        </Column>
      )}
      <ReportReminderSwitch isOn={isReminderOn} onChange={setIsReminderOn} />
    </FormSheet>
  );
}
