import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import { LocationBanner } from "@/components/calls/location-banner";
import { PinSheet } from "@/components/map/pin-sheet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { CallFormValues } from "@/utils/call-editor/call-form";
import { isPinConfirmed, selectPinToStore } from "@/utils/call-editor/pin-draft";
import { describeImprecision, toPinFields } from "@/utils/map/pins";

import { PinStatus } from "./pin-status";
import type { CallLocation } from "./use-call-location";

interface LocationFieldProps {
  control: Control<CallFormValues>;
  location: CallLocation;
  /** Undefined for a new call. */
  callId: string | undefined;
}

export function LocationField({ control, location, callId }: LocationFieldProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const openSheet = useOpenSheet();
  const [pin, name, address, priority] = useWatch({ control, name: ["pin", "name", "address", "priority"] });
  const { request, pinDraft } = location;
  const result = typeof request === "string" ? undefined : request;
  const failure = result?.ok === false ? result : undefined;
  const imprecision = result?.ok ? describeImprecision(translator, result.position) : undefined;
  const isPinnedHere = result?.ok === true && isPinConfirmed(pinDraft, pin, address);

  function openPinSheet(): void {
    const call = { id: callId, name, address, priority, ...toPinFields(selectPinToStore(pinDraft, pin, address)) };
    openSheet(<PinSheet call={call} onConfirm={location.setCoordinates} />);
  }

  return (
    <Column gap="sm">
      <PinStatus location={location} pin={pin} address={address} />
      {imprecision !== undefined && (
        <Banner
          tone="warning"
          icon="map-marker-question-outline"
          message={imprecision}
          actions={[{ label: t("common.retry"), onPress: location.retryRequest }]}
          testID="approximate-banner"
        />
      )}
      <Row gap="sm" isWrapping>
        {request !== "pending" && !isPinnedHere && (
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
          label={pin ? t("map.pin.move") : t("map.pin.set")}
          icon={pin ? "map-marker-radius-outline" : "map-marker-plus-outline"}
          variant="tonal"
          isFlexible
          onPress={openPinSheet}
          testID="edit-pin-button"
        />
      </Row>
      {failure && <LocationBanner failure={failure} onRetry={location.retryRequest} />}
    </Column>
  );
}
