import { createTerritoryFixture } from "@/__tests__/support/territory-fixtures";
import { findDoNotCallDoor } from "@/utils/territories/do-not-call";

const doNotCallDate = "2026-05-02";
const street = createTerritoryFixture({
  labels: ["7", "9", "11A"],
  doorFields: { 7: { doNotCallDate, lat: 1, lng: 2 }, "11A": { doNotCallDate } },
});
const building = createTerritoryFixture({
  street: { kind: "building", name: "12 Mill Road" },
  labels: ["2A", "2B"],
  doorFields: { "2B": { doNotCallDate } },
});

test.each([
  ["7 Mill Road", "7"],
  ["7 mill rd., Wrenfield 89000", "7"],
  ["Mill Road 7", "7"],
  ["11a Mill Road", "11A"],
  ["11 A Mill Road", "11A"],
  ["Mill Road 11 A", "11A"],
  ["9 Mill Road", undefined],
  ["17 Mill Road", undefined],
  ["11 Mill Road", undefined],
  ["7 Mill Lane", undefined],
  ["9 Mill Road, 7 Oaks", undefined],
  ["", undefined],
])("the address %j is the do-not-call %j", (address, expectedLabel) => {
  expect(findDoNotCallDoor(street, { address })?.label).toBe(expectedLabel);
});

test("finds a house by its exact position", () => {
  expect(findDoNotCallDoor(street, { address: "", lat: 1, lng: 2 }).label).toBe("7");
});

test.each([
  ["12 Mill Road, Flat 2B", "2B"],
  ["Apt 2b, 12 Mill Rd", "2B"],
  ["12 Mill Road, Flat 2A", undefined],
  ["14 Mill Road, Flat 2B", undefined],
])("the address %j is the flat %j", (address, expectedLabel) => {
  expect(findDoNotCallDoor(building, { address })?.label).toBe(expectedLabel);
});
