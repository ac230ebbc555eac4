import { CALL_ID, createCallFixture, createRecordsFixture, createVisitInput } from "@/__tests__/support/fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { sumVisitContributions } from "@/utils/day-editor/day-contributions";
import { getCallRecord } from "@/utils/records/call-records";
import { putRecord } from "@/utils/records/collections";
import { isContributionChanged, isCountedByDefault } from "@/utils/visits/visit-contribution";

const placements = { "tract-prayers": 2 };
const records = createRecordsFixture({
  days: { [TODAY]: { returnVisits: 5 } },
  calls: [createCallFixture()],
  visits: [{ placements }, { outcome: "study" }, { date: "2027-01-05" }],
});
const [storedVisit] = getCallRecord(records, CALL_ID).visits;

test.each([
  [{ notes: "Asked about prayer" }, false],
  [{ date: "2027-01-20" }, true],
  [{ outcome: "study" }, true],
  [{ countAsReturnVisit: false }, true],
  [{ placements: { "tract-prayers": 1 } }, true],
])("the edit %j recounts the visit: %s", (changes, expected) => {
  expect(isContributionChanged(createVisitInput({ placements, ...changes }), storedVisit)).toBe(expected);
});

test("no edit makes an imported visit count", () => {
  expect(isContributionChanged(createVisitInput({ outcome: "study" }), { ...storedVisit, isImported: true })).toBe(
    false,
  );
});

test.each([
  ["today", "2027-01-22", true],
  ["on a day without an entry", "2027-01-06", true],
  ["last month", "2026-12-01", true],
  ["before last month", "2026-11-30", false],
])("a visit dated %s, %s, counts by default: %s", (_description, date, expected) => {
  expect(isCountedByDefault(records, date, "2027-01-22")).toBe(expected);
});

test("a visit in a month that was sent does not count by default", () => {
  const submission = { sentAt: "2027-01-02T10:00:00.000Z" };
  const sentRecords = putRecord(records, "monthlyReports", { month: "2026-12", comments: "", submission });
  expect(isCountedByDefault(sentRecords, "2026-12-20", "2027-01-22")).toBe(false);
});

test("sums only what the visits of one day added", () => {
  expect(sumVisitContributions(records, TODAY)).toMatchObject({ returnVisits: 2, studies: 1, placements });
});
