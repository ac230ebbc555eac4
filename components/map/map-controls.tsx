import { useTransition, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Divider } from "@/components/ui/card";
import { CompactText } from "@/components/ui/compact-text";
import { IconButton } from "@/components/ui/icon-button";
import { MAP_PALETTE } from "@/constants/map-palette";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { useIsMapDrawn, useStreetCoverage } from "@/hooks/use-map-library";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { MapCamera } from "@/types/adapters/map";
import { MAX_ZOOM, MIN_ZOOM, zoomCamera, type MapView } from "@/utils/map/map-camera";
import { listAttributions } from "@/utils/map-regions/map-regions";

import { ScaleBar } from "./scale-bar";

/** The credit for the data in view, in the bottom right corner of its parent. The platform's logo is on the left. */
export function MapAttribution({ camera, viewport }: MapView): ReactElement | null {
  const styles = useStyles();
  const { regions, areas } = useStreetCoverage();
  const attributions = listAttributions([...regions, ...areas], camera, viewport);
  if (!useIsMapDrawn() || attributions.length === 0) return null;
  return (
    <CompactText
      variant="caption"
      color="textSecondary"

      testID="map-attribution"
      style={styles.attribution}
    >
      {attributions.join(" · ")}
    </CompactText>
  );
}

interface MapControlsProps extends MapView {
  onCameraChange: (camera: MapCamera) => void;
  onLocate: () => Promise<unknown>;
}

/** The data's credit, the scale bar, the zoom buttons and Locate me, along the bottom edge of their parent. */
export function MapControls({ camera, viewport, onCameraChange, onLocate }: MapControlsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslator();
  const isMapDrawn = useIsMapDrawn();
  const [isLocating, startLocating] = useTransition();
  const changeZoom = (zoomDelta: number): void => onCameraChange(zoomCamera(camera, zoomDelta, viewport));

  return (
    <>
      <MapAttribution camera={camera} viewport={viewport} />
      <ScaleBar camera={camera} viewport={viewport} />
      <View style={styles.buttons}>
        {isMapDrawn && (
          <View style={styles.buttonGroup}>
            <IconButton
              label={t("map.zoomIn")}
              icon="plus"
              isDisabled={camera.zoom >= MAX_ZOOM}
              onPress={() => changeZoom(1)}
              isRepeatable
              testID="zoom-in-button"
            />
            <Divider />
            <IconButton
              label={t("map.zoomOut")}
              icon="minus"
              isDisabled={camera.zoom <= MIN_ZOOM}
              onPress={() => changeZoom(-1)}
              isRepeatable
              testID="zoom-out-button"
            />
          </View>
        )}
        <View style={styles.buttonGroup}>
          {isLocating ? (
            <ActivityIndicator aria-label={t("location.locating")} color={colors.accent} style={styles.spinner} />
          ) : (
            <IconButton
              label={t("map.locateMe")}
              icon="crosshairs-gps"
              onPress={() => startLocating(async () => void (await onLocate()))}
              testID="locate-me-button"
            />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ name, colors, shadows }) => ({
  attribution: {
    position: "absolute",
    bottom: SPACING.xs,
    right: SPACING.sm,
    maxWidth: "66%",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.note,
    backgroundColor: MAP_PALETTE[name].land,
  },
  buttons: { position: "absolute", right: SPACING.md, bottom: SPACING.xxl, gap: SPACING.sm },
  buttonGroup: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
}));
