import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TimePresets } from "@/components/calendar/time-presets";
import { AppText } from "@/components/ui/app-text";
import { Divider, RuledList, RuledPage } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { getDayOfMonth } from "@/utils/common/local-date";
import { sumVisitContributions } from "@/utils/day-editor/day-contributions";
import { ACTIVITY_FIGURES, type ActivityFigure } from "@/utils/day-editor/day-figures";
import { createDurationSchema, toDurationText } from "@/utils/day-editor/day-form";

import { CounterRow } from "./counter-row";
import { CreditLabelField } from "./credit-label-field";
import { CreditRow, DayDurationField } from "./duration-fields";
import { PlacementCounters } from "./placement-counters";
import { PlanInsteadButton } from "./plan-instead-button";
import type { DayEditor } from "./use-day-editor";

const ACTIVITY_ICONS: Record<ActivityFigure, IconName> = {
  videos: "play-circle-outline",
  returnVisits: "account-outline",
  studies: "school-outline",
};

/** Each field subscribes to the form itself, so a change of the form's state need not render the page. */
export function DayFiguresPage({ date, editor }: { date: LocalDate; editor: DayEditor }): ReactElement {
  const { form } = editor;
  const { t, formatDate } = useTranslator();
  const visits = useRecords((records) => records.visits);
  const visitFigures = sumVisitContributions({ visits }, date);

  function addMinutes(minutes: number): void {
    const currentTime = createDurationSchema(t).safeParse(form.getValues("time"));
    if (!currentTime.success) return;
    form.setValue("time", toDurationText(currentTime.data + minutes), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <RuledPage style={styles.page}>
      <Row isJustified isWrapping>
        <Column>
          <AppText role="heading" variant="heading">
            {capitalizeFirstLetter(formatDate(date, "weekday"))}
          </AppText>
          <AppText variant="overline" color="textSecondary">
            {formatDate(date, "monthYear")}
          </AppText>
        </Column>
        <AppText variant="figure" color="accent">
          {getDayOfMonth(date)}
        </AppText>
      </Row>
      <Column gap="md">
        <Divider isAccent />
        <DayDurationField form={form} name="time" label={t("dayEditor.fieldTime")} />
      </Column>
      <Column>
        <TimePresets onAdd={addMinutes} isRepeatable testID="editor-preset" />
        <PlanInsteadButton date={date} form={form} onPress={editor.planDraft} />
        <PlacementCounters form={form} visitPlacements={visitFigures.placements} />
        <Divider />
      </Column>
      <Column style={styles.activity}>
        <SectionHeader title={t("dayEditor.activity")} isInsideCard />
        <RuledList>
          {ACTIVITY_FIGURES.map((name) => (
            <CounterRow
              key={name}
              form={form}
              name={name}
              icon={ACTIVITY_ICONS[name]}
              visitCount={visitFigures[name]}
            />
          ))}
          <CreditRow form={form} label={editor.creditLabel}>
            <CreditLabelField label={editor.creditLabel} onChange={editor.setCreditLabel} />
          </CreditRow>
        </RuledList>
      </Column>
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: 0 },
  activity: { paddingTop: SPACING.sm },
});
