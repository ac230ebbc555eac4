import { createCallFixture } from "@/__tests__/support/fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { groupCalls } from "@/utils/calls/call-groups";
import { sortCalls } from "@/utils/calls/call-sort";

const origin = { lat: 52, lng: 5 };
const calls = [
  { name: "", priority: "low" },
  { name: "Zoe", priority: "high", nextVisit: "2027-01-20", lastVisit: "2026-12-21", lat: 53, lng: 5 },
  { name: "Émile", priority: "medium", nextVisit: "2027-01-28", lastVisit: "2027-01-14", lat: 52.008, lng: 5 },
  { name: "eve", priority: "high", nextVisit: TODAY, lastVisit: "2027-01-20", lat: 52, lng: 5.01 },
  { name: "3rd floor", priority: "low", nextVisit: "2027-01-29", lastVisit: "2026-12-22", lat: 52.05, lng: 5 },
].map(createCallFixture);

test.each([
  [
    "nextVisit",
    { Overdue: ["Zoe"], Today: ["eve"], "Next 7 days": ["Émile"], Later: ["3rd floor"], "No visit planned": [""] },
  ],
  [
    "lastVisit",
    { "Last 7 days": ["eve", "Émile"], "Last 30 days": ["3rd floor"], Earlier: ["Zoe"], "Not visited yet": [""] },
  ],
  ["name", { "#": ["3rd floor"], E: ["Émile", "eve"], Z: ["Zoe"], "No name": [""] }],
  ["priority", { "High priority": ["eve", "Zoe"], "Medium priority": ["Émile"], "Low priority": ["3rd floor", ""] }],
  [
    "distance",
    {
      "Within walking distance": ["eve", "Émile"],
      "A short drive": ["3rd floor"],
      "Farther away": ["Zoe"],
      "Not on map": [""],
    },
  ],
])("sorts and groups by %s, with missing values last", (sortOrder, expectedGroups) => {
  const sections = groupCalls(ENGLISH_TRANSLATOR, sortCalls(calls, sortOrder, origin), {
    sortOrder,
    today: TODAY,
    origin,
  });
  expect(sections.map(({ title, items }) => [title, items.map(({ name }) => name)])).toEqual(
    Object.entries(expectedGroups),
  );
});

test("puts every call under one heading when the position is unknown", () => {
  const sections = groupCalls(ENGLISH_TRANSLATOR, calls, { sortOrder: "distance", today: TODAY, origin: undefined });
  expect(sections.map(({ title }) => title)).toEqual(["Distance unknown"]);
});
