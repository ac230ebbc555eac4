import type { ReactElement } from "react";

import { CallMapView } from "@/components/map/call-map-view";
import { MapFrame } from "@/components/map/map-frame";
import { Screen } from "@/components/ui/screen";
import { useActiveCalls } from "@/hooks/use-calls";
import { useValueWhileFocused } from "@/hooks/use-value-while-focused";
import type { TabScreenProps } from "@/types/navigation";

export function MapScreen({ route }: TabScreenProps<"Map">): ReactElement {
  // A hidden tab stays mounted, and must not sort and cluster the calls again after each edit.
  const calls = useValueWhileFocused(useActiveCalls());
  return (
    <Screen isFullBleed testID="map-screen">
      <MapFrame renderContent={(size) => <CallMapView calls={calls} size={size} routeParams={route.params} />} />
    </Screen>
  );
}
