import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { DateRow, TimeRow } from "@/components/ui/date-time-fields";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useSheetDiscardPrompt } from "@/components/ui/use-discard-prompt";
import { useAdapters } from "@/hooks/use-adapters";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import { calendarNoteSchema, type CalendarNote } from "@/schemas/calendar-note";
import { MAX_NOTE_LENGTH } from "@/schemas/limits";
import type { LocalDate, LocalTime } from "@/schemas/primitives";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { proposeNoteTime } from "@/utils/notes/note-time";

import { ReminderStatusBanner } from "./reminder-status-banner";
import { ReminderSwitch } from "./reminder-switch";

interface NoteSheetProps {
  date: LocalDate;
  /** Omitted for a new note. */
  note?: CalendarNote;
  saveLabel: string;
  /** The sheet stays open, with the user's input, when this gives false. */
  onSave: (note: CalendarNote) => boolean | Promise<boolean>;
  onDelete: (note: CalendarNote) => void;
}

export function NoteSheet({ date: initialDate, note, saveLabel, onSave, onDelete }: NoteSheetProps): ReactElement {
  const { t } = useTranslator();
  const { clock, generateId } = useAdapters();
  const closeSheet = useCloseSheet();

  const formSchema = calendarNoteSchema.pick({ date: true, remind: true }).extend({
    text: createTextFieldSchema(t, MAX_NOTE_LENGTH).min(1, t("notes.textRequired")),
    time: calendarNoteSchema.shape.time.unwrap().nullable(),
  });
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      text: note?.text ?? "",
      date: note?.date ?? initialDate,
      time: note?.time ?? null,
      remind: note?.remind ?? false,
    },
  });
  const [date, time, remind] = useWatch({ control, name: ["date", "time", "remind"] });
  const dismissSheet = useSheetDiscardPrompt(formState.isDirty);

  const setRemind = (isOn: boolean): void => setValue("remind", isOn, { shouldDirty: true });
  function setTime(nextTime: LocalTime | null): void {
    setValue("time", nextTime, { shouldDirty: true });
    if (nextTime === null) setRemind(false);
  }
  const addTime = (): void => setTime(proposeNoteTime(date, clock.getNow()));

  const submitForm = handleSubmit(async (values) => {
    if (await onSave({ id: generateId(), ...note, ...values, time: values.time ?? undefined })) closeSheet();
  });

  function handleDelete(deletedNote: CalendarNote): void {
    closeSheet();
    onDelete(deletedNote);
  }

  return (
    <Sheet
      title={note ? t("notes.editTitle") : t("notes.newTitle")}
      onDismiss={dismissSheet}
      footer={
        <>
          {note && (
            <Button
              label={t("common.delete")}
              variant="destructiveTonal"
              isFlexible
              onPress={() => handleDelete(note)}
              testID="note-delete"
            />
          )}
          <Button label={saveLabel} isFlexible onPress={submitForm} testID="note-save" />
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t("notes.textLabel")}
        placeholder={t("notes.placeholder")}
        counterLimit={MAX_NOTE_LENGTH}
        multiline
        autoFocus={!note}
        testID="note-text-input"
      />
      <RuledList>
        <DateRow
          label={t("common.date")}
          date={date}
          onChange={(nextDate) => setValue("date", nextDate, { shouldDirty: true })}
          testID="note-date"
        />
        {time === null ? (
          <ListRow
            icon="clock-outline"
            title={t("notes.addTime")}
            trailingIcon="plus"
            onPress={addTime}
            testID="note-add-time"
          />
        ) : (
          <TimeRow
            label={t("notes.time")}
            time={time}
            onChange={setTime}
            onClear={() => setTime(null)}
            testID="note-time"
          />
        )}
        <ReminderSwitch date={date} time={time} storedNote={note} isOn={remind} onChange={setRemind} />
      </RuledList>
      {remind && <ReminderStatusBanner />}
    </Sheet>
  );
}
