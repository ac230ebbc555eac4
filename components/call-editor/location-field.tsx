import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { ActivityIndicator, StyleSheet } from "react-native";

import { LocationBanner } from "@/components/calls/location-banner";
import { PinSheet } from "@/components/map/pin-sheet";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { CallFormValues } from "@/utils/call-editor/call-form";
import { formatCoordinates, MAX_PRECISE_ACCURACY_METERS } from "@/utils/common/distance";

import type { CallLocation } from "./use-call-location";

export function LocationField({
  control,
  location,
}: {
  control: Control<CallFormValues>;
  location: CallLocation;
}): ReactElement {
  const { t, formatDistance } = useTranslator();
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const [coordinates, name, priority] = useWatch({ control, name: ["coordinates", "name", "priority"] });
  const isPending = location.request === "pending";
  const result = typeof location.request === "string" ? undefined : location.request;
  const failure = result?.ok === false ? result : undefined;
  const position = result?.ok ? result.position : undefined;
  const pinnedText = position ? t("location.pinnedHere") : t("location.pinned");

  return (
    <Column gap="sm">
      {(isPending || coordinates) && (
        <Row isJustified isWrapping testID="location-status">
          <Row gap="sm">
            {isPending ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name="map-marker-check-outline" color="success" />
            )}
            <Column style={styles.status}>
              <AppText weight="medium">{isPending ? t("location.locating") : pinnedText}</AppText>
              {coordinates && !isPending && (
                <AppText variant="secondary" color="textSecondary" isTabular testID="call-coordinates">
                  {formatCoordinates(coordinates)}
                </AppText>
              )}
            </Column>
          </Row>
          <Button
            label={isPending ? t("common.cancel") : t("common.remove")}
            variant="text"
            onPress={isPending ? location.cancelRequest : () => location.setCoordinates(null)}
            testID="remove-location-button"
          />
        </Row>
      )}
      {position && position.accuracyMeters > MAX_PRECISE_ACCURACY_METERS && (
        <Banner
          tone="warning"
          icon="map-marker-question-outline"
          message={
            Number.isFinite(position.accuracyMeters)
              ? t("location.approximateBy", { distance: formatDistance(position.accuracyMeters) })
              : t("location.approximate")
          }
          actions={[{ label: t("common.retry"), onPress: location.requestPosition }]}
          testID="approximate-banner"
        />
      )}
      <Row gap="sm" isWrapping>
        {!isPending && !position && (
          <Button
            label={t("location.useMyLocation")}
            icon="crosshairs-gps"
            variant="tonal"
            isDisabled={failure?.reason === "denied" || failure?.reason === "blocked"}
            onPress={location.requestPosition}
            isFlexible
            testID="use-location-button"
          />
        )}
        <Button
          label={coordinates ? t("map.pin.move") : t("map.pin.set")}
          icon={coordinates ? "map-marker-radius-outline" : "map-marker-plus-outline"}
          variant="tonal"
          isFlexible
          onPress={() =>
            openSheet(<PinSheet call={{ name, priority, ...coordinates }} onConfirm={location.setCoordinates} />)
          }
          testID="edit-pin-button"
        />
      </Row>
      {failure && <LocationBanner failure={failure} onRetry={location.requestPosition} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 },
});
