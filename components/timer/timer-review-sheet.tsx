import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { DurationField } from "@/components/ui/duration-field";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { FieldLabel } from "@/components/ui/text-field";
import { useConfirm } from "@/components/ui/use-confirm";
import { useSheetDiscardPrompt } from "@/components/ui/use-discard-prompt";
import { useCloseSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_MINUTES_PER_DAY } from "@/schemas/limits";
import { stopTimerWithParts } from "@/services/timer";
import { getDayFigures } from "@/utils/day-entries";
import { createDurationSchema, toDurationText } from "@/utils/day-form";
import { describeDayLimit } from "@/utils/day-text";
import { formatDuration } from "@/utils/duration";
import { capitalizeFirstLetter } from "@/utils/formatter";
import { sumTimerParts, type TimerPart } from "@/utils/timer-split";
import { describeTimerParts } from "@/utils/timer-text";

/** Offers to keep, correct or discard a long run. Dismissing it leaves the timer running. */
export function TimerReviewSheet({ parts }: { parts: readonly TimerPart[] }): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [canKeep] = useState(() =>
    parts.every(
      ({ date, minutes }) =>
        getDayFigures(context.recordStore.getState(), date).minutes + minutes <= MAX_MINUTES_PER_DAY,
    ),
  );
  const duration = formatDuration(sumTimerParts(parts));
  const formatPartDate = ({ date }: TimerPart): string => capitalizeFirstLetter(formatDate(date, "weekdayDate"));

  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(
      z.object({ parts: z.array(z.object({ date: z.string(), minutes: createDurationSchema(t) })) }),
    ),
    defaultValues: { parts: parts.map(({ date, minutes }) => ({ date, minutes: toDurationText(minutes) })) },
  });
  const dismissSheet = useSheetDiscardPrompt(formState.isDirty);

  async function storeParts(reviewedParts: readonly TimerPart[]): Promise<void> {
    const result = await stopTimerWithParts(context, reviewedParts);
    if (result.ok) {
      closeSheet();
      showSnackbar({ message: describeTimerParts(translator, reviewedParts) });
    } else if (result.reason === "dayLimit") {
      const partIndex = parts.findIndex((part) => part.date === result.date);
      setError(`parts.${partIndex}.minutes`, { message: describeDayLimit(translator, result) });
    }
  }

  async function discardRun(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("timer.review.discardTitle", { duration }),
      message: t("timer.review.discardMessage"),
      confirmLabel: t("common.discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await storeParts([]);
  }

  const submitForm = (): void => void handleSubmit((values) => storeParts(values.parts))();

  return (
    <Sheet
      title={t("timer.review.title", { duration })}
      onDismiss={dismissSheet}
      testID="timer-review"
      footer={
        <>
          <Button
            label={t("common.discard.confirm")}
            variant="destructiveTonal"
            isFlexible
            onPress={() => void discardRun()}
            testID="timer-discard"
          />
          {!isCorrecting && (
            <Button
              label={t("timer.review.correct")}
              variant={canKeep ? "tonal" : "filled"}
              isFlexible
              onPress={() => setIsCorrecting(true)}
              testID="timer-correct"
            />
          )}
          {(isCorrecting || canKeep) && (
            <Button
              label={isCorrecting ? t("common.save") : t("timer.review.keep", { duration })}
              isFlexible
              onPress={submitForm}
              testID="timer-keep"
            />
          )}
        </>
      }
    >
      <Banner
        tone="warning"
        icon="timer-alert-outline"
        message={canKeep ? t("timer.review.longRun") : t("timer.review.dayLimit")}
      />
      {isCorrecting ? (
        parts.map((part, index) => (
          <Controller
            key={part.date}
            control={control}
            name={`parts.${index}.minutes`}
            render={({ field, fieldState }) => (
              <Column gap="xs">
                <FieldLabel label={formatPartDate(part)} />
                <DurationField
                  ref={field.ref}
                  label={formatPartDate(part)}
                  value={field.value}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                  testIDPrefix={`timer-${part.date}-`}
                />
              </Column>
            )}
          />
        ))
      ) : (
        <RuledList>
          {parts.map((part) => (
            <ListRow key={part.date} title={formatPartDate(part)} value={formatDuration(part.minutes)} />
          ))}
        </RuledList>
      )}
    </Sheet>
  );
}
