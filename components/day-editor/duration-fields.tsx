import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { DurationField } from "@/components/ui/duration-field";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { formatDuration } from "@/utils/common/duration";
import { createDurationSchema } from "@/utils/day-editor/day-form";

import type { DayForm } from "./use-day-editor";

interface DayDurationFieldProps {
  form: DayForm;
  name: "time" | "credit";
  label: string;
  testIDPrefix?: string;
}

export function DayDurationField({ form, name, ...fieldProps }: DayDurationFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <DurationField {...fieldProps} ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} />
  );
}

/** A row that expands to the credit fields and `children`. It stays expanded while they are invalid. */
export function CreditRow({
  form,
  label,
  children,
}: PropsWithChildren<{ form: DayForm; label: string }>): ReactElement {
  const { t } = useTranslator();
  const creditText = useWatch({ control: form.control, name: "credit" });
  const { errors } = useFormState({ control: form.control, name: "credit" });
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || errors.credit !== undefined;
  const creditMinutes = createDurationSchema(t).safeParse(creditText).data;
  return (
    <Column>
      <ListRow
        icon="clock-plus-outline"
        iconColor="textSecondary"
        title={t("dayEditor.creditHours")}
        subtitle={creditMinutes ? label : undefined}
        value={creditMinutes === undefined ? undefined : formatDuration(creditMinutes)}
        trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isExpanded)}
        testID="credit-toggle"
      />
      {isExpanded && (
        <Column gap="sm" style={styles.fields}>
          <DayDurationField form={form} name="credit" label={t("dayEditor.creditHours")} testIDPrefix="credit-" />
          {children}
          <AppText variant="secondary" color="textSecondary">
            {t("dayEditor.creditHint")}
          </AppText>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: SPACING.lg },
});
