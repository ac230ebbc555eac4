import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { describeCallLocation, getCallTitle, getInitials } from "@/utils/calls/call-text";

test("gives a call with only coordinates a fixed title", () => {
  expect(getCallTitle(ENGLISH_TRANSLATOR, { name: "", address: "" })).toBe("Pinned location");
});

test.each([
  ["joins the address and the distance", "Ana", 805, "2 Quarry Hill\u00A0· 0.5\u00A0mi"],
  ["omits an unknown distance", "Ana", undefined, "2 Quarry Hill"],
  ["omits an address that is already the title", "", 805, "0.5\u00A0mi"],
])("the location text %s", (_description, name, distanceMeters, expectedText) => {
  expect(describeCallLocation(ENGLISH_TRANSLATOR, { name, address: "2 Quarry Hill" }, distanceMeters)).toBe(
    expectedText,
  );
});

test.each([
  ["Nadia Haddad", "NH"],
  ["inés", "I"],
  ["Man with the beagle", "MB"],
  ["Ana (upstairs) 2", "A"],
  ["", ""],
])("the initials of %j are %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
