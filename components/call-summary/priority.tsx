import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import { ChipGroup } from "@/components/ui/chip-group";
import { Column } from "@/components/ui/layout";
import { FieldLabel } from "@/components/ui/text-field";
import { TONES, type ColorName, type Tone } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { PRIORITIES, type Priority } from "@/schemas/call";

export const PRIORITY_TONES: Record<Priority, Tone> = { high: "error", medium: "warning", low: "neutral" };

export function getPriorityColor(priority: Priority): ColorName {
  return TONES[PRIORITY_TONES[priority]].foreground;
}

export function PriorityBadge({ priority }: { priority: Priority }): ReactElement {
  const { t } = useTranslator();
  return <Badge label={t(`calls.priority.${priority}`)} tone={PRIORITY_TONES[priority]} />;
}

export function PriorityPicker({
  priority,
  onChange,
}: {
  priority: Priority;
  onChange: (priority: Priority) => void;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <Column>
      <FieldLabel label={t("calls.priority.label")} />
      <ChipGroup
        label={t("calls.priority.label")}
        options={PRIORITIES.map((value) => ({
          value,
          label: t(`calls.priority.${value}`),
          dotColor: getPriorityColor(value),
        }))}
        selectedValue={priority}
        onSelect={onChange}
        columnCount={3}
        testID="priority-option"
      />
    </Column>
  );
}
