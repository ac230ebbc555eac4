import type { ReactElement } from "react";
import { Controller, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { ScheduleFields } from "@/components/appointments/schedule-fields";
import { PlacementsField } from "@/components/publications/placements-field";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card, Divider, RuledPage } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip-group";
import { DateRow } from "@/components/ui/date-time-fields";
import { Column } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { EditorHeader } from "@/components/ui/screen-headers";
import { SummarizedScrollView } from "@/components/ui/summarized-scroll-view";
import { FormTextField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { CallRecord } from "@/schemas/records";
import { VISIT_OUTCOMES, type Visit } from "@/schemas/visit";
import { getCallTitle } from "@/utils/calls/call-text";
import { findLatestVisitNotes } from "@/utils/visits/visit-dates";
import { canSetSchedule, previewSchedule, toVisitInput } from "@/utils/visits/visit-form";

import { OutcomeDetails } from "./outcome-details";
import { useVisitEditor } from "./use-visit-editor";
import { VisitSummary } from "./visit-summary";

export function VisitForm({ callRecord, visit }: { callRecord: CallRecord; visit: Visit | undefined }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const editor = useVisitEditor(callRecord, visit);
  const { control } = editor.form;
  const { errors } = useFormState({ control });
  const values = useWatch({ control, compute: (formValues) => formValues });
  const { date } = values;
  const subject = { callRecord, visit };
  const schedule = previewSchedule(subject, values, today);
  const plannedTopic = visit ? undefined : callRecord.call.appointment?.topic;
  const otherVisits = callRecord.visits.filter(({ id }) => id !== visit?.id);
  const previousNotes = visit ? undefined : findLatestVisitNotes(otherVisits);
  const saveError = errors.root?.message;

  return (
    <Screen
      header={<EditorHeader title={visit ? t("visits.editTitle") : t("visits.add")} onSave={editor.saveVisit} />}
      testID="visit-editor-screen"
    >
      {saveError !== undefined && (
        <View style={styles.error}>
          <Banner tone="error" message={saveError} />
        </View>
      )}
      <SummarizedScrollView
        summary={<VisitSummary input={toVisitInput(subject, values, today)} storedVisit={visit} schedule={schedule} />}
      >
        <RuledPage style={styles.page}>
          <Column>
            <AppText role="heading" variant="heading">
              {getCallTitle(translator, callRecord.call)}
            </AppText>
            {previousNotes !== undefined && (
              <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
                {t("visits.lastTime", { notes: previousNotes })}
              </AppText>
            )}
            {plannedTopic !== undefined && (
              <AppText variant="secondary" color="textSecondary">
                {t("agenda.plannedTopic", { topic: plannedTopic })}
              </AppText>
            )}
          </Column>
          <Column gap="xs">
            <Divider isAccent />
            <DateRow
              label={t("common.date")}
              date={date}
              maximumDate={today}
              onChange={editor.setDate}
              testID="visit-date"
            />
            <Controller
              control={control}
              name="outcome"
              render={({ field }) => (
                <ChipGroup
                  label={t("visits.outcome.label")}
                  options={VISIT_OUTCOMES.map((value) => ({ value, label: t(`visits.outcome.${value}`) }))}
                  selectedValue={field.value}
                  onSelect={field.onChange}
                  columnCount={2}
                  testID="outcome"
                />
              )}
            />
            <OutcomeDetails
              editor={editor}
              values={values}
              hasLesson={callRecord.call.study !== undefined || visit?.lesson !== undefined}
              isImported={visit?.isImported === true}
            />
          </Column>
          <FormTextField
            control={control}
            name="notes"
            label={t("notes.title")}
            placeholder={t("visits.notesPlaceholder")}
            multiline
            testID="visit-notes-input"
          />
          <Controller
            control={control}
            name="placements"
            render={({ field }) => (
              <PlacementsField placements={field.value} earlierVisits={otherVisits} onChange={field.onChange} />
            )}
          />
        </RuledPage>
        {canSetSchedule(subject, values) && (
          <Card style={styles.nextVisit}>
            <Controller
              control={control}
              name="schedule"
              render={({ field }) => (
                <ScheduleFields
                  schedule={schedule}
                  initialSchedule={previewSchedule(subject, { ...values, schedule: null }, today)}
                  visitDate={date}
                  onChange={field.onChange}
                />
              )}
            />
          </Card>
        )}
        {visit && (
          <Button
            label={t("visits.delete")}
            icon="trash-can-outline"
            variant="destructiveText"
            onPress={() => editor.deleteStoredVisit(visit)}
            testID="delete-visit-button"
          />
        )}
      </SummarizedScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.sm },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  nextVisit: { paddingBottom: SPACING.xs },
});
