import type { ReactElement } from "react";

import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { TextField } from "@/components/ui/text-field";
import { useTranslator } from "@/hooks/use-translator";
import { DEFAULT_GOAL_HOURS, REDUCED_AUXILIARY_GOAL_HOURS } from "@/utils/roles";

interface GoalHoursFieldProps {
  role: "auxiliaryPioneer" | "personalGoal";
  text: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

/** The monthly goal of a role that leaves a choice. */
export function GoalHoursField({ role, text, onChangeText, error }: GoalHoursFieldProps): ReactElement {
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
        selectTextOnFocus
        testID="goal-hours-input"
      />
    );
  }
  return (
    <Row role="radiogroup" aria-label={t("goals.goalHours")} gap="xs" isWrapping>
      {[DEFAULT_GOAL_HOURS.auxiliaryPioneer, REDUCED_AUXILIARY_GOAL_HOURS].map((hours) => (
        <Chip
          key={hours}
          role="radio"
          label={t("figures.hourCount", { count: hours })}
          isSelected={String(hours) === text}
          isFlexible
          onPress={() => onChangeText(String(hours))}
          testID={`goal-hours-${hours}`}
        />
      ))}
    </Row>
  );
}
