import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LocationBanner } from "@/components/calls/location-banner";
import { StreetsNotice } from "@/components/map-regions/streets-notice";
import { useStreetOffer } from "@/components/map-regions/use-street-offer";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { RADII, SPACING } from "@/constants/theme";
import { useAddressSuggestions } from "@/hooks/use-address-suggestions";
import { useActiveCalls } from "@/hooks/use-calls";
import { useFallbackCamera, useIsMapDrawn } from "@/hooks/use-map-library";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useDevicePosition } from "@/hooks/use-position";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { Coordinates } from "@/schemas/call";
import type { LocationFailure } from "@/services/location";
import type { MapCamera, Size } from "@/types/adapters/map";
import { findAddressCenter } from "@/utils/call-editor/address-center";
import { createViewport, STREET_ZOOM } from "@/utils/map/map-camera";
import { listVisibleClusters } from "@/utils/map/pin-clusters";
import { getCallPin, type PinFields } from "@/utils/map/pins";

import { MapCanvas } from "./map-canvas";
import { MapControls } from "./map-controls";
import { MapFrame } from "./map-frame";
import { createClusterMarker, createPositionMarkers } from "./map-markers";
import { CallPin, SELECTED_PIN_SIZE, type PinSubject } from "./map-pins";
import { usePinIndex } from "./use-pin-index";

/** Below this zoom, the pin's tip covers a whole street. */
const MIN_PIN_ZOOM = 12;

interface PinMapProps {
  call: PinSubject & { id?: string };
  size: Size;
  camera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
  onLocate: () => Promise<Coordinates | undefined>;
}

function PinMap({ call, size, camera, onCameraChange, onLocate }: PinMapProps): ReactElement {
  const translator = useTranslator();
  const isMapDrawn = useIsMapDrawn();
  const calls = useActiveCalls();
  const { position } = useDevicePosition();
  const view = { camera, viewport: createViewport(size) };
  const offer = useStreetOffer({ view, locateUser: onLocate });
  const pinIndex = usePinIndex(calls, "priority", call.id);
  const markers = [
    ...createPositionMarkers(translator, position),
    ...listVisibleClusters(pinIndex, camera, size).map((cluster) => createClusterMarker(translator, cluster)),
  ];

  return (
    <>
      <MapCanvas
        {...view}
        markers={markers}
        onCameraChange={onCameraChange}
        onPress={(center) => onCameraChange({ ...camera, center })}
      />
      {isMapDrawn && (
        <View aria-hidden style={styles.pin}>
          <CallPin call={{ name: call.name, priority: call.priority }} isSelected />
        </View>
      )}
      <StreetsNotice offer={offer} style={styles.notice} />
      <MapControls {...view} onCameraChange={onCameraChange} onLocate={onLocate} />
    </>
  );
}

interface PinSheetProps {
  /** A call that is not saved yet has no `id`. */
  call: PinSubject & PinFields & { id?: string; address: string };
  onConfirm: (coordinates: Coordinates) => void;
}

/** Lets the user choose a position by moving the map under a fixed pin. Without an exact pin, it opens at the address. */
export function PinSheet({ call, onConfirm }: PinSheetProps): ReactElement {
  const { t } = useTranslator();
  const { isLargeText } = useWidthClass();
  const closeSheet = useCloseSheet();
  const fallbackCamera = useFallbackCamera();
  const calls = useActiveCalls();
  const { position, refreshPosition } = useDevicePosition();
  const [failure, setFailure] = useState<LocationFailure>();
  const [movedCamera, setCamera] = useState<MapCamera>();
  const pin = getCallPin(call);
  const query = pin?.isApproximate === false ? "" : call.address;
  const { suggestions } = useAddressSuggestions(query);

  const neighbors = calls.filter(({ id }) => id !== call.id);
  const addressPin = findAddressCenter(query, suggestions, neighbors, position);
  const initialCenter = addressPin?.isApproximate === false ? addressPin : (pin ?? addressPin ?? position);
  const camera = movedCamera ?? (initialCenter ? { center: initialCenter, zoom: STREET_ZOOM } : fallbackCamera);
  const isPrecise = camera.zoom >= MIN_PIN_ZOOM;

  async function moveToUser(): Promise<Coordinates | undefined> {
    const result = await refreshPosition({ canPrompt: true });
    setFailure(result.ok ? undefined : result);
    if (!result.ok) return undefined;
    setCamera({ center: result.position, zoom: Math.max(camera.zoom, STREET_ZOOM) });
    return result.position;
  }

  function confirmPin(): void {
    closeSheet();
    onConfirm({ lat: camera.center.lat, lng: camera.center.lng });
  }

  return (
    <Sheet
      title={pin ? t("map.pin.move") : t("map.pin.set")}
      hasOwnList
      footer={
        <Button
          label={isPrecise ? t("map.pin.confirm") : t("map.pin.zoomHint")}
          isDisabled={!isPrecise}
          isFlexible
          onPress={confirmPin}
          testID="pin-confirm-button"
        />
      }
      testID="pin-sheet"
    >
      {call.name + call.address !== "" && (
        <View testID="pin-sheet-call">
          <AppText variant="rowTitle" numberOfLines={call.name ? 1 : 2}>
            {call.name || call.address}
          </AppText>
          {call.name !== "" && call.address !== "" && (
            <AppText color="textSecondary" numberOfLines={2}>
              {call.address}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.map}>
        <MapFrame
          renderContent={(size) => (
            <PinMap call={call} size={size} camera={camera} onCameraChange={setCamera} onLocate={moveToUser} />
          )}
        />
      </View>
      {failure && <LocationBanner failure={failure} onRetry={() => void moveToUser()} />}
      {!failure && !isLargeText && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t("map.pin.hint")}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", borderRadius: RADII.card },
  pin: { ...SELECTED_PIN_SIZE, position: "absolute", bottom: "50%", alignSelf: "center", pointerEvents: "none" },
  notice: { position: "absolute", top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
});
