import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_REPORT_COMMENTS_LENGTH, type SubmissionFigures } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import { saveReportAnswers } from "@/services/submission";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { describeLabelledCredits } from "@/utils/reports/submission-text";

export function CommentsSheet({ month, figures }: { month: MonthKey; figures: SubmissionFigures }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const credits = describeLabelledCredits(translator, figures.labelledCredits);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ comments: createTextFieldSchema(t, MAX_REPORT_COMMENTS_LENGTH) })),
    defaultValues: { comments: figures.comments },
  });

  const submitForm = handleSubmit(async (answers) => {
    const result = await saveReportAnswers(context, month, answers);
    if (result.ok) closeSheet();
  });

  return (
    <FormSheet
      title={t("reports.submission.comments")}
      subtitle={credits && t("submission.comments.credits", { credits })}
      hasUnsavedChanges={formState.isDirty}
      onSave={submitForm}
    >
      <FormTextField
        control={control}
        name="comments"
        label={t("submission.comments.label")}
        counterLimit={MAX_REPORT_COMMENTS_LENGTH}
        multiline
        autoFocus
        testID="report-comments-input"
      />
    </FormSheet>
  );
}
