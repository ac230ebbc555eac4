import { createCallFixture, createNoteFixture } from "@/__tests__/support/fixtures";
import { createStudyFixture } from "@/__tests__/support/study-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { buildAgenda, countDueCalls, countPlannedVisits, listPlannedVisits } from "@/utils/appointments/agenda";

const missedStudy = createStudyFixture({ nextVisit: "2026-12-31" });

function listAgendaKeys({ calls = [], ...sources }) {
  const plannedVisits = listPlannedVisits(calls, TODAY, TODAY);
  return buildAgenda({ date: TODAY, plannedVisits, notes: [], linkedCallRecords: [], ...sources }).map(
    ({ key }) => key,
  );
}

test("orders timed visits and notes by time", () => {
  const calls = [createStudyFixture({ id: "study" })];
  const notes = [createNoteFixture({ id: "late", time: "18:00" }), createNoteFixture({ id: "early", time: "09:00" })];
  expect(listAgendaKeys({ calls, notes })).toEqual(["note/early", "planned/study", "note/late"]);
});

test("orders untimed and overdue visits by priority, after the timed ones", () => {
  const calls = [
    createCallFixture({ id: "medium", nextVisit: TODAY }),
    createCallFixture({
      id: "overdue-high",
      priority: "high",
      nextVisit: "2027-01-19",
      appointment: { time: "08:00" },
    }),
    createStudyFixture({ id: "timed-low", priority: "low" }),
  ];
  expect(listAgendaKeys({ calls })).toEqual(["planned/timed-low", "planned/overdue-high", "planned/medium"]);
});

describe("a call that was visited today", () => {
  const planChange = { before: { nextVisit: TODAY, appointment: { time: "09:00" } }, after: {} };
  const linkedCallRecords = [
    { call: createCallFixture({ id: "visited" }), visits: [{ date: TODAY, outcome: "study", planChange }] },
  ];
  const calls = [createCallFixture({ id: "due", nextVisit: TODAY })];

  test("follows the visits that are still due", () => {
    expect(listAgendaKeys({ calls, linkedCallRecords })).toEqual(["planned/due", "linked/visited"]);
  });

  test("keeps its position just after it was recorded", () => {
    expect(listAgendaKeys({ calls, linkedCallRecords, recordedCallIds: ["visited"] })).toEqual([
      "linked/visited",
      "planned/due",
    ]);
  });
});

test.each(["2027-01-19", TODAY])("lists three missed weeks once on %s", (today) => {
  expect(listPlannedVisits([missedStudy], today, today)).toHaveLength(1);
});

test("lists nothing on the past day of a missed visit", () => {
  expect(listPlannedVisits([missedStudy], "2026-12-31", TODAY)).toEqual([]);
});

test("counts a missed series today and on each later week of the month", () => {
  expect(countPlannedVisits([missedStudy], "2027-01", "2027-01-19")).toEqual({
    "2027-01-19": 1,
    "2027-01-21": 1,
    "2027-01-28": 1,
  });
});

test("counts the calls that are due or overdue", () => {
  const calls = ["2027-01-05", TODAY, "2027-01-22", undefined].map((nextVisit) => createCallFixture({ nextVisit }));
  expect(countDueCalls(calls, TODAY)).toBe(2);
});
