import { splitPhoneNote } from "@/utils/calls/phone-note";

const CASES = [
  ["010-5550-0142, after 6", ["01055500142"]],
  ["+44 20 7946 0958", ["+442079460958"]],
  ["(410) 555-0142 or 555-0177", ["4105550142", "5550177"]],
  ["06.12.34.56.78", ["0612345678"]],
  ["555-0142 18:00", ["5550142"]],
  ["away until 12/03/2027", []],
  ["away until 2027-03-12", []],
  ["from 1.12.2026 to 15.1.2027", []],
  ["123456789012345", ["123456789012345"]],
  ["1234567890123456", []],
  ["after 6", []],
  ["555-0142 6pm", ["5550142"]],
  ["020 7946 0958 6 PM", ["02079460958"]],
  ["06 12 34 56 78 18h", ["0612345678"]],
  ["020 7946 0958 (9-5)", ["02079460958"]],
  ["555-0142 555-0177", ["5550142", "5550177"]],
  ["+44 (0)20 7946 0958", ["+442079460958"]],
  ["+46 70-123 45 67", ["+46701234567"]],
  ["555-0142: evenings", ["5550142"]],
  ["555 123 4567 6-8pm", ["5551234567"]],
  ["0171 3920012, 18.00-20.00 Uhr", ["01713920012"]],
  ["030 / 23125001", ["03023125001"]],
  ["(11) 9 6123-4567 após 18h30", ["11961234567"]],
  ["612 345 678 18-20h", ["612345678"]],
  ["+1\u00A0202\u00A0555-0142", ["+12025550142"]],
  ["+1 202 555\u20110142 6-8", ["+12025550142"]],
  ["٥٥٥-٠١٤٢", ["5550142"]],
];

const listNumbers = (phoneNote, regionCode) =>
  splitPhoneNote(phoneNote, regionCode).flatMap(({ phoneNumber }) => phoneNumber ?? []);

describe.each(["US", "ES", "DE", undefined])("in the region %s", (regionCode) => {
  test.each(CASES)("finds the numbers in %j", (phoneNote, expectedNumbers) => {
    expect(listNumbers(phoneNote, regionCode)).toEqual(expectedNumbers);
  });
});

test("ends a number where its region's numbers end", () => {
  expect(listNumbers("612 345 678 18-20", "ES")).toEqual(["612345678"]);
});

test.each(CASES)("keeps %j as typed", (phoneNote) => {
  expect(
    splitPhoneNote(phoneNote)
      .map(({ text }) => text)
      .join(""),
  ).toBe(phoneNote);
});
