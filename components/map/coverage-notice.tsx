import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { useMapLibraryState } from "@/hooks/use-map-library";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { isMissingStreets } from "@/utils/map-regions/map-regions";

import type { MapViewProps } from "./map-controls";
import { useIsMapDrawn } from "./use-is-map-drawn";

/** A notice that is rendered while `camera` is zoomed in outside every region. */
export function CoverageNotice({
  camera,
  viewport,
  onPress,
}: MapViewProps & { onPress?: () => void }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslator();
  const { isLargeText } = useWidthClass();
  const regions = useMapLibraryState("regions");
  if (!useIsMapDrawn() || !isMissingStreets(regions, camera, viewport)) return null;
  return (
    <View aria-live="polite" style={[styles.notice, isLargeText && styles.besideControls]}>
      <ListRow
        icon={isLargeText ? undefined : "map-search-outline"}
        title={t("map.noStreets")}
        subtitle={isLargeText ? undefined : t("map.noStreetsHint")}
        onPress={onPress}
        testID="coverage-notice"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  notice: {
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  besideControls: { marginRight: MIN_TOUCH_SIZE + SPACING.xl },
}));
