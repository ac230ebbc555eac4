import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { useShallow } from "zustand/react/shallow";

import { RuledList } from "@/components/ui/card";
import { FormSheet } from "@/components/ui/form-sheet";
import { StepperRow } from "@/components/ui/stepper-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { FormTextField } from "@/components/ui/text-field";
import { useCloseSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_REPORT_COMMENTS_LENGTH } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import { saveReportAnswers } from "@/services/reports";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { getMonthPeriod } from "@/utils/common/report-period";
import { describePeriod } from "@/utils/reports/report-text";
import { deriveAnswers, type ReportAnswers } from "@/utils/reports/submission-report";
import { formatYesNo } from "@/utils/reports/submission-text";

/** Overrides the derived answers of a month's report, and edits its comments. */
export function SubmissionSheet({
  month,
  initialAnswers,
}: {
  month: MonthKey;
  initialAnswers: ReportAnswers;
}): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const derivedAnswers = useRecords(useShallow((records) => deriveAnswers(records, month)));
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const showSnackbar = useShowSnackbar();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        hasParticipated: z.boolean(),
        bibleStudies: z.number(),
        comments: createTextFieldSchema(t, MAX_REPORT_COMMENTS_LENGTH),
      }),
    ),
    defaultValues: initialAnswers,
  });

  const submitForm = handleSubmit(async (answers) => {
    const result = await saveReportAnswers(context, month, answers);
    if (!result.ok) return;
    closeSheet();
    showSnackbar({ message: t("reports.submission.saved"), undo: result.undo });
  });

  return (
    <FormSheet
      title={t("reports.submission.title")}
      subtitle={describePeriod(translator, getMonthPeriod(month))}
      hasUnsavedChanges={formState.isDirty}
      onSave={submitForm}
    >
      <RuledList>
        <Controller
          control={control}
          name="hasParticipated"
          render={({ field }) => (
            <SwitchRow
              title={t("reports.submission.participationQuestion")}
              subtitle={t("reports.submission.derived", {
                value: formatYesNo(translator, derivedAnswers.hasParticipated),
              })}
              isOn={field.value}
              onChange={field.onChange}
              testID="participation-switch"
            />
          )}
        />
        <Controller
          control={control}
          name="bibleStudies"
          render={({ field }) => (
            <StepperRow
              title={t("reports.submission.studiesQuestion")}
              subtitle={t("reports.submission.derived", { value: derivedAnswers.bibleStudies })}
              label={t("reports.submission.bibleStudies")}
              count={field.value}
              onChange={field.onChange}
              testID="bible-studies"
            />
          )}
        />
      </RuledList>
      <FormTextField
        control={control}
        name="comments"
        label={t("reports.submission.comments")}
        counterLimit={MAX_REPORT_COMMENTS_LENGTH}
        multiline
        testID="report-comments-input"
      />
    </FormSheet>
  );
}
