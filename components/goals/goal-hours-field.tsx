import type { ReactElement } from "react";

import { ChipGroup } from "@/components/ui/chip-group";
import { TextField } from "@/components/ui/text-field";
import { useTranslator } from "@/hooks/use-translator";
import { DEFAULT_GOAL_HOURS, REDUCED_AUXILIARY_GOAL_HOURS } from "@/utils/goals/roles";

const AUXILIARY_GOAL_HOURS = [DEFAULT_GOAL_HOURS.auxiliaryPioneer, REDUCED_AUXILIARY_GOAL_HOURS];

interface GoalHoursFieldProps {
  role: "auxiliaryPioneer" | "personalGoal";
  text: string;
  onChangeText: (text: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/** The monthly goal of a role that leaves a choice. */
export function GoalHoursField({ role, text, onChangeText, error, autoFocus }: GoalHoursFieldProps): ReactElement {
  const { t } = useTranslator();
  if (role === "personalGoal") {
    return (
      <TextField
        label={t("goals.goalHours")}
        value={text}
        onChangeText={onChangeText}
        error={error}
        inputMode="numeric"
        returnKeyType="done"
        autoFocus={autoFocus}
        selectTextOnFocus
        testID="goal-hours-input"
      />
    );
  }
  return (
    <ChipGroup
      label={t("goals.goalHours")}
      options={AUXILIARY_GOAL_HOURS.map((count) => ({
        value: String(count),
        label: t("figures.hourCount", { count }),
      }))}
      selectedValue={text}
      onSelect={onChangeText}
      columnCount={2}
      testID="goal-hours"
    />
  );
}
