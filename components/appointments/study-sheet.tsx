import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";

import { Divider } from "@/components/ui/card";
import { FormSheet } from "@/components/ui/form-sheet";
import { Column } from "@/components/ui/layout";
import { OptionRow } from "@/components/ui/option-row";
import { useCloseSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { usePublicationCatalog, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { CallRecord } from "@/schemas/records";
import { saveStudy } from "@/services/appointments";
import {
  listStudyPublications,
  NO_PUBLICATION,
  studyFormSchema,
  toStudyDetails,
  toStudyFormValues,
} from "@/utils/appointments/study-form";
import { getCallTitle } from "@/utils/calls/call-text";
import { getPublicationTitle } from "@/utils/publications/publication-text";

import { LessonRow } from "./lesson-row";
import { ScheduleFields } from "./schedule-fields";

/** Edits the publication and lesson of a study. For a call that is not a study yet, it also plans the first one. */
export function StudySheet({ callRecord }: { callRecord: CallRecord }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const catalog = usePublicationCatalog();
  const { call } = callRecord;
  const [defaultValues] = useState(() => toStudyFormValues(callRecord, catalog, today));
  const form = useForm({ resolver: zodResolver(studyFormSchema), defaultValues });
  const isNewStudy = call.study === undefined;

  const publicationOptions = [
    ...listStudyPublications(catalog, call.study?.publicationId).map((publication) => ({
      value: publication.id,
      title: getPublicationTitle(translator, publication),
    })),
    { value: NO_PUBLICATION, title: t("studies.noPublication") },
  ];

  const handleSave = form.handleSubmit(async (values) => {
    const result = await saveStudy(context, call.id, toStudyDetails(values), isNewStudy ? values.schedule : undefined);
    if (!result.ok) return;
    closeSheet();
    showSnackbar({ message: t("studies.saved"), undo: result.undo });
  });

  return (
    <FormSheet
      title={t(isNewStudy ? "studies.start" : "studies.edit")}
      subtitle={getCallTitle(translator, call)}
      hasUnsavedChanges={form.formState.isDirty}
      onSave={handleSave}
    >
      <Column>
        <Controller
          control={form.control}
          name="publicationId"
          render={({ field }) => (
            <OptionRow
              icon="book-open-variant-outline"
              title={t("studies.publication")}
              options={publicationOptions}
              selectedValue={field.value}
              onSelect={field.onChange}
              testID="study-publication"
            />
          )}
        />
        <Controller
          control={form.control}
          name="lesson"
          render={({ field }) => <LessonRow lesson={field.value} onChange={field.onChange} />}
        />
      </Column>
      {isNewStudy && (
        <>
          <Divider />
          <Controller
            control={form.control}
            name="schedule"
            render={({ field }) => (
              <ScheduleFields schedule={field.value} initialSchedule={call} onChange={field.onChange} />
            )}
          />
        </>
      )}
    </FormSheet>
  );
}
