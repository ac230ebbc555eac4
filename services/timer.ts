import { MS_PER_MINUTE } from "@/constants/time";
import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { Records } from "@/schemas/records";
import { STOPPED_TIMER, type RunningTimer, type TimerState } from "@/schemas/timer-state";
import type { Failure, Success, Undo, WriteFailure } from "@/types/result";
import { toLocalDate } from "@/utils/common/local-date";
import { applyDayDeltas, type DatedDelta, type DayLimitFailure } from "@/utils/day-editor/day-entries";
import { splitTimerByDate, sumTimerParts, type TimerPart } from "@/utils/timer/timer-split";

import { adjustDays } from "./days";
import type { ServiceContext } from "./service-context";

/** A longer run was probably left on by mistake, so the user reviews it before it is stored. */
const MAX_UNREVIEWED_MINUTES = 8 * MINUTES_PER_HOUR;

const NOT_RUNNING: Failure<"notRunning"> = { ok: false, reason: "notRunning" };

export interface TimerReview {
  parts: readonly TimerPart[];
  /** True when the clock is before the start. The length of the run is then unknown, and `parts` hold only added time. */
  isClockSetBack: boolean;
}

type ReviewRequest = Failure<"needsReview", TimerReview>;

interface StoppedRun {
  timer: RunningTimer;
  parts: readonly TimerPart[];
  inverseDeltas: DatedDelta[];
}

/** Starts the timer. A timer that is already running keeps its start time. */
export function startTimer({ adapters, recordStore }: ServiceContext): Promise<Success | WriteFailure> {
  const timer: TimerState = { running: true, startedAt: adapters.clock.getNow().toISOString(), accumulatedMs: 0 };
  return recordStore.commitChange((records) => ({
    ok: true,
    records: records.timer.running ? records : { ...records, timer },
  }));
}

/** Adds signed `minutes` to the running timer. */
function adjustRunningTimer(records: Records, minutes: number): Success<{ records: Records }> | typeof NOT_RUNNING {
  if (!records.timer.running) return NOT_RUNNING;
  const accumulatedMs = Math.max(0, records.timer.accumulatedMs + minutes * MS_PER_MINUTE);
  return { ok: true, records: { ...records, timer: { ...records.timer, accumulatedMs } } };
}

/** Adds `minutes` to the running timer, or to today when the timer is stopped. */
export async function addTimerMinutes(
  context: ServiceContext,
  minutes: number,
): Promise<Success<{ undo: Undo }> | DayLimitFailure | WriteFailure> {
  const { adapters, recordStore } = context;
  const result = await recordStore.commitChange((records) => adjustRunningTimer(records, minutes));
  if (result.ok) {
    return { ok: true, undo: () => recordStore.commitChange((records) => adjustRunningTimer(records, -minutes)) };
  }
  if (result.reason === "writeFailed") return result;
  return adjustDays(context, [{ date: toLocalDate(adapters.clock.getNow()), delta: { minutes } }]);
}

function applyTimerParts(
  records: Records,
  timer: RunningTimer,
  parts: readonly TimerPart[],
  now: Date,
): Success<StoppedRun & { records: Records }> | DayLimitFailure {
  const deltas = parts.map(({ date, minutes }) => ({ date, delta: { minutes } }));
  const result = applyDayDeltas({ ...records, timer: STOPPED_TIMER }, deltas, now);
  return result.ok ? { ...result, timer, parts } : result;
}

/** Takes the time of `run` back from its days and resumes it. A run that has started since receives that time instead. */
function createStopUndo({ adapters, recordStore }: ServiceContext, run: StoppedRun): Undo {
  return () =>
    recordStore.commitChange((records) => {
      const adjusted = adjustRunningTimer(records, sumTimerParts(run.parts));
      const resumedRecords = adjusted.ok ? adjusted.records : { ...records, timer: run.timer };
      return applyDayDeltas(resumedRecords, run.inverseDeltas, adapters.clock.getNow());
    });
}

function stopUnreviewedRun(
  records: Records,
  now: Date,
): Success<StoppedRun & { records: Records }> | ReviewRequest | typeof NOT_RUNNING {
  const { timer } = records;
  if (!timer.running) return NOT_RUNNING;
  const parts = splitTimerByDate(timer, now);
  if (now.getTime() < Date.parse(timer.startedAt)) {
    const addedTime = { date: toLocalDate(now), minutes: sumTimerParts(parts) };
    return { ok: false, reason: "needsReview", parts: [addedTime], isClockSetBack: true };
  }
  const result = applyTimerParts(records, timer, parts, now);
  if (result.ok && sumTimerParts(parts) <= MAX_UNREVIEWED_MINUTES) return result;
  return { ok: false, reason: "needsReview", parts, isClockSetBack: false };
}

/**
 * Adds the timer's time to the dates that it spans and resets it, in one commit. When the run is over 8 hours, a day
 * would pass 24 hours or the clock is before the start, it returns `needsReview` and keeps running until
 * `stopTimerWithParts` is called.
 */
export async function stopTimer(
  context: ServiceContext,
): Promise<Success<{ parts: readonly TimerPart[]; undo: Undo }> | ReviewRequest | typeof NOT_RUNNING | WriteFailure> {
  const now = context.adapters.clock.getNow();
  const result = await context.recordStore.commitChange((records) => stopUnreviewedRun(records, now));
  return result.ok ? { ok: true, parts: result.parts, undo: createStopUndo(context, result) } : result;
}

/** Stores the reviewed `parts` and resets the timer, in one commit. Empty `parts` discard the run. */
export async function stopTimerWithParts(
  context: ServiceContext,
  parts: readonly TimerPart[],
): Promise<Success<{ undo: Undo }> | typeof NOT_RUNNING | DayLimitFailure | WriteFailure> {
  const now = context.adapters.clock.getNow();
  const result = await context.recordStore.commitChange((records) =>
    records.timer.running ? applyTimerParts(records, records.timer, parts, now) : NOT_RUNNING,
  );
  return result.ok ? { ok: true, undo: createStopUndo(context, result) } : result;
}
