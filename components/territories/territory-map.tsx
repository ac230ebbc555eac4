import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { MapCanvas } from "@/components/map/map-canvas";
import { MapAttribution } from "@/components/map/map-controls";
import { MapFrame } from "@/components/map/map-frame";
import { createPositionMarkers } from "@/components/map/map-markers";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { usePositionOnFocus } from "@/hooks/use-position-on-focus";
import type { TerritoryView } from "@/hooks/use-territory";
import { useTranslator } from "@/hooks/use-translator";
import type { MapCamera, MapMarker, Size } from "@/types/adapters/map";
import { createViewport, fitCamera } from "@/utils/map/map-camera";
import { hasPosition, selectVisiblePins } from "@/utils/territories/door-pins";
import { describeDoorStatus } from "@/utils/territories/territory-text";

import { BuildingPin, DoorPin } from "./door-pin";

const PIN_FRAME = { anchor: "center", size: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } } as const;

interface TerritoryMapProps {
  view: TerritoryView;
  currentDoorId: string | undefined;
  selectDoor: (doorId: string | undefined) => void;
}

function DoorMap({ view, currentDoorId, selectDoor, size }: TerritoryMapProps & { size: Size }): ReactElement | null {
  const translator = useTranslator();
  const navigation = useNavigation();
  const { position } = usePositionOnFocus();
  const viewport = createViewport(size);
  const doors = view.doors.filter(hasPosition);
  const buildings = view.streets.filter(({ kind }) => kind === "building").filter(hasPosition);
  const [camera, setCamera] = useState(() => fitCamera([...doors, ...buildings], viewport));
  if (!camera) return null;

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
        onCameraChange={(movedCamera: MapCamera) => setCamera(movedCamera)}
        onPress={() => selectDoor(undefined)}
      />
      <MapAttribution camera={camera} viewport={viewport} />
    </>
  );
}

/** The doors and buildings that have a position. */
export function TerritoryMap(props: TerritoryMapProps): ReactElement {
  const { t } = useTranslator();
  const { doors, streets } = props.view;
  if (doors.some(hasPosition) || streets.some((street) => street.kind === "building" && hasPosition(street))) {
    return <MapFrame renderContent={(size) => <DoorMap {...props} size={size} />} />;
  }
  return (
    <ScreenScrollView>
      <EmptyState illustration="map" message={t("territories.map.empty")} testID="territory-map-empty" />
    </ScreenScrollView>
  );
}
