import type { ReactElement } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { RuledList } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { useCloseSheet, useOpenSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Attempt, Street } from "@/schemas/territory";
import { deleteDoor, updateDoor } from "@/services/territories";
import type { StatusedDoor } from "@/utils/territories/door-status";
import { describeAttemptTime, describeDoorStatus, getDoorTitle } from "@/utils/territories/territory-text";

import { DOOR_APPEARANCES } from "./door-appearance";
import { DoorEditSheet } from "./door-edit-sheet";
import type { DoorActions } from "./use-door-actions";
import { useUndoSnackbar } from "./use-undo-snackbar";

function AttemptHistory({ door }: { door: StatusedDoor }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const showUndo = useUndoSnackbar();

  async function removeAttempt(removed: Attempt): Promise<void> {
    const attempts = door.attempts.filter((attempt) => attempt !== removed);
    if (await showUndo(updateDoor(context, door, { attempts }), t("territories.door.attemptRemoved"))) closeSheet();
  }

  return (
    <Column>
      <SectionHeader title={t("territories.door.attempts")} isInsideCard />
      <RuledList>
        {door.attempts.map((attempt, index) => (
          <ListRow
            key={index}
            icon={DOOR_APPEARANCES[attempt.outcome].icon}
            iconColor="textSecondary"
            title={t(`territories.status.${attempt.outcome}`)}
            value={describeAttemptTime(translator, attempt)}
            testID="door-attempt"
          >
            <IconButton
              label={t("common.removeItem", { name: describeAttemptTime(translator, attempt) })}
              icon="close"
              color="textSecondary"
              onPress={() => removeAttempt(attempt)}
              testID="door-attempt-remove"
            />
          </ListRow>
        ))}
      </RuledList>
    </Column>
  );
}

/** A door's history and its less frequent actions. */
export function DoorSheet({
  street,
  door,
  actions,
}: {
  street: Street;
  door: StatusedDoor;
  actions: DoorActions;
}): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const showUndo = useUndoSnackbar();
  const title = getDoorTitle(translator, street, door);

  const callableActions: SheetAction[] = [
    {
      title: t("territories.status.tryLater"),
      icon: "clock-outline",
      onPress: () => actions.recordOutcome("tryLater"),
      testID: "door-try-later",
    },
    {
      title: t("territories.door.placement"),
      subtitle: t("territories.door.placementHint"),
      icon: "book-open-outline",
      onPress: actions.openPlacementPicker,
      testID: "door-placement",
    },
    {
      title: t("territories.status.doNotCall"),
      icon: "cancel",
      onPress: actions.recordDoNotCall,
      testID: "door-do-not-call",
    },
  ];
  const clearDoNotCall: SheetAction = {
    title: t("territories.door.clearDoNotCall"),
    icon: "restore",
    onPress: () =>
      showUndo(updateDoor(context, door, { doNotCallDate: undefined }), t("territories.door.doNotCallCleared")),
    testID: "door-clear-do-not-call",
  };

  return (
    <ActionSheet
      title={title}
      subtitle={door.attempts.length === 0 || door.doNotCallDate ? describeDoorStatus(translator, door) : undefined}
      actions={[
        ...(door.doNotCallDate ? [clearDoNotCall] : callableActions),
        {
          title: t("territories.door.edit"),
          subtitle: door.note,
          icon: "note-text-outline",
          onPress: () => openSheet(<DoorEditSheet title={title} door={door} />),
          testID: "door-edit",
        },
        {
          title: t("territories.door.delete"),
          icon: "trash-can-outline",
          isDestructive: true,
          onPress: () => showUndo(deleteDoor(context, door), t("territories.deleted", { name: title })),
          testID: "door-delete",
        },
      ]}
    >
      {door.attempts.length > 0 && <AttemptHistory door={door} />}
    </ActionSheet>
  );
}
