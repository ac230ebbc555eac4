import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ActionTile } from "@/components/ui/action-tile";
import { Button } from "@/components/ui/button";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { isPinned } from "@/utils/common/distance";
import { isNavigable } from "@/utils/route/route-plan";

import { useStoredPinEditor } from "./use-stored-pin-editor";

/** The link beside the address on a call's page: Locate on map, or Set pin while the call has none. */
export function CallMapLink({ call }: { call: Call }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const editPin = useStoredPinEditor();
  return isPinned(call) ? (
    <Button
      label={t("map.locateOnMap")}
      variant="text"
      onPress={() => navigation.navigate("Tabs", { screen: "Map", params: { callId: call.id } }, { pop: true })}
      testID="locate-on-map-button"
    />
  ) : (
    <Button label={t("map.pin.setOnMap")} variant="text" onPress={() => editPin(call)} testID="call-set-pin-button" />
  );
}

export function CallRouteTile({ call }: { call: Call }): ReactElement | null {
  const { t } = useTranslator();
  const navigation = useNavigation();
  if (!isNavigable(call)) return null;
  return (
    <ActionTile
      label={t("route.title")}
      icon="directions"
      onPress={() => navigation.navigate("Route", { callId: call.id })}
      testID="call-route-button"
    />
  );
}
