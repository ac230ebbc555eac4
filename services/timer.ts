import { MS_PER_MINUTE } from "@/constants/time";
import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { Records } from "@/schemas/records";
import { STOPPED_TIMER, type TimerState } from "@/schemas/timer-state";
import type { Failure, Success, Undo, WriteFailure } from "@/types/result";
import { toLocalDate } from "@/utils/common/local-date";
import { applyDayDeltas, type DayLimitFailure } from "@/utils/day-editor/day-entries";
import { splitTimerByDate, sumTimerParts, type TimerPart } from "@/utils/timer/timer-split";

import { adjustDays } from "./days";
import type { ServiceContext } from "./service-context";

/** A longer run was probably left on by mistake, so the user reviews it before it is stored. */
const MAX_UNREVIEWED_MINUTES = 8 * MINUTES_PER_HOUR;

const NOT_RUNNING: Failure<"notRunning"> = { ok: false, reason: "notRunning" };

type StopResult =
  | Success<{ records: Records; parts: TimerPart[] }>
  | Failure<"needsReview", { parts: TimerPart[] }>
  | typeof NOT_RUNNING;

/** Starts the timer. A timer that is already running keeps its start time. */
export function startTimer({ adapters, recordStore }: ServiceContext): Promise<Success | WriteFailure> {
  const timer: TimerState = { running: true, startedAt: adapters.clock.getNow().toISOString(), accumulatedMs: 0 };
  return recordStore.commitChange((records) => ({
    ok: true,
    records: records.timer.running ? records : { ...records, timer },
  }));
}

/** Adds `minutes` to the running timer, or to today when the timer is stopped. Only the latter has `undo`. */
export async function addTimerMinutes(
  context: ServiceContext,
  minutes: number,
): Promise<Success<{ undo?: Undo }> | DayLimitFailure | WriteFailure> {
  const result = await context.recordStore.commitChange((records) => {
    if (!records.timer.running) return NOT_RUNNING;
    const accumulatedMs = records.timer.accumulatedMs + minutes * MS_PER_MINUTE;
    return { ok: true, records: { ...records, timer: { ...records.timer, accumulatedMs } } };
  });
  if (result.ok) return { ok: true };
  if (result.reason === "writeFailed") return result;
  return adjustDays(context, [{ date: toLocalDate(context.adapters.clock.getNow()), delta: { minutes } }]);
}

function applyTimerParts(records: Records, parts: readonly TimerPart[], now: Date): ReturnType<typeof applyDayDeltas> {
  const deltas = parts.map(({ date, minutes }) => ({ date, delta: { minutes } }));
  return applyDayDeltas({ ...records, timer: STOPPED_TIMER }, deltas, now);
}

/**
 * Adds the timer's time to the dates that it spans and resets it, in one commit. When the run is over 8 hours or
 * a day would pass 24 hours, it returns `needsReview` and keeps running until `stopTimerWithParts` is called.
 */
export function stopTimer({ adapters, recordStore }: ServiceContext): Promise<StopResult | WriteFailure> {
  const now = adapters.clock.getNow();
  return recordStore.commitChange((records): StopResult => {
    if (!records.timer.running) return NOT_RUNNING;
    const parts = splitTimerByDate(records.timer, now);
    if (sumTimerParts(parts) > MAX_UNREVIEWED_MINUTES) return { ok: false, reason: "needsReview", parts };
    const result = applyTimerParts(records, parts, now);
    return result.ok ? { ok: true, records: result.records, parts } : { ok: false, reason: "needsReview", parts };
  });
}

/** Stores the reviewed `parts` and resets the timer, in one commit. Empty `parts` discard the run. */
export function stopTimerWithParts(
  { adapters, recordStore }: ServiceContext,
  parts: readonly TimerPart[],
): Promise<Success | typeof NOT_RUNNING | DayLimitFailure | WriteFailure> {
  return recordStore.commitChange((records) =>
    records.timer.running ? applyTimerParts(records, parts, adapters.clock.getNow()) : NOT_RUNNING,
  );
}
