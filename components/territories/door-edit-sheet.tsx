import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { AppText } from "@/components/ui/app-text";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_DOOR_LABEL_LENGTH, MAX_DOOR_NOTE_LENGTH, type Door } from "@/schemas/territory";
import { updateDoor } from "@/services/territories";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { listGroup } from "@/utils/records/collections";
import { excludeExistingDoors } from "@/utils/territories/street-form";

import { useUndoSnackbar } from "./use-undo-snackbar";

export function DoorEditSheet({ title, door }: { title: string; door: Door }): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const showUndo = useUndoSnackbar();
  const doors = useRecords((records) => listGroup(records, "doors", door.territoryId));
  const otherDoors = doors.filter(({ id, streetId }) => streetId === door.streetId && id !== door.id);
  const schema = z.object({
    note: createTextFieldSchema(t, MAX_DOOR_NOTE_LENGTH),
    label: createTextFieldSchema(t, MAX_DOOR_LABEL_LENGTH)
      .min(1, t("territories.door.labelRequired"))
      .refine(
        (label) => excludeExistingDoors([{ label }], otherDoors).length > 0,
        t("territories.door.duplicateLabel"),
      ),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { note: door.note ?? "", label: door.label },
  });

  const saveDoor = handleSubmit(async ({ note, label }) => {
    const change = updateDoor(context, door, { note: note || undefined, label });
    if (await showUndo(change, t("territories.door.saved"))) closeSheet();
  });

  return (
    <FormSheet title={title} hasUnsavedChanges={formState.isDirty} onSave={saveDoor}>
      <FormTextField
        control={control}
        name="note"
        label={t("territories.door.note")}
        placeholder={t("territories.door.notePlaceholder")}
        counterLimit={MAX_DOOR_NOTE_LENGTH}
        autoFocus
        testID="door-note-input"
      />
      <AppText variant="secondary" color="textSecondary">
        {t("territories.door.noteHint")}
      </AppText>
      <FormTextField control={control} name="label" label={t("territories.door.label")} testID="door-label-input" />
    </FormSheet>
  );
}
