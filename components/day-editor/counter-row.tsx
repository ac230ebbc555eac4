import type { PropsWithChildren, ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FieldError } from "@/components/ui/field-error";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { StepperField } from "@/components/ui/stepper";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { CounterName } from "@/utils/day-editor/day-form";

import type { DayForm } from "./use-day-editor";

const MIN_NAME_WIDTH = 96;

interface CounterRowProps {
  form: DayForm;
  name: CounterName;
  icon: IconName;
  /** The part of the stored count that visits added. */
  visitCount: number;
}

function CounterLabel({
  label,
  icon,
  visitCount,
}: Pick<CounterRowProps, "icon" | "visitCount"> & { label: string }): ReactElement {
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
      <Icon name={icon} />
      <Column style={styles.labels}>
        <AppText variant="rowLabel">{label}</AppText>
        {visitCount > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t("dayEditor.fromVisits", { count: visitCount })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function CounterRow({
  form,
  name,
  icon,
  visitCount,
  children,
}: PropsWithChildren<CounterRowProps>): ReactElement {
  const { t } = useTranslator();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: `counts.${name}` });
  const label = t(`figures.name.${name}`);
  return (
    <Column style={fieldState.invalid && styles.invalidRow}>
      <Row isWrapping isJustified style={styles.row}>
        <CounterLabel label={label} icon={icon} visitCount={visitCount} />
        <StepperField
          ref={ref}
          label={label}
          text={value}
          onChangeText={onChange}
          hasError={fieldState.invalid}
          testID={name}
        />
      </Row>
      {children}
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 47 },
  name: { flexGrow: 1, paddingVertical: SPACING.xs },
  invalidRow: { paddingBottom: SPACING.sm },
  labels: { flexShrink: 1 },
});
