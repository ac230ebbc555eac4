import { CALL_ID, createVisitInput } from "@/__tests__/support/fixtures";
import { createStudyContext, getStoredCall, getStoredCallRecord } from "@/__tests__/support/study-fixtures";
import { getStoredFigures, restartContext, TODAY } from "@/__tests__/support/test-context";
import { endStudy, moveVisit, saveSchedule, setCallArchived, setStudyPaused, skipVisit } from "@/services/appointments";
import { addVisit, deleteVisit, recordStudy, setNextLesson } from "@/services/visits";
import { getStoredOccurrence } from "@/utils/appointments/occurrences";
import { ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { buildSubmissionReport } from "@/utils/reports/submission-report";

const getLastVisit = (context) => getStoredCallRecord(context).visits.at(-1);
const getPlan = (context) => {
  const { nextVisit, appointment, study } = getStoredCall(context);
  return { nextVisit, appointment, study };
};

describe("Studied", () => {
  test("counts one study that day", async () => {
    const context = await createStudyContext();
    await recordStudy(context, CALL_ID);
    expect(getStoredFigures(context).studies).toBe(1);
  });

  test("records the current lesson", async () => {
    const context = await createStudyContext();
    await recordStudy(context, CALL_ID);
    expect(getLastVisit(context)).toMatchObject({ outcome: "study", lesson: 12 });
  });

  test.each([
    ["on the day", TODAY, "2027-01-28"],
    ["early, on Tuesday", "2027-01-19", "2027-01-28"],
    ["late, on Saturday", "2027-01-23", "2027-01-28"],
    ["after three missed weeks", "2027-02-09", "2027-02-11"],
    ["on the Thursday after three missed weeks", "2027-02-11", "2027-02-18"],
  ])("%s books the series' next Thursday", async (_description, date, expectedDate) => {
    const context = await createStudyContext({ now: `${date}T17:00` });
    await recordStudy(context, CALL_ID);
    expect(getStoredCall(context)).toMatchObject({ nextVisit: expectedDate, appointment: { time: "16:00" } });
  });

  test("a second time on one day does not use up next week", async () => {
    const context = await createStudyContext();
    await recordStudy(context, CALL_ID);
    expect((await recordStudy(context, CALL_ID)).nextVisit).toBe("2027-01-28");
  });

  test("after a move returns to the series' time", async () => {
    const context = await createStudyContext();
    await moveVisit(context, CALL_ID, getStoredOccurrence(getStoredCall(context)), { date: TODAY, time: "10:00" });
    await recordStudy(context, CALL_ID);
    expect(getStoredCall(context).appointment).toEqual({ time: "16:00", remind: true, intervalWeeks: 1 });
  });

  test.each([
    ["on the day", TODAY],
    ["early", "2027-01-19"],
  ])("without a repeat, held %s, books a week after the planned date", async (_description, date) => {
    const context = await createStudyContext({ now: `${date}T17:00`, appointment: { time: "16:00" } });
    expect((await recordStudy(context, CALL_ID)).nextVisit).toBe("2027-01-28");
  });

  test("uses up the topic", async () => {
    const context = await createStudyContext({ appointment: { intervalWeeks: 1, topic: "Translations" } });
    await recordStudy(context, CALL_ID);
    expect(getStoredCall(context).appointment).toEqual({ intervalWeeks: 1 });
  });

  test("is reversed by Undo, with the next lesson that was chosen", async () => {
    const context = await createStudyContext({ appointment: { intervalWeeks: 1, topic: "Translations" } });
    const expectedPlan = getPlan(context);
    const { undo } = await recordStudy(context, CALL_ID);
    await setNextLesson(context, getLastVisit(context), 13);
    expect(getStoredCall(context).study.lesson).toBe(13);
    await undo();
    expect([getPlan(context), getStoredFigures(context)]).toEqual([expectedPlan, ZERO_FIGURES]);
  });

  test("is reversed by deleting the visit after a restart", async () => {
    const context = await createStudyContext();
    const expectedPlan = getPlan(context);
    await recordStudy(context, CALL_ID);
    await setNextLesson(context, getLastVisit(context), 13);
    const restartedContext = await restartContext(context);
    await deleteVisit(restartedContext, getLastVisit(restartedContext));
    expect(getPlan(restartedContext)).toEqual(expectedPlan);
  });

  test("keeps a time that was changed before its visit is deleted", async () => {
    const context = await createStudyContext();
    const { undo } = await recordStudy(context, CALL_ID);
    await saveSchedule(context, CALL_ID, { nextVisit: "2027-01-28", appointment: { time: "17:00", intervalWeeks: 1 } });
    await undo();
    expect(getStoredCall(context)).toMatchObject({ nextVisit: TODAY, appointment: { time: "17:00" } });
  });
});

test("four studies with one student submit 1", async () => {
  const context = await createStudyContext({ nextVisit: "2027-01-07" });
  for (const date of ["2027-01-07", "2027-01-14", TODAY, "2027-01-28"]) {
    context.adapters.clock.setNow(`${date}T17:00`);
    await recordStudy(context, CALL_ID);
  }
  expect(buildSubmissionReport(context.recordStore.getState(), "2027-01").figures.bibleStudies).toBe(1);
});

test("a return visit between two studies leaves the next study", async () => {
  const context = await createStudyContext({ now: "2027-01-19T10:00" });
  await addVisit(context, CALL_ID, createVisitInput({ date: "2027-01-19" }));
  expect(getStoredCall(context).nextVisit).toBe(TODAY);
});

test("a paused study has no next visit", async () => {
  const context = await createStudyContext();
  await setStudyPaused(context, CALL_ID, true);
  expect(getStoredCall(context).nextVisit).toBeUndefined();
});

test("a resumed study continues on its coming weekday", async () => {
  const context = await createStudyContext();
  const expectedPlan = { ...getPlan(context), nextVisit: "2027-03-04" };
  await setStudyPaused(context, CALL_ID, true);
  context.adapters.clock.setNow("2027-03-01T09:00");
  await setStudyPaused(context, CALL_ID, false);
  expect(getPlan(context)).toEqual(expectedPlan);
});

test("an ended study keeps its next visit and stops repeating", async () => {
  const context = await createStudyContext();
  await endStudy(context, CALL_ID);
  expect(getPlan(context)).toEqual({ nextVisit: TODAY, appointment: { time: "16:00", remind: true } });
});

test.each([
  ["skipping", (context) => skipVisit(context, CALL_ID, getStoredOccurrence(getStoredCall(context)))],
  ["pausing", (context) => setStudyPaused(context, CALL_ID, true)],
  ["ending the study", (context) => endStudy(context, CALL_ID)],
  ["archiving", (context) => setCallArchived(context, CALL_ID, true)],
])("Undo reverses %s", async (_description, changeCall) => {
  const context = await createStudyContext();
  const expectedCall = { ...getStoredCall(context), updatedAt: expect.any(String) };
  await (await changeCall(context)).undo();
  expect(getStoredCall(context)).toEqual(expectedCall);
});
