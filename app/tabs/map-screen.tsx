import type { ReactElement } from "react";

import { CallMapView } from "@/components/map/call-map-view";
import { MapFrame } from "@/components/map/map-frame";
import { Screen } from "@/components/ui/screen";
import type { TabScreenProps } from "@/types/navigation";

export function MapScreen({ route }: TabScreenProps<"Map">): ReactElement {
  return (
    <Screen isFullBleed testID="map-screen">
      <MapFrame renderContent={(size) => <CallMapView size={size} routeParams={route.params} />} />
    </Screen>
  );
}
