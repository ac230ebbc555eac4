import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { DateRow } from "@/components/ui/date-time-fields";
import { FieldError } from "@/components/ui/field-error";
import { Sheet } from "@/components/ui/sheet";
import { useSheetDiscardPrompt } from "@/components/ui/use-discard-prompt";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Slot } from "@/schemas/appointment";
import type { PlannedVisit } from "@/utils/appointments/agenda";
import { getMoveRange } from "@/utils/appointments/schedule-changes";
import { getCallTitle } from "@/utils/calls/call-text";

import { OptionalTimeRow } from "./optional-time-row";
import { useScheduleActions } from "./use-schedule-actions";

/** Moves or skips one planned visit. The rest of its series stays. */
export function OccurrenceSheet({ call, occurrence }: PlannedVisit): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const closeSheet = useCloseSheet();
  const actions = useScheduleActions(call.id);
  const [slot, setSlot] = useState<Slot>({ date: occurrence.date, time: occurrence.time });
  const isMoved = slot.date !== occurrence.date || slot.time !== occurrence.time;
  const dismissSheet = useSheetDiscardPrompt(isMoved);
  const isRepeating = call.appointment?.intervalWeeks !== undefined;
  const range = getMoveRange(call, occurrence, today);
  const isInRange = slot.date >= range.minimumDate && slot.date <= (range.maximumDate ?? slot.date);

  async function closeAfter(change: Promise<boolean>): Promise<void> {
    if (await change) closeSheet();
  }

  return (
    <Sheet
      title={getCallTitle(translator, call)}
      subtitle={t(isRepeating ? "agenda.changeRepeatHint" : "agenda.changeHint")}
      onDismiss={dismissSheet}
      testID="occurrence-sheet"
      footer={
        <>
          <Button
            label={t("agenda.skip")}
            variant="tonal"
            isFlexible
            onPress={() => closeAfter(actions.skip(occurrence))}
            testID="occurrence-skip"
          />
          <Button
            label={t("agenda.move")}
            isFlexible
            isDisabled={!isMoved || !isInRange}
            onPress={() => closeAfter(actions.move(occurrence, slot))}
            testID="occurrence-move"
          />
        </>
      }
    >
      <RuledList>
        <DateRow
          {...range}
          label={t("common.date")}
          date={slot.date}
          onChange={(date) => setSlot({ ...slot, date })}
          testID="occurrence-date"
        />
        <OptionalTimeRow slot={slot} onChange={(time) => setSlot({ ...slot, time })} />
      </RuledList>
      <FieldError message={isMoved && !isInRange ? t("agenda.moveOutOfRange") : undefined} />
    </Sheet>
  );
}
