import { createCallFixture } from "@/__tests__/support/fixtures";
import { listAddressSuggestions } from "@/utils/call-editor/address-suggestions";

const calls = [
  { address: "7 Orchard Lane", lat: 1, lng: 2 },
  { address: "22 Orchard Lane" },
  { address: "Hauptstraße 4, 10115 Berlin" },
].map(createCallFixture);

test.each([
  ["or", []],
  ["123", []],
  ["orc", ["7 Orchard Lane", "22 Orchard Lane"]],
  ["orch", ["7 Orchard Lane", "22 Orchard Lane"]],
  ["12 orch", ["12 Orchard Lane"]],
  ["hauptstrasse 9b", ["Hauptstraße 9b, 10115 Berlin"]],
  ["12 Orchard Lane", []],
])("suggests for %j from the user's own calls: %j", (query, expectedAddresses) => {
  expect(listAddressSuggestions(query, calls, []).map(({ address }) => address)).toEqual(expectedAddresses);
});

test.each([
  ["7 orch", { lat: 1, lng: 2 }],
  ["9 orch", undefined],
])("reuses a call's coordinates only for the same house: %j", (query, expectedCoordinates) => {
  expect(listAddressSuggestions(query, calls, [])[0].coordinates).toEqual(expectedCoordinates);
});

test("prefers the server's full address to the same address from a call", () => {
  const places = [{ label: "12 Orchard Lane, Wrenfield", lat: 3, lng: 4, isExact: true }];
  expect(listAddressSuggestions("12 orch", calls, places)).toEqual([
    { address: "12 Orchard Lane, Wrenfield", coordinates: { lat: 3, lng: 4 }, source: "address" },
  ]);
});

test("suggests at most 3 of the user's own addresses, and 8 in all", () => {
  const ownCalls = [1, 2, 3, 4].map((houseNumber) => createCallFixture({ address: `${houseNumber} Orchard Lane` }));
  const places = Array(8).fill({ label: "Orchard Road", lat: 3, lng: 4, isExact: false });
  expect(listAddressSuggestions("orch", ownCalls, places).map(({ source }) => source)).toEqual([
    ...Array(3).fill("ownCall"),
    ...Array(5).fill("street"),
  ]);
});

test.each([
  ["Flat 2, 7 Orchard Lane, Wrenfield", ["12 Orchard Lane, Wrenfield"]],
  ["Orchard Lane, 89000 Wrenfield", []],
])("replaces only the street's own number in %j", (address, expectedAddresses) => {
  const suggestions = listAddressSuggestions("12 orch", [createCallFixture({ address })], []);
  expect(suggestions.map((suggestion) => suggestion.address)).toEqual(expectedAddresses);
});
