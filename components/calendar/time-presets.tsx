import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import type { PressOptions } from "@/hooks/use-press";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { splitMinutes } from "@/utils/common/duration";
import { describeDuration } from "@/utils/day-editor/day-text";

const DAY_PRESET_MINUTES = [30, 60, 90, 120, 180];

interface TimePresetsProps extends Pick<PressOptions, "isRepeatable"> {
  presetMinutes?: readonly number[];
  onAdd: (minutes: number) => unknown;
  /** Each chip's test id is `<testID>-<minutes>`. */
  testID: string;
}

/** `children` are rendered before the chips. */
export function TimePresets({
  presetMinutes = DAY_PRESET_MINUTES,
  onAdd,
  isRepeatable,
  testID,
  children,
}: PropsWithChildren<TimePresetsProps>): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { isNarrow, isLargeText } = useWidthClass();

  function formatPreset(totalMinutes: number): string {
    const parts = splitMinutes(totalMinutes);
    if (parts.hours === 0) return t("calendar.preset.minutes", parts);
    return parts.minutes === 0 ? t("calendar.preset.hours", parts) : t("calendar.preset.hoursAndMinutes", parts);
  }

  return (
    <Row isWrapping style={styles.presets}>
      {children}
      {presetMinutes.map((minutes) => (
        <Chip
          key={minutes}
          label={formatPreset(minutes)}
          accessibilityLabel={t("calendar.preset.add", { duration: describeDuration(translator, minutes) })}
          isFlexible
          isRepeatable={isRepeatable}
          columnCount={isLargeText || (isNarrow && children) ? 3 : undefined}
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
