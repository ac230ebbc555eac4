import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Chip } from "@/components/ui/chip";
import { Column, Row } from "@/components/ui/layout";
import { FieldLabel } from "@/components/ui/text-field";
import { SPACING, TONES, type ColorName, type Tone } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { PRIORITIES, type Priority } from "@/schemas/call";

const PRIORITY_TONES: Record<Priority, Tone> = { high: "error", medium: "warning", low: "neutral" };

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
      <Row role="radiogroup" aria-label={t("calls.priority.label")} isWrapping style={styles.options}>
        {PRIORITIES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`calls.priority.${option}`)}
            dotColor={getPriorityColor(option)}
            isSelected={option === priority}
            isFlexible
            onPress={() => onChange(option)}
            testID={`priority-option-${option}`}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { columnGap: SPACING.sm },
});
