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

function isDoNotCall(kind, name, label, address) {
  const records = createTerritoryFixture({
    street: { kind, name },
    labels: [label],
    doorFields: { [label]: { doNotCallDate } },
  });
  return findDoNotCallDoor(records, { address }) !== undefined;
}

test.each([
  ["N Main Street", "123", "123 N Main Street"],
  ["N Main Street", "123", "123 North Main St., Apt 4, Reno NV 89501"],
  ["Main Street", "123", "123 N Main St #4"],
  ["W 5th Avenue", "12B", "12B West 5th Ave"],
  ["Mill Road", "7", "Flat 3, 7 Mill Road"],
  ["Mill Road", "green gate", "Mill Road, green gate"],
  ["St Mary's Road", "7", "7 Saint Marys Rd"],
  ["Kerkstraat", "7", "Kerkstr. 7, 1017 GA Amsterdam"],
  ["Kerkstraat", "7", "Kerkstraat 7-2"],
  ["Kerkstraat", "7hs", "Kerkstraat 7-hs"],
  ["2e Jan Steenstraat", "7", "2e Jan Steenstraat 7"],
  ["Hauptstraße", "7", "Whg. 3, Haupt Strasse Nr. 7"],
  ["Karl-Marx-Straße", "7a", "12043 Karl Marx Str.7 A"],
  ["Calle Mayor", "7", "C/ Mayor nº 7, 2º B"],
  ["Calle Mayor", "7", "Piso 3, Calle Mayor, 7"],
  ["Calle de Alcalá", "7", "calle alcala 7"],
  ["Calle 7", "12", "Calle 7 # 12-34"],
  ["Rue de la Paix", "7 bis", "7bis, rue de la Paix"],
])("%s %s matches %j", (name, label, address) => {
  expect(isDoNotCall("street", name, label, address)).toBe(true);
});

test.each([
  ["Mill Road", "7", "7 Millard Road"],
  ["Mill Road", "3", "Flat 3, 7 Mill Road"],
  ["N Main Street", "123", "123 S Main Street"],
  ["Main Street", "4", "123 Main St, Apt 4"],
  ["Kerkstraat", "7", "Kerkhofstraat 7"],
  ["Kerkstraat", "7", "Kerkstraat 7A"],
  ["Bergstraße", "7", "Bergmannstraße 7"],
  ["Calle Mayor", "3", "Piso 3, Calle Mayor, 7"],
  ["Calle Mayor", "7", "Plaza Mayor 7"],
  ["Rue de la Paix", "7", "7 bis rue de la Paix"],
])("%s %s does not match %j", (name, label, address) => {
  expect(isDoNotCall("street", name, label, address)).toBe(false);
});

test.each([
  ["Calle Mayor 7", "2B", "C/ Mayor, 7, 2º B"],
  ["Calle Mayor, 7", "2B", "Calle Mayor 7 2ºB"],
  ["Hauptstraße 7", "2 links", "Hauptstr. 7, 2. links"],
  ["12 Mill Road, Wrenfield", "2B", "Mill Road 12, Flat 2B"],
  ["123 N Main Street", "204", "123 North Main St #204"],
  ["Rose Court", "A", "Flat A, Rose Court"],
])("the building %s, flat %s, matches %j", (name, label, address) => {
  expect(isDoNotCall("building", name, label, address)).toBe(true);
});

test.each([
  ["12 Mill Road", "12", "12 Mill Road, Flat 3"],
  ["12 Mill Road", "2", "12 Mill Road, Flat 2B"],
  ["Calle Mayor 7", "2B", "Calle Mayor 9, 2º B"],
])("the building %s, flat %s, does not match %j", (name, label, address) => {
  expect(isDoNotCall("building", name, label, address)).toBe(false);
});
