import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LocationBanner } from "@/components/calls/location-banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { RADII, SPACING } from "@/constants/theme";
import { useMapLibraryState } from "@/hooks/use-map-library";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useDevicePosition } from "@/hooks/use-position";
import { useTranslator } from "@/hooks/use-translator";
import type { Coordinates } from "@/schemas/call";
import type { LocationFailure } from "@/services/location";
import type { MapCamera, Size } from "@/types/adapters/map";
import { getCallCoordinates } from "@/utils/common/distance";
import { createViewport, STREET_ZOOM } from "@/utils/map/map-camera";
import { getFallbackCamera } from "@/utils/map-regions/map-regions";

import { CoverageNotice } from "./coverage-notice";
import { MapCanvas } from "./map-canvas";
import { MapControls } from "./map-controls";
import { MapFrame } from "./map-frame";
import { createPositionMarkers } from "./map-markers";
import { CallPin, SELECTED_PIN_SIZE, type PinSubject } from "./map-pins";
import { useIsMapDrawn } from "./use-is-map-drawn";

/** Below this zoom, the pin's tip covers a whole street. */
const MIN_PIN_ZOOM = 12;

interface PinSheetProps {
  call: PinSubject & Partial<Coordinates> & { id?: string; address: string };
  onConfirm: (coordinates: Coordinates) => void;
}

/** Lets the user choose a position by moving the map under a fixed pin. */
export function PinSheet({ call, onConfirm }: PinSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const closeSheet = useCloseSheet();
  const isMapDrawn = useIsMapDrawn();
  const regions = useMapLibraryState("regions");
  const { position, refreshPosition } = useDevicePosition();
  const [failure, setFailure] = useState<LocationFailure>();
  const [movedCamera, setCamera] = useState<MapCamera>();

  const storedCoordinates = getCallCoordinates(call);
  const initialCenter = storedCoordinates ?? position;
  const camera =
    movedCamera ?? (initialCenter ? { center: initialCenter, zoom: STREET_ZOOM } : getFallbackCamera(regions));
  const isPrecise = camera.zoom >= MIN_PIN_ZOOM;

  async function moveToUser(): Promise<void> {
    const result = await refreshPosition({ canPrompt: true });
    setFailure(result.ok ? undefined : result);
    if (result.ok) setCamera({ center: result.position, zoom: Math.max(camera.zoom, STREET_ZOOM) });
  }

  function confirmPin(): void {
    closeSheet();
    onConfirm({ lat: camera.center.lat, lng: camera.center.lng });
  }

  function renderMap(size: Size): ReactElement {
    const view = { camera, viewport: createViewport(size) };
    return (
      <>
        <MapCanvas
          {...view}
          markers={createPositionMarkers(translator, position)}
          onCameraChange={setCamera}
          onPress={(center) => setCamera({ ...camera, center })}
        />
        {isMapDrawn && (
          <View aria-hidden style={styles.pin}>
            <CallPin call={call} isSelected />
          </View>
        )}
        <View style={styles.notice}>
          <CoverageNotice {...view} />
        </View>
        <MapControls {...view} onCameraChange={setCamera} onLocate={moveToUser} />
      </>
    );
  }

  return (
    <Sheet
      title={storedCoordinates ? t("map.pin.move") : t("map.pin.set")}
      subtitle={t("map.pin.hint")}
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
      <View style={styles.map}>
        <MapFrame renderContent={renderMap} />
      </View>
      {failure && <LocationBanner failure={failure} onRetry={() => void moveToUser()} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", borderRadius: RADII.card },
  pin: { ...SELECTED_PIN_SIZE, position: "absolute", bottom: "50%", alignSelf: "center", pointerEvents: "none" },
  notice: { position: "absolute", top: SPACING.sm, left: 0, right: 0 },
});
