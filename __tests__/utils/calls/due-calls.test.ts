import { createCallFixture } from "@/__tests__/support/fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { listDueCalls } from "@/utils/calls/due-calls";

const calls = [
  { name: "Ana", nextVisit: "2027-01-05" },
  { name: "Zoe", nextVisit: TODAY },
  { name: "Eve", nextVisit: TODAY },
  { name: "Ben", nextVisit: "2027-01-22" },
  { name: "Ian" },
].map(createCallFixture);

test.each([
  ["today lists its own calls by name, then the overdue ones", TODAY, ["Eve", "Zoe", "Ana"]],
  ["a later day lists only its own calls", "2027-01-22", ["Ben"]],
  ["an earlier day lists no overdue calls", "2027-01-20", []],
])("%s", (_title, date, expectedNames) => {
  expect(listDueCalls(calls, date, TODAY).map(({ name }) => name)).toEqual(expectedNames);
});
