import { splitPhoneNote } from "@/utils/phone-note";

const CASES = [
  ["010-5550-0142, after 6", ["tel:01055500142"]],
  ["+44 20 7946 0958", ["tel:+442079460958"]],
  ["(410) 555-0142 or 555-0177", ["tel:4105550142", "tel:5550177"]],
  ["06.12.34.56.78", ["tel:0612345678"]],
  ["555-0142 18:00", ["tel:5550142"]],
  ["away until 12/03/2027", []],
  ["away until 2027-03-12", []],
  ["from 1.12.2026 to 15.1.2027", []],
  ["123456789012345", ["tel:123456789012345"]],
  ["1234567890123456", []],
  ["after 6", []],
];

test.each(CASES)("finds the numbers in %j", (phoneNote, expectedUrls) => {
  expect(splitPhoneNote(phoneNote).flatMap(({ dialUrl }) => dialUrl ?? [])).toEqual(expectedUrls);
});

test.each(CASES)("keeps %j as typed", (phoneNote) => {
  expect(
    splitPhoneNote(phoneNote)
      .map(({ text }) => text)
      .join(""),
  ).toBe(phoneNote);
});
