import type { ReactElement } from "react";

import { Chip } from "@/components/ui/chip";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { formatDuration } from "@/utils/common/duration";
import { describeDuration } from "@/utils/day-editor/day-text";
import { getRemainingPlanMinutes } from "@/utils/plan/day-plan";

/** Adds the rest of today's plan. It stays once the plan is met, so that no other preset moves under the next tap. */
export function PlanPreset({ onAdd }: { onAdd: (minutes: number) => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const minutes = useRecords((records) => getRemainingPlanMinutes(records, today, today));
  const textProps =
    minutes > 0
      ? {
          label: t("plan.preset.label", { duration: formatDuration(minutes) }),
          accessibilityLabel: t("plan.preset.add", { duration: describeDuration(translator, minutes) }),
        }
      : { label: t("plan.preset.metLabel"), accessibilityLabel: t("plan.preset.met"), icon: "check" as const };
  return (
    <Chip
      {...textProps}
      isDashed
      isFlexible
      isDisabled={minutes === 0}
      onPress={() => onAdd(minutes)}
      testID="day-preset-plan"
    />
  );
}
