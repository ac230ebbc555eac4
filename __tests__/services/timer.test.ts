import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTestContext, getStoredFigures, restartContext, TODAY } from "@/__tests__/support/test-context";
import { addTimerMinutes, startTimer, stopTimer, stopTimerWithParts } from "@/services/timer";

async function runTimer(elapsedMinutes, options = {}) {
  const context = await createTestContext(options);
  await startTimer(context);
  context.adapters.clock.advanceMinutes(elapsedMinutes);
  return context;
}

function getTimerResult(context) {
  return { running: context.recordStore.getState().timer.running, minutes: getStoredFigures(context).minutes };
}

test("stores elapsed and added time", async () => {
  const context = await runTimer(80);
  await addTimerMinutes(context, 40);
  await stopTimer(context);
  expect(getTimerResult(context)).toEqual({ running: false, minutes: 120 });
});

test("survives a restart", async () => {
  const context = await restartContext(await runTimer(2));
  await stopTimer(context);
  expect(getStoredFigures(context).minutes).toBe(2);
});

test("keeps its start time when started twice", async () => {
  const context = await runTimer(30);
  await startTimer(context);
  await stopTimer(context);
  expect(getStoredFigures(context).minutes).toBe(30);
});

test("counts once when stopped twice", async () => {
  const context = await runTimer(30);
  await Promise.all([stopTimer(context), stopTimer(context)]);
  expect(getStoredFigures(context).minutes).toBe(30);
});

test("keeps running when the write fails", async () => {
  const context = await runTimer(30);
  context.adapters.storage.shouldFailWrite = () => true;
  await stopTimer(context);
  expect(getTimerResult(await restartContext(context))).toEqual({ running: true, minutes: 0 });
});

test("adds to today while stopped", async () => {
  const context = await createTestContext();
  await addTimerMinutes(context, 25);
  expect(getTimerResult(context)).toEqual({ running: false, minutes: 25 });
});

test("undoes the minutes that were added while stopped", async () => {
  const context = await createTestContext();
  const { undo } = await addTimerMinutes(context, 25);
  await undo();
  expect(getStoredFigures(context).minutes).toBe(0);
});

test("stores exactly 8 hours without a review", async () => {
  expect(await stopTimer(await runTimer(480))).toMatchObject({ ok: true });
});

test("asks for a review of more than 8 hours and stores nothing", async () => {
  const context = await runTimer(481);
  expect(await stopTimer(context)).toEqual({
    ok: false,
    reason: "needsReview",
    parts: [{ date: TODAY, minutes: 481 }],
    isClockSetBack: false,
  });
  expect(getTimerResult(context)).toEqual({ running: true, minutes: 0 });
});

test("asks for a review when the day would exceed 24 hours", async () => {
  const context = await runTimer(41, { records: createRecordsFixture({ days: { [TODAY]: { minutes: 1400 } } }) });
  expect(await stopTimer(context)).toMatchObject({ reason: "needsReview" });
});

test("stores corrected parts once", async () => {
  const context = await runTimer(700);
  const parts = [{ date: TODAY, minutes: 120 }];
  await Promise.all([stopTimerWithParts(context, parts), stopTimerWithParts(context, parts)]);
  expect(getTimerResult(context)).toEqual({ running: false, minutes: 120 });
});

test("undoes the minutes that were added while running", async () => {
  const context = await runTimer(30);
  const { undo } = await addTimerMinutes(context, 25);
  await undo();
  await stopTimer(context);
  expect(getStoredFigures(context).minutes).toBe(30);
});

test("undoes Stop by taking the time back and resuming the run", async () => {
  const context = await runTimer(30);
  const { timer } = context.recordStore.getState();
  await (await stopTimer(context)).undo();
  expect([context.recordStore.getState().timer, getStoredFigures(context).minutes]).toEqual([timer, 0]);
});

test("moves the time of an undone Stop to a run that has started since", async () => {
  const context = await runTimer(30);
  const { undo } = await stopTimer(context);
  await startTimer(context);
  await undo();
  expect(context.recordStore.getState().timer).toMatchObject({ accumulatedMs: 30 * 60_000 });
});

test("undoes a discarded run", async () => {
  const context = await runTimer(700);
  await (await stopTimerWithParts(context, [])).undo();
  expect(getTimerResult(context)).toEqual({ running: true, minutes: 0 });
});

test("asks for a review when the clock is before the start", async () => {
  expect(await stopTimer(await runTimer(-30))).toMatchObject({
    reason: "needsReview",
    parts: [{ date: TODAY, minutes: 0 }],
    isClockSetBack: true,
  });
});
