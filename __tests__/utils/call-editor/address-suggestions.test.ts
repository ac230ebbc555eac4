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
  ["7 orch", { lat: 1, lng: 2, isApproximate: false }],
  ["9 orch", null],
])("reuses a call's pin only for the same house: %j", (query, expectedPin) => {
  expect(listAddressSuggestions(query, calls, [])[0].pin).toEqual(expectedPin);
});

test("prefers the server's full address to the same address from a call", () => {
  const places = [{ label: "12 Orchard Lane, Wrenfield", lat: 3, lng: 4, isExact: true }];
  expect(listAddressSuggestions("12 orch", calls, places)).toEqual([
    { address: "12 Orchard Lane, Wrenfield", pin: { lat: 3, lng: 4, isApproximate: false }, source: "address" },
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

test.each([
  ["3 High Street Apt 5", "9 high", "9 High Street"],
  ["Flat 5, 3 High Street", "high", "3 High Street"],
  ["3 High Street, Unit B, Wrenfield", "3 high", "3 High Street, Wrenfield"],
  ["Mariastraat 43-BS, Utrecht", "mariastraat 45", "Mariastraat 45, Utrecht"],
  ["Zuilenstraat 15 E", "zuilenstraat 17", "Zuilenstraat 17"],
  ["3 High Street #5", "3 High Street #6", "3 High Street #6"],
])("does not carry over the unit of %j to %j", (address, query, expectedAddress) => {
  const suggestions = listAddressSuggestions(query, [createCallFixture({ address, lat: 1, lng: 2 })], []);
  expect(suggestions.map((suggestion) => suggestion.address)).toEqual([expectedAddress]);
});
