import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useMapLibraryState } from "@/hooks/use-map-library";
import { useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { getRegionName } from "@/utils/map-regions/map-regions";

/** The progress of the running extraction, or a spinner while a pack is being opened. */
export function ExtractionProgress(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { colors } = useTheme();
  const extraction = useMapLibraryState("extraction");
  if (!extraction)
    return <ActivityIndicator aria-label={t("map.preparing")} color={colors.accent} style={styles.progress} />;

  const label = t("mapRegions.extracting", { name: getRegionName(translator, extraction.metadata) });
  return (
    <Column gap="sm" testID="extraction-progress" style={styles.progress}>
      <Row isJustified isWrapping>
        <AppText variant="secondary" weight="medium">
          {label}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isTabular>
          {t("mapRegions.percent", { percent: Math.floor(extraction.fraction * 100) })}
        </AppText>
      </Row>
      <ProgressBar label={label} fraction={extraction.fraction} />
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: "stretch", justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
});
