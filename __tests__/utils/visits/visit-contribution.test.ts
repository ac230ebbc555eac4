import { CALL_ID, createCallFixture, createRecordsFixture, createVisitInput } from "@/__tests__/support/fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { sumVisitContributions } from "@/utils/day-editor/day-contributions";
import { getCallRecord } from "@/utils/records/call-records";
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
  ["an earlier day with an entry", "2027-01-05", true],
  ["an earlier day without an entry", "2027-01-06", false],
])("a visit dated %s, %s, counts by default: %s", (_description, date, expected) => {
  expect(isCountedByDefault(records, date, "2027-01-22")).toBe(expected);
});

test("sums only what the visits of one day added", () => {
  expect(sumVisitContributions(records, TODAY)).toMatchObject({ returnVisits: 2, studies: 1, placements });
});
