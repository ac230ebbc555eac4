import { zodResolver } from "@hookform/resolvers/zod";
import { uniq } from "es-toolkit/array/uniq";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { Chip } from "@/components/ui/chip";
import { FormSheet } from "@/components/ui/form-sheet";
import { Column, Row } from "@/components/ui/layout";
import { FieldLabel, FormTextField } from "@/components/ui/text-field";
import { SPACING } from "@/constants/theme";
import { useCloseSheet, useOpenSheet } from "@/hooks/use-overlays";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_CREDIT_LABEL_LENGTH } from "@/schemas/monthly-report";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { toSingleLine } from "@/utils/common/single-line";
import { listCreditLabels } from "@/utils/records/credit-labels";

const MAX_OFFERED_LABEL_COUNT = 6;

interface NewLabelSheetProps {
  knownLabels: readonly string[];
  onSave: (label: string) => void;
}

function NewLabelSheet({ knownLabels, onSave }: NewLabelSheetProps): ReactElement {
  const { t } = useTranslator();
  const closeSheet = useCloseSheet();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({ label: createTextFieldSchema(t, MAX_CREDIT_LABEL_LENGTH).transform(toSingleLine) }),
    ),
    defaultValues: { label: "" },
  });
  const submitForm = handleSubmit(({ label }) => {
    // Another letter case must not split one label's hours in the report.
    if (label) onSave(knownLabels.find((known) => known.toLowerCase() === label.toLowerCase()) ?? label);
    closeSheet();
  });
  return (
    <FormSheet
      title={t("goals.creditLabel.new")}
      subtitle={t("goals.creditLabel.hint")}
      hasUnsavedChanges={formState.isDirty}
      onSave={submitForm}
    >
      <FormTextField
        control={control}
        name="label"
        label={t("goals.creditLabel.title")}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="credit-label-input"
      />
    </FormSheet>
  );
}

/** Chips for the labels used before and two common ones. Tapping the selected chip removes the label. */
export function CreditLabelField({
  label,
  onChange,
}: {
  label: string;
  onChange: (label: string) => void;
}): ReactElement {
  const { t } = useTranslator();
  const openSheet = useOpenSheet();
  const monthlyReports = useRecords((records) => records.monthlyReports);
  const knownLabels = uniq([
    ...listCreditLabels({ monthlyReports }),
    t("goals.creditLabel.construction"),
    t("goals.creditLabel.bethel"),
  ]);
  const offeredLabels = uniq([...knownLabels.slice(0, MAX_OFFERED_LABEL_COUNT), label]).filter(Boolean);
  return (
    <Column>
      <FieldLabel label={t("goals.creditLabel.title")} />
      <Row isWrapping style={styles.chips}>
        {offeredLabels.map((offeredLabel) => (
          <Chip
            key={offeredLabel}
            label={offeredLabel}
            role="checkbox"
            isSelected={offeredLabel === label}
            onPress={() => onChange(offeredLabel === label ? "" : offeredLabel)}
            testID={`credit-label-${offeredLabel}`}
          />
        ))}
        <Chip
          label={t("goals.creditLabel.new")}
          icon="plus"
          onPress={() => openSheet(<NewLabelSheet knownLabels={knownLabels} onSave={onChange} />)}
          testID="new-credit-label"
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm },
});
