import { CALL_ID, createVisitInput } from "@/__tests__/support/fixtures";
import { createStudyContext, getStoredCall, getStoredCallRecord } from "@/__tests__/support/study-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { moveVisit, setCallArchived, skipVisit } from "@/services/appointments";
import { addVisit, recordStudy, updateVisit } from "@/services/visits";
import { getStoredOccurrence, listOccurrences } from "@/utils/appointments/occurrences";

const TUESDAY = "2027-01-19";
const NEXT_THURSDAY = "2027-01-28";

const getNextOccurrence = (context) => getStoredOccurrence(getStoredCall(context));
const editLastVisit = (context, input) =>
  updateVisit(context, getStoredCallRecord(context).visits.at(-1), createVisitInput(input));

describe("a study that is not held on its day", () => {
  test.each([
    ["three days early replaces the planned one", "2027-01-18", NEXT_THURSDAY],
    ["two days after the previous one is an extra one", "2027-01-16", TODAY],
  ])("%s", async (_description, date, expectedDate) => {
    const context = await createStudyContext({ now: `${date}T17:00` });
    expect((await recordStudy(context, CALL_ID)).nextVisit).toBe(expectedDate);
  });

  test("the day after a skipped one leaves next week's", async () => {
    const context = await createStudyContext();
    await skipVisit(context, CALL_ID, getNextOccurrence(context));
    context.adapters.clock.setNow("2027-01-22T17:00");
    expect((await recordStudy(context, CALL_ID)).nextVisit).toBe(NEXT_THURSDAY);
  });

  test("on the date that it was moved from replaces the moved one", async () => {
    const context = await createStudyContext();
    await moveVisit(context, CALL_ID, getNextOccurrence(context), { date: "2027-01-26" });
    expect((await recordStudy(context, CALL_ID)).nextVisit).toBe(NEXT_THURSDAY);
  });
});

describe("editing the newest visit", () => {
  test("to last week's date makes today's study due again", async () => {
    const context = await createStudyContext();
    await recordStudy(context, CALL_ID);
    await editLastVisit(context, { outcome: "study", date: "2027-01-14" });
    expect(getStoredCall(context).nextVisit).toBe(TODAY);
  });

  test("from an early study to a return visit plans this week's study again", async () => {
    const context = await createStudyContext({ now: `${TUESDAY}T17:00` });
    await recordStudy(context, CALL_ID);
    await editLastVisit(context, { outcome: "returnVisit", date: TUESDAY });
    expect(getStoredCall(context).nextVisit).toBe(TODAY);
  });

  test("from a return visit to an early study books next week's", async () => {
    const context = await createStudyContext({ now: `${TUESDAY}T17:00` });
    await addVisit(context, CALL_ID, createVisitInput({ date: TUESDAY }));
    await editLastVisit(context, { outcome: "study", date: TUESDAY });
    expect(getStoredCall(context).nextVisit).toBe(NEXT_THURSDAY);
  });

  test("keeps a skip that was made since", async () => {
    const context = await createStudyContext();
    await recordStudy(context, CALL_ID);
    await skipVisit(context, CALL_ID, getNextOccurrence(context));
    await editLastVisit(context, { outcome: "study", date: "2027-01-20" });
    expect(getStoredCall(context).nextVisit).toBe("2027-02-04");
  });
});

test("Undo of a study keeps next week's, whose time was moved since", async () => {
  const context = await createStudyContext();
  const { undo } = await recordStudy(context, CALL_ID);
  await moveVisit(context, CALL_ID, getNextOccurrence(context), { date: NEXT_THURSDAY, time: "10:00" });
  await undo();
  expect(listOccurrences(getStoredCall(context), NEXT_THURSDAY, NEXT_THURSDAY)).toMatchObject([{ time: "10:00" }]);
});

test.each([
  ["a series continues on its coming weekday", { intervalWeeks: 1 }, "2027-03-04"],
  ["a single visit is overdue", undefined, TODAY],
])("after weeks in the archive, %s", async (_description, appointment, expectedDate) => {
  const context = await createStudyContext({ appointment });
  await setCallArchived(context, CALL_ID, true);
  context.adapters.clock.setNow("2027-03-01T09:00");
  await setCallArchived(context, CALL_ID, false);
  expect(getStoredCall(context).nextVisit).toBe(expectedDate);
});
