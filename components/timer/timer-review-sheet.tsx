import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DurationField } from "@/components/ui/duration-field";
import { Column } from "@/components/ui/layout";
import { SectionHeader } from "@/components/ui/section-header";
import { Sheet } from "@/components/ui/sheet";
import { useConfirm } from "@/components/ui/use-confirm";
import { useSheetDiscardPrompt } from "@/components/ui/use-discard-prompt";
import { useCloseSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_MINUTES_PER_DAY } from "@/schemas/limits";
import { stopTimerWithParts, type TimerReview } from "@/services/timer";
import { formatDuration } from "@/utils/common/duration";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import { createDurationSchema, toDurationText } from "@/utils/day-editor/day-form";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import { sumTimerParts, type TimerPart } from "@/utils/timer/timer-split";
import { describeTimerPartDate, describeTimerParts } from "@/utils/timer/timer-text";

import { TimerPartList } from "./timer-part-list";

/** Offers to keep, correct or discard a run. Dismissing it leaves the timer running. */
export function TimerReviewSheet({ parts, isClockSetBack }: TimerReview): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();
  const [isCorrecting, setIsCorrecting] = useState(isClockSetBack);
  const [canKeep] = useState(() =>
    parts.every(
      ({ date, minutes }) =>
        getDayFigures(context.recordStore.getState(), date).minutes + minutes <= MAX_MINUTES_PER_DAY,
    ),
  );
  const duration = formatDuration(sumTimerParts(parts));
  // A whole day between the first and the last date was not field time, so a correction leaves it out.
  const correctableParts = parts.filter((_part, index) => index === 0 || index === parts.length - 1);
  const isKeepRecommended = canKeep && parts.length === 1;

  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(
      z.object({ parts: z.array(z.object({ date: z.string(), minutes: createDurationSchema(t) })) }),
    ),
    defaultValues: { parts: correctableParts.map(({ date, minutes }) => ({ date, minutes: toDurationText(minutes) })) },
  });
  const dismissSheet = useSheetDiscardPrompt(formState.isDirty);

  async function storeParts(reviewedParts: readonly TimerPart[]): Promise<void> {
    const result = await stopTimerWithParts(context, reviewedParts);
    if (result.ok) {
      closeSheet();
      showSnackbar({ message: describeTimerParts(translator, reviewedParts), undo: result.undo });
    } else if (result.reason === "dayLimit") {
      const partIndex = correctableParts.findIndex((part) => part.date === result.date);
      setError(`parts.${partIndex}.minutes`, { message: describeDayLimit(translator, result) });
    }
  }

  async function discardRun(): Promise<void> {
    const isConfirmed = await confirm({
      title: isClockSetBack ? t("timer.review.discardUnknownTitle") : t("timer.review.discardTitle", { duration }),
      message: t("timer.review.discardMessage"),
      confirmLabel: t("common.discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await storeParts([]);
  }

  function describeWarning(): string {
    if (isClockSetBack) return t("timer.review.clockSetBack");
    if (isCorrecting && correctableParts.length < parts.length) return t("timer.review.wholeDaysOmitted");
    return canKeep ? t("timer.review.longRun") : t("timer.review.dayLimit");
  }

  const submitForm = handleSubmit((values) => storeParts(values.parts));

  return (
    <Sheet
      title={isClockSetBack ? t("timer.review.unknownTitle") : t("timer.review.title", { duration })}
      onDismiss={dismissSheet}
      testID="timer-review"
      footer={
        <>
          <Button
            label={t("common.discard.confirm")}
            variant="destructiveTonal"
            isFlexible
            onPress={discardRun}
            testID="timer-discard"
          />
          {isCorrecting ? (
            <Button label={t("common.save")} isFlexible onPress={submitForm} testID="timer-save" />
          ) : (
            <Button
              label={t("timer.review.correct")}
              variant={isKeepRecommended ? "tonal" : "filled"}
              isFlexible
              onPress={() => setIsCorrecting(true)}
              testID="timer-correct"
            />
          )}
          {!isCorrecting && canKeep && (
            <Button
              label={t("timer.review.keep", { duration })}
              variant={isKeepRecommended ? "filled" : "tonal"}
              isFlexible
              onPress={() => storeParts(parts)}
              testID="timer-keep"
            />
          )}
        </>
      }
    >
      <Banner tone="warning" icon="timer-alert-outline" message={describeWarning()} />
      {isCorrecting ? (
        correctableParts.map((part, index) => (
          <Controller
            key={part.date}
            control={control}
            name={`parts.${index}.minutes`}
            render={({ field, fieldState }) => (
              <Column>
                <SectionHeader
                  title={describeTimerPartDate(translator, part)}
                  action={{
                    label: t("common.clear"),
                    onPress: () => field.onChange(toDurationText(0)),
                    testID: `timer-${part.date}-clear`,
                  }}
                  isInsideCard
                />
                <DurationField
                  ref={field.ref}
                  label={describeTimerPartDate(translator, part)}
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
        <TimerPartList parts={parts} />
      )}
    </Sheet>
  );
}
