import type { ReactElement } from "react";
import { View } from "react-native";

import { CompactText } from "@/components/ui/compact-text";
import { SPACING } from "@/constants/theme";
import { useIsMapDrawn, useStreetCoverage } from "@/hooks/use-map-library";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { REGION_MIN_ZOOM } from "@/schemas/tile-pack";
import type { MapView } from "@/utils/map/map-camera";
import { calculateScaleBar } from "@/utils/map/scale-bar";
import { isCenterUncovered } from "@/utils/map-regions/street-coverage";

/** Gives a view without streets its scale, in the bottom left corner of the parent, above the platform's logo. */
export function ScaleBar(view: MapView): ReactElement | null {
  const styles = useStyles();
  const { t, formatDistance, usesMiles } = useTranslator();
  const isMapDrawn = useIsMapDrawn();
  const coverage = useStreetCoverage();
  if (!isMapDrawn || view.camera.zoom < REGION_MIN_ZOOM || !isCenterUncovered(coverage, view)) return null;
  const { meters, width } = calculateScaleBar(view.camera, usesMiles);
  const distance = formatDistance(meters);

  return (
    <View accessible role="img" aria-label={t("map.scale", { distance })} testID="scale-bar" style={styles.frame}>
      <CompactText variant="caption" weight="medium" color="textSecondary">
        {distance}
      </CompactText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { position: "absolute", left: SPACING.lg, bottom: SPACING.xxl, pointerEvents: "none" },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
