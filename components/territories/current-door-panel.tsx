import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { Street } from "@/schemas/territory";
import type { StatusedDoor } from "@/utils/territories/door-status";
import { describeDoorStatus, getDoorTitle } from "@/utils/territories/territory-text";

import { BottomPanel } from "./bottom-panel";
import { DoorSheet } from "./door-sheet";
import { useDoorActions } from "./use-door-actions";

interface CurrentDoorPanelProps {
  street: Street;
  door: StatusedDoor;
  selectDoor: (doorId: string | undefined) => void;
}

export function CurrentDoorPanel({ street, door, selectDoor }: CurrentDoorPanelProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { isNarrow, isLargeText } = useWidthClass();
  const actions = useDoorActions(street, door, selectDoor);
  const { status, callId, note } = door;

  function renderButtons(): ReactElement {
    if (status === "call" || status === "doNotCall") {
      return (
        <>
          <Button
            label={t("territories.door.next")}
            variant="tonal"
            isFlexible
            onPress={() => selectDoor(undefined)}
            testID="door-next-button"
          />
          {status === "call" && callId && (
            <Button
              label={t("territories.door.openCall")}
              isFlexible
              onPress={() => navigation.navigate("CallDetail", { callId })}
              testID="door-call-button"
            />
          )}
        </>
      );
    }
    return (
      <>
        <Button
          label={t("territories.door.notHome")}
          icon={isNarrow ? undefined : "door"}
          variant="tonal"
          isCompact
          isFlexible
          onPress={() => actions.recordOutcome("notAtHome")}
          testID="door-not-at-home-button"
        />
        <Button
          label={t("territories.status.spoke")}
          icon={isNarrow ? undefined : "check"}
          variant="tonal"
          isCompact
          isFlexible
          onPress={() => actions.recordOutcome("spoke")}
          testID="door-spoke-button"
        />
        <Button
          label={t("territories.door.interested")}
          isCompact
          isFlexible
          onPress={actions.openNewCall}
          testID="door-interested-button"
        />
      </>
    );
  }

  return (
    <BottomPanel testID="door-panel">
      <Row>
        <Column isFlexible accessible aria-live="polite">
          <AppText variant={isLargeText ? "rowTitle" : "subheading"} testID="current-door">
            {getDoorTitle(translator, street, door)}
          </AppText>
          <AppText variant="secondary" color={status === "doNotCall" ? "error" : "textSecondary"}>
            {[describeDoorStatus(translator, door), note].filter(Boolean).join(" · ")}
          </AppText>
        </Column>
        <IconButton
          label={t("territories.door.more")}
          icon="dots-horizontal"
          onPress={() => openSheet(<DoorSheet street={street} door={door} actions={actions} />)}
          testID="door-more-button"
        />
      </Row>
      <Row gap="sm" isWrapping>
        {renderButtons()}
      </Row>
    </BottomPanel>
  );
}
