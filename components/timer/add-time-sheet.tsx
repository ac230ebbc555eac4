import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { TimePresets } from "@/components/calendar/time-presets";
import { Button } from "@/components/ui/button";
import { UnitInput } from "@/components/ui/duration-field";
import { FieldError } from "@/components/ui/field-error";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { useCloseSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_TIMER_ADD_MINUTES } from "@/schemas/limits";
import { addTimerMinutes } from "@/services/timer";
import { formatDuration } from "@/utils/common/duration";
import { createIntegerFieldSchema } from "@/utils/common/form-fields";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import { describeTimerParts } from "@/utils/timer/timer-text";

const PRESET_MINUTES = [5, 10, 15, 30, 60];

export function AddTimeSheet(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const isTimerRunning = useRecords((records) => records.timer.running);

  const rangeMessage = t("timer.addRange", { max: MAX_TIMER_ADD_MINUTES });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({ minutes: createIntegerFieldSchema(t, { min: 1, max: MAX_TIMER_ADD_MINUTES, rangeMessage }) }),
    ),
    defaultValues: { minutes: "" },
  });

  async function addMinutes(minutes: number): Promise<void> {
    const result = await addTimerMinutes(context, minutes);
    if (result.ok) {
      closeSheet();
      const message = isTimerRunning
        ? t("timer.addedToTimer", { duration: formatDuration(minutes) })
        : describeTimerParts(translator, [{ date: today, minutes }]);
      showSnackbar({ message, undo: result.undo });
    } else if (result.reason === "dayLimit") {
      setError("minutes", { message: describeDayLimit(translator, result) });
    }
  }
  const submitForm = handleSubmit(({ minutes }) => addMinutes(minutes));

  return (
    <Sheet
      title={t("timer.addTitle")}
      subtitle={isTimerRunning ? t("timer.addToTimer") : t("timer.addToToday")}
      footer={<Button label={t("common.add")} isFlexible onPress={submitForm} testID="add-minutes-submit" />}
    >
      <Controller
        control={control}
        name="minutes"
        render={({ field, fieldState }) => (
          <Column gap="xs">
            <UnitInput
              ref={field.ref}
              label={t("timer.minutesLabel")}
              unit={t("figures.unit.minutes")}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
              hasError={fieldState.invalid}
              testID="add-minutes-input"
            />
            <FieldError message={fieldState.error?.message} />
          </Column>
        )}
      />
      <TimePresets presetMinutes={PRESET_MINUTES} onAdd={addMinutes} testID="timer-preset" />
    </Sheet>
  );
}
