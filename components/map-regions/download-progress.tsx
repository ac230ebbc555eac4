import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/theme";
import { useMapLibrary, useStreetState } from "@/hooks/use-map-library";
import { useTranslator } from "@/hooks/use-translator";

/** The running download of streets, with Cancel. */
export function DownloadProgress(): ReactElement | null {
  const { t } = useTranslator();
  const { cancelDownload } = useMapLibrary().streets;
  const progress = useStreetState((state) => state.progress);
  if (!progress) return null;
  const { areaNumber, areaCount, fraction } = progress;
  const isWaiting = areaNumber === 1 && fraction === 0;
  const details = [
    areaCount > 1 && t("mapRegions.streets.square", { areaNumber, areaCount }),
    isWaiting ? t("mapRegions.streets.waiting") : t("mapRegions.percent", { percent: Math.floor(fraction * 100) }),
  ];

  return (
    <Column gap="sm" testID="streets-progress" style={styles.progress}>
      <Row isJustified isWrapping>
        <Column>
          <AppText variant="rowTitle">{t("mapRegions.streets.downloading")}</AppText>
          <AppText variant="secondary" color="textSecondary" isTabular>
            {details.filter(Boolean).join(" · ")}
          </AppText>
        </Column>
        <Button label={t("common.cancel")} variant="text" onPress={cancelDownload} testID="cancel-streets-button" />
      </Row>
      <ProgressBar label={t("mapRegions.streets.downloading")} fraction={fraction} />
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
