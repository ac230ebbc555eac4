import { createCallFixture } from "@/__tests__/support/fixtures";
import { findDuplicateCall } from "@/utils/sharing/duplicate-call";

const COORDINATES = { lat: 39.37, lng: -76.72 };
const call = createCallFixture({ name: "Inés Carrasco", address: "19 Beech Avenue", ...COORDINATES });

test.each([
  ["name and address, in another case and without accents", { name: "ines carrasco", address: "19 BEECH AVENUE" }],
  ["address and coordinates", { name: "Lady with the roses", address: call.address, ...COORDINATES }],
  ["coordinates alone", { name: "", address: "", ...COORDINATES }],
  ["a name alone", { name: call.name, address: "" }],
])("finds a call by %s", (_description, identity) => {
  expect(findDuplicateCall([call], identity)).toBe(call);
});

test.each([
  ["the same name at another address", { name: call.name, address: "2 Quarry Hill" }],
  ["another name at the same address", { name: "Walter Brandt", address: call.address }],
  ["other coordinates", { name: "", address: "", lat: 39.37, lng: -76.73 }],
  ["another latitude", { name: "", address: "", lat: 39.38, lng: -76.72 }],
])("does not match %s", (_description, identity) => {
  expect(findDuplicateCall([call], identity)).toBeUndefined();
});

test("prefers the call with the most matching fields", () => {
  const sameAddressCall = { ...call, id: "call-2", name: "Walter Brandt" };
  expect(findDuplicateCall([sameAddressCall, call], call)).toBe(call);
});
