import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import type { PressOptions } from "@/hooks/use-press";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { formatDuration, splitMinutes } from "@/utils/common/duration";
import { describeDuration } from "@/utils/day-editor/day-text";

const DAY_PRESET_MINUTES = [30, 60, 90, 120, 180];

interface TimePresetsProps extends Pick<PressOptions, "isRepeatable"> {
  presetMinutes?: readonly number[];
  /** Above 0, adds a first chip for the rest of the day's plan. */
  plannedMinutes?: number;
  onAdd: (minutes: number) => unknown;
  /** Each chip's test id is `<testID>-<minutes>`. */
  testID: string;
}

export function TimePresets({
  presetMinutes = DAY_PRESET_MINUTES,
  plannedMinutes = 0,
  onAdd,
  isRepeatable,
  testID,
}: TimePresetsProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { isNarrow, isLargeText } = useWidthClass();
  const columnCount = isLargeText || (isNarrow && plannedMinutes > 0) ? 3 : undefined;

  function formatPreset(totalMinutes: number): string {
    const parts = splitMinutes(totalMinutes);
    if (parts.hours === 0) return t("calendar.preset.minutes", parts);
    return parts.minutes === 0 ? t("calendar.preset.hours", parts) : t("calendar.preset.hoursAndMinutes", parts);
  }

  return (
    <Row isWrapping style={styles.presets}>
      {plannedMinutes > 0 && (
        <Chip
          label={t("plan.preset.label", { duration: formatDuration(plannedMinutes) })}
          accessibilityLabel={t("plan.preset.add", { duration: describeDuration(translator, plannedMinutes) })}
          isDashed
          isFlexible
          columnCount={columnCount}
          onPress={() => onAdd(plannedMinutes)}
          testID={`${testID}-plan`}
        />
      )}
      {presetMinutes.map((minutes) => (
        <Chip
          key={minutes}
          label={formatPreset(minutes)}
          accessibilityLabel={t("calendar.preset.add", { duration: describeDuration(translator, minutes) })}
          isFlexible
          isRepeatable={isRepeatable}
          columnCount={columnCount}
          onPress={() => onAdd(minutes)}
          testID={`${testID}-${minutes}`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  presets: { columnGap: SPACING.xs },
});
