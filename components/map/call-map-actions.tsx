import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ActionTile } from "@/components/ui/action-tile";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { isPinned } from "@/utils/common/distance";
import { isNavigable } from "@/utils/route/route-plan";

import { useStoredPinEditor } from "./use-stored-pin-editor";

/** The map actions of a call's page: Locate on map, or Set pin while it has none, and Route. */
export function CallMapActions({ call }: { call: Call }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const editPin = useStoredPinEditor();
  const callId = call.id;

  return (
    <>
      {isPinned(call) ? (
        <ActionTile
          label={t("map.locateOnMap")}
          icon="map-marker-outline"
          onPress={() => navigation.navigate("Tabs", { screen: "Map", params: { callId } }, { pop: true })}
          testID="locate-on-map-button"
        />
      ) : (
        <ActionTile
          label={t("map.pin.setOnMap")}
          icon="map-marker-plus-outline"
          onPress={() => editPin(call)}
          testID="call-set-pin-button"
        />
      )}
      {isNavigable(call) && (
        <ActionTile
          label={t("route.title")}
          icon="directions"
          onPress={() => navigation.navigate("Route", { callId })}
          testID="call-route-button"
        />
      )}
    </>
  );
}
