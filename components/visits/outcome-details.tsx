import type { ReactElement } from "react";

import { LessonRow } from "@/components/appointments/lesson-row";
import { ChipGroup } from "@/components/ui/chip-group";
import { Column } from "@/components/ui/layout";
import { SwitchRow } from "@/components/ui/switch-row";
import { FieldLabel } from "@/components/ui/text-field";
import { useTranslator } from "@/hooks/use-translator";
import { DAY_PARTS } from "@/schemas/visit";
import { canCountAsReturnVisit } from "@/utils/visits/visit-contribution";
import type { VisitFormValues } from "@/utils/visits/visit-form";

import type { VisitEditor } from "./use-visit-editor";

interface OutcomeDetailsProps {
  editor: VisitEditor;
  values: VisitFormValues;
  hasLesson: boolean;
  isImported: boolean;
}

/** The fields that depend on the outcome: the part of the day, the lesson and "Count as return visit". */
export function OutcomeDetails({ editor, values, hasLesson, isImported }: OutcomeDetailsProps): ReactElement {
  const { t } = useTranslator();
  const { setValue } = editor.form;
  const { outcome } = values;
  return (
    <Column>
      {outcome === "notAtHome" && (
        <>
          <FieldLabel label={t("visits.dayPart.label")} />
          <ChipGroup
            label={t("visits.dayPart.label")}
            options={DAY_PARTS.map((value) => ({ value, label: t(`visits.dayPart.${value}`) }))}
            selectedValue={values.dayPart ?? undefined}
            onSelect={(dayPart) => setValue("dayPart", dayPart, { shouldDirty: true })}
            columnCount={3}
            testID="day-part"
          />
        </>
      )}
      {outcome === "study" && hasLesson && (
        <LessonRow lesson={values.lesson} onChange={(lesson) => setValue("lesson", lesson, { shouldDirty: true })} />
      )}
      {canCountAsReturnVisit(outcome) && !isImported && (
        <SwitchRow
          icon="account-check-outline"
          title={t("visits.countAsReturnVisit")}
          isOn={values.countAsReturnVisit}
          onChange={editor.setCountAsReturnVisit}
          testID="count-visit-switch"
        />
      )}
    </Column>
  );
}
