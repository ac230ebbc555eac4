import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/chip";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { MAP_DISPLAY_MODES, type MapDisplayMode } from "@/schemas/map";

interface DisplayModeChipsProps {
  displayMode: MapDisplayMode;
  onChange: (displayMode: MapDisplayMode) => void;
}

export function DisplayModeChips({ displayMode, onChange }: DisplayModeChipsProps): ReactElement {
  const { t } = useTranslator();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("map.mode.label")}
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.chips}
    >
      {MAP_DISPLAY_MODES.map((mode) => (
        <Chip
          key={mode}
          role="radio"
          label={t(`map.mode.${mode}`)}
          isSelected={mode === displayMode}
          onPress={() => onChange(mode)}
          testID={`map-mode-${mode}`}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: SPACING.md },
});
