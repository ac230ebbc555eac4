import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import type { PressAction } from "@/hooks/use-press";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { getAreaWidthMeters } from "@/utils/map-regions/street-coverage";
import { describeEstimatedSize } from "@/utils/map-regions/street-offer";

import { DownloadProgress } from "./download-progress";
import { FAILURE_ICONS } from "./streets-notice";
import type { ActiveStreetOffer } from "./use-street-offer";

/** The full offer: what is missing, its size, what the request reveals, and a choice of the view alone. */
export function StreetsPanel({
  offer,
  onDismiss,
}: {
  offer: ActiveStreetOffer;
  onDismiss?: PressAction;
}): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t, formatDistance } = translator;
  const { areas, viewAreas, callCount, failureReason, startDownload } = offer;
  if (offer.isDownloading) return <DownloadProgress />;
  const [firstArea] = areas;
  const size = describeEstimatedSize(translator, Math.max(1, areas.length));
  const title = callCount > 0 ? t("mapRegions.streets.calls", { count: callCount }) : t("mapRegions.streets.missing");

  return (
    <Column gap="sm" testID="coverage-notice" style={styles.panel}>
      <Row gap="md">
        <View style={[styles.badge, failureReason && styles.failureBadge]}>
          <Icon
            name={failureReason ? FAILURE_ICONS[failureReason] : "map-plus"}
            color={failureReason ? "warning" : "accent"}
          />
        </View>
        <Column isFlexible aria-live="polite" testID={failureReason && "streets-failure"}>
          <AppText variant="rowTitle">
            {failureReason ? t(`mapRegions.streets.failure.${failureReason}.title`) : title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {failureReason
              ? t(`mapRegions.streets.failure.${failureReason}.hint`)
              : t("mapRegions.streets.sizeHint", { size })}
          </AppText>
        </Column>
        {onDismiss && (
          <IconButton
            label={t("common.close")}
            icon="close"
            color="textSecondary"
            onPress={onDismiss}
            testID="dismiss-streets-button"
          />
        )}
      </Row>
      <Button
        label={failureReason ? t("common.retry") : t("mapRegions.streets.get")}
        icon={failureReason ? "refresh" : "download"}
        onPress={() => startDownload(areas)}
        testID="get-streets-button"
      />
      {viewAreas.length > 0 && viewAreas.length < areas.length && (
        <Button
          label={t("mapRegions.streets.onlyView", { size: describeEstimatedSize(translator, viewAreas.length) })}
          variant="tonal"
          onPress={() => startDownload(viewAreas)}
          testID="get-view-streets-button"
        />
      )}
      {firstArea && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t("mapRegions.streets.privacy", {
            count: areas.length,
            distance: formatDistance(getAreaWidthMeters(firstArea)),
          })}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.accentTint1,
  },
  failureBadge: { backgroundColor: colors.warningTint },
}));
