import { splitPhoneNote } from "@/utils/calls/phone-note";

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
  ["555-0142 6pm", ["tel:5550142"]],
  ["020 7946 0958 6 PM", ["tel:02079460958"]],
  ["06 12 34 56 78 18h", ["tel:0612345678"]],
  ["020 7946 0958 (9-5)", ["tel:02079460958"]],
  ["555-0142 555-0177", ["tel:5550142", "tel:5550177"]],
  ["+44 (0)20 7946 0958", ["tel:+442079460958"]],
  ["+46 70-123 45 67", ["tel:+46701234567"]],
  ["555-0142: evenings", ["tel:5550142"]],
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
