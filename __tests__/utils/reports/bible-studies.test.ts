import { createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { NOW, TODAY } from "@/__tests__/support/test-context";
import { listDates } from "@/utils/common/local-date";
import { applyDayDeltas } from "@/utils/day-editor/day-entries";
import { putCallLink } from "@/utils/records/call-links";
import { deriveBibleStudies } from "@/utils/reports/bible-studies";

const calls = [createCallFixture({ id: "nadia" }), createCallFixture({ id: "bao" })];

function deriveStudies(fixture, links = []) {
  const records = createRecordsFixture({ calls, ...fixture });
  const linkCall = (updated, [date, callId]) => putCallLink(updated, { date, callId, isManual: true });
  return deriveBibleStudies(links.reduce(linkCall, records), "2027-01");
}

test("two students with four lessons each are 2", () => {
  const visits = listDates("2027-01-04", 8).map((date, index) => ({
    date,
    outcome: "study",
    callId: calls[index % 2].id,
  }));
  expect(deriveStudies({ visits })).toEqual({ count: 2, callIds: ["nadia", "bao"], isEstimate: false });
});

test("a study visit whose day was corrected to 0 studies does not count", () => {
  const records = createRecordsFixture({
    calls,
    days: { [TODAY]: { minutes: 60 } },
    visits: [{ outcome: "study", callId: "nadia" }],
  });
  const corrected = applyDayDeltas(records, [{ date: TODAY, delta: { studies: -1 } }], new Date(NOW)).records;
  expect(deriveBibleStudies(corrected, "2027-01").count).toBe(0);
});

describe("studies typed on two days", () => {
  const days = { "2027-01-05": { studies: 1 }, "2027-01-12": { studies: 1 } };

  test.each([
    ["different calls", "bao", 2],
    ["the same call", "nadia", 1],
  ])("that are linked to %s count exactly", (_title, secondCallId, count) => {
    const links = [
      ["2027-01-05", "nadia"],
      ["2027-01-12", secondCallId],
    ];
    expect(deriveStudies({ days }, links)).toMatchObject({ count, isEstimate: false });
  });

  test("without links give an estimate", () => {
    expect(deriveStudies({ days })).toEqual({ count: 1, callIds: [], isEstimate: true });
  });
});

test("the estimate is the highest count of one day", () => {
  expect(deriveStudies({ days: { "2027-01-05": { studies: 2 }, "2027-01-12": { studies: 3 } } }).count).toBe(3);
});

test("one study with two linked calls names neither", () => {
  const links = calls.map(({ id }) => [TODAY, id]);
  expect(deriveStudies({ days: { [TODAY]: { studies: 1 } } }, links)).toEqual({
    count: 1,
    callIds: [],
    isEstimate: true,
  });
});

test("a return visit does not name its call as the student of a typed study", () => {
  expect(deriveStudies({ days: { [TODAY]: { studies: 1 } }, visits: [{ callId: "nadia" }] }).callIds).toEqual([]);
});
