import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { StreetFailureReason } from "@/services/street-downloads";
import { describeEstimatedSize } from "@/utils/map-regions/street-offer";

import { DownloadProgress } from "./download-progress";
import type { ActiveStreetOffer } from "./use-street-offer";

export const FAILURE_ICONS: Record<StreetFailureReason, IconName> = {
  offline: "cloud-off-outline",
  interrupted: "cloud-off-outline",
  noData: "map-search-outline",
  serverBusy: "timer-sand",
  serverError: "alert-outline",
  newerFormat: "alert-outline",
  diskFull: "harddisk",
};

/** The offer as one row, for the top of a map or a list. It gets the view first, and renders nothing without an offer. */
export function StreetsNotice({
  offer,
  style,
}: {
  offer: ActiveStreetOffer | undefined;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const styles = useStyles();
  const translator = useTranslator();
  const { t } = translator;
  const { isNarrow, isLargeText } = useWidthClass();
  if (!offer) return null;
  const { viewAreas, failureReason, isDownloading, startDownload } = offer;
  const areas = viewAreas.length > 0 ? viewAreas : offer.areas;
  const size = describeEstimatedSize(translator, Math.max(1, areas.length));
  const row = failureReason
    ? {
        icon: FAILURE_ICONS[failureReason],
        title: t(`mapRegions.streets.failure.${failureReason}.title`),
        subtitle: isLargeText ? t("common.retry") : t(`mapRegions.streets.failure.${failureReason}.hint`),
      }
    : {
        icon: "map-plus" as const,
        title: t(areas.length > 0 || isNarrow ? "mapRegions.streets.get" : "mapRegions.streets.getHere"),
        subtitle: t(isNarrow ? "mapRegions.streets.size" : "mapRegions.streets.sizeHint", { size }),
      };

  return (
    <View testID="coverage-notice" style={[styles.notice, style]}>
      {isDownloading ? (
        <DownloadProgress />
      ) : (
        <View aria-live="polite" testID={failureReason && "streets-failure"}>
          <ListRow
            {...row}
            icon={isLargeText ? undefined : row.icon}
            iconColor={failureReason ? "warning" : "accent"}
            trailingIcon={failureReason ? "refresh" : "download"}
            onPress={() => startDownload(areas)}
            testID="get-streets-button"
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  notice: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
