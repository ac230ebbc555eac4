import { isSameBuilding, splitUnit } from "@/utils/call-editor/address-text";

test.each([
  ["3 High Street Apt. 5B, Wrenfield", "3 High Street, Wrenfield"],
  ["5/3 High Street", "3 High Street"],
  ["Calle Mayor 5, 3º B, Madrid", "Calle Mayor 5, Madrid"],
  ["Jansveld 13, 3512 BD Utrecht", "Jansveld 13, 3512 BD Utrecht"],
  ["7A Flat Lane", "7A Flat Lane"],
  ["37-12 E Main St, MD 21133-1234", "37-12 E Main St, MD 21133-1234"],
])("the building of %j is %j", (address, expectedBuilding) => {
  expect(splitUnit(address).building).toBe(expectedBuilding);
});

test.each([
  ["3 mill road", true],
  ["Flat 2, 3 Mill Road, Wrenfield", true],
  ["3A Mill Road, Wrenfield", false],
  ["Mill Road, Wrenfield", false],
  ["3 Mill Road, Ashby", false],
])("%j is the same building as 3 Mill Road, Wrenfield: %s", (address, isSame) => {
  expect(isSameBuilding(address, "3 Mill Road, Wrenfield")).toBe(isSame);
});
