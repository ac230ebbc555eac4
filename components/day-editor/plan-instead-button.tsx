import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { SPACING } from "@/constants/theme";
import type { PressAction } from "@/hooks/use-press";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import { createDurationSchema } from "@/utils/day-editor/day-form";

import type { DayForm } from "./use-day-editor";

interface PlanInsteadButtonProps {
  date: LocalDate;
  form: DayForm;
  onPress: PressAction;
}

/** Offered while a future day has field time. It sits below the presets, so that appearing does not move them. */
export function PlanInsteadButton({ date, form, onPress }: PlanInsteadButtonProps): ReactElement | null {
  const { t } = useTranslator();
  const today = useToday();
  const timeText = useWatch({ control: form.control, name: "time" });
  if (date <= today || !createDurationSchema(t).safeParse(timeText).data) return null;
  return (
    <View style={styles.container}>
      <Button
        label={t("plan.planInstead")}
        icon="calendar-arrow-right"
        variant="tonal"
        onPress={onPress}
        testID="plan-instead-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
});
