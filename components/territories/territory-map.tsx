import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LocationBanner } from "@/components/calls/location-banner";
import { MapCanvas } from "@/components/map/map-canvas";
import { MapControls } from "@/components/map/map-controls";
import { MapFrame } from "@/components/map/map-frame";
import { createPositionMarkers } from "@/components/map/map-markers";
import { StreetsNotice } from "@/components/map-regions/streets-notice";
import { useStreetOffer } from "@/components/map-regions/use-street-offer";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useFallbackCamera } from "@/hooks/use-map-library";
import { useDevicePosition } from "@/hooks/use-position";
import { usePositionOnFocus } from "@/hooks/use-position-on-focus";
import type { TerritoryView } from "@/hooks/use-territory";
import { useTranslator } from "@/hooks/use-translator";
import type { LocationFailure } from "@/services/location";
import type { MapMarker, Size } from "@/types/adapters/map";
import { isPinned } from "@/utils/common/distance";
import { createViewport, fitCamera, STREET_ZOOM } from "@/utils/map/map-camera";
import { selectVisiblePins } from "@/utils/territories/door-pins";
import { describeDoorStatus } from "@/utils/territories/territory-text";

import { BuildingPin, DoorPin } from "./door-pin";

/** At `STREET_ZOOM`, one pin covers five terraced houses. */
const DOOR_ZOOM = STREET_ZOOM + 1;
const PIN_FRAME = { anchor: "center", size: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } } as const;

interface TerritoryMapProps {
  view: TerritoryView;
  currentDoorId: string | undefined;
  selectDoor: (doorId: string | undefined) => void;
}

function DoorMap({ view, currentDoorId, selectDoor, size }: TerritoryMapProps & { size: Size }): ReactElement {
  const translator = useTranslator();
  const navigation = useNavigation();
  const { position } = usePositionOnFocus();
  const { refreshPosition } = useDevicePosition();
  const fallbackCamera = useFallbackCamera();
  const viewport = createViewport(size);
  const doors = view.doors.filter(isPinned);
  const buildings = view.streets.filter(({ kind }) => kind === "building").filter(isPinned);
  const [camera, setCamera] = useState(fitCamera([...doors, ...buildings], viewport, DOOR_ZOOM) ?? fallbackCamera);
  const [locationFailure, setLocationFailure] = useState<LocationFailure>();
  const offer = useStreetOffer({ view: { camera, viewport } });

  async function moveToUser(): Promise<void> {
    const result = await refreshPosition({ canPrompt: true });
    setLocationFailure(result.ok ? undefined : result);
    if (result.ok) setCamera({ center: result.position, zoom: Math.max(camera.zoom, STREET_ZOOM) });
  }

  const doorMarkers = selectVisiblePins(doors, currentDoorId, camera, size).map((door): MapMarker => ({
    ...PIN_FRAME,
    key: [door.id, door.label, door.status, door.id === currentDoorId].join("/"),
    coordinates: door,
    element: <DoorPin label={door.label} status={door.status} isCurrent={door.id === currentDoorId} />,
    label: `${door.label}, ${describeDoorStatus(translator, door)}`,
    onPress: () => selectDoor(door.id),
    testID: "door-pin",
  }));
  const buildingMarkers = buildings.map((building): MapMarker => ({
    ...PIN_FRAME,
    key: building.id,
    coordinates: building,
    element: <BuildingPin />,
    label: building.name,
    onPress: () => navigation.navigate("Street", { territoryId: building.territoryId, streetId: building.id }),
    testID: "building-pin",
  }));

  return (
    <>
      <MapCanvas
        viewport={viewport}
        camera={camera}
        markers={[...createPositionMarkers(translator, position), ...doorMarkers, ...buildingMarkers]}
        onCameraChange={setCamera}
        onPress={() => selectDoor(undefined)}
      />
      <View style={styles.notices}>
        <StreetsNotice offer={offer} />
        {locationFailure && <LocationBanner failure={locationFailure} onRetry={() => void moveToUser()} />}
      </View>
      <MapControls camera={camera} viewport={viewport} onCameraChange={setCamera} onLocate={moveToUser} />
    </>
  );
}

/** The doors and buildings that have a position. */
export function TerritoryMap(props: TerritoryMapProps): ReactElement {
  const { t } = useTranslator();
  const { doors, streets } = props.view;
  if (doors.some(isPinned) || streets.some((street) => street.kind === "building" && isPinned(street))) {
    return <MapFrame renderContent={(size) => <DoorMap {...props} size={size} />} />;
  }
  return (
    <ScreenScrollView>
      <EmptyState illustration="map" message={t("territories.map.empty")} testID="territory-map-empty" />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { position: "absolute", gap: SPACING.sm, top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
});
