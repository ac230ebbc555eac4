import { createCallFixture } from "@/__tests__/support/fixtures";
import { searchCalls, sortByRank } from "@/utils/calls/call-search";

const callRecords = [
  {
    call: createCallFixture({ id: "ines", name: "Inés O’Neil", address: "19 Beech Avenue", phoneNote: "555-0177" }),
    visits: [],
  },
  {
    call: createCallFixture({ id: "soren", name: "Søren", address: "Hauptstraße 4", notes: "Has a dog (friendly)" }),
    visits: [{ notes: "Asked about prayer" }],
  },
];

test.each([
  ["  ", ["ines", "soren"]],
  ["INES", ["ines"]],
  ["o'neil", ["ines"]],
  ["soren", ["soren"]],
  ["strasse", ["soren"]],
  ["0177", ["ines"]],
  ["5550177", ["ines"]],
  ["555.0177", ["ines"]],
  ["(friendly", ["soren"]],
  ["prayer", ["soren"]],
  ["beech ines", ["ines"]],
  ["beech prayer", []],
])("query %j matches %j", (query, expectedIds) => {
  expect(searchCalls(callRecords, query).map(({ call }) => call.id)).toEqual(expectedIds);
});

test("ranks names that start with the query first, and archived calls last", () => {
  const calls = [
    { name: "Ana Old", isArchived: true },
    { name: "Bob", notes: "bananas" },
    { name: "Diana" },
    { name: "Anabel" },
  ];
  expect(sortByRank(calls.map(createCallFixture), "Ana").map(({ name }) => name)).toEqual([
    "Anabel",
    "Diana",
    "Bob",
    "Ana Old",
  ]);
});
