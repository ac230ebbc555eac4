import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { createDayFormSchema, toDayFormValues, toDurationText } from "@/utils/day-editor/day-form";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";

const catalog = getPublicationCatalog({});

function parseForm({ time = {}, counts = {}, placements = {} }) {
  const values = toDayFormValues({ ...ZERO_FIGURES, placements }, catalog);
  return createDayFormSchema(ENGLISH_TRANSLATOR.t, catalog).safeParse({
    ...values,
    time: { ...values.time, ...time },
    counts: { ...values.counts, ...counts },
  });
}

test.each([
  [{ hours: "2", minutes: "30" }, 150],
  [{ minutes: "90" }, 90],
  [{ hours: " 24 " }, 1440],
  [{}, 0],
  [{ hours: "1,5" }, 90],
  [{ hours: "12h30" }, 750],
  [{ hours: "٢", minutes: "３０" }, 150],
])("parses the time %j as %i minutes", (time, expectedMinutes) => {
  expect(parseForm({ time }).data.minutes).toBe(expectedMinutes);
});

test.each([
  [{ time: { hours: "24", minutes: "1" } }, "A day can't have more than 24 hours."],
  [{ time: { hours: "two" } }, "Type hours like 12, 12:30 or 12.5."],
  [{ time: { minutes: "-1" } }, "This can't be negative."],
  [{ counts: { tract: "1000" } }, "A count can't be more than 999."],
  [{ counts: { studies: "-1" } }, "This can't be negative."],
  [{ counts: { videos: "1e2" } }, "Use a whole number, in digits only."],
  [{ counts: { videos: "1-2" } }, "Use a whole number, in digits only."],
])("rejects %j with the message %j", (input, expectedMessage) => {
  expect(parseForm(input).error.issues[0].message).toBe(expectedMessage);
});

test("rejects hours that overflow to Infinity", () => {
  const { error } = parseForm({ time: { hours: "9".repeat(400) } });
  expect(error.issues[0].message).toBe("A day can't have more than 24 hours.");
});

test.each([
  ["4", { "tract-prayers": 2, "other-tract": 2 }],
  ["2", { "tract-prayers": 2 }],
  ["1", { "tract-prayers": 1 }],
  ["0", {}],
])("changes the kind's Other item first when the counter is set to %s", (tractCount, expectedPlacements) => {
  const placements = { "tract-prayers": 2, "other-tract": 1 };
  expect(parseForm({ placements, counts: { tract: tractCount } }).data.placements).toEqual(expectedPlacements);
});

test("an unedited form keeps every figure", () => {
  const figures = {
    minutes: 150,
    creditMinutes: 75,
    placements: { "book-bible": 1, "other-brochure": 2, "magazine-awake": 3, "tract-prayers": 4 },
    videos: 5,
    returnVisits: 6,
    studies: 7,
  };
  expect(createDayFormSchema(ENGLISH_TRANSLATOR.t, catalog).parse(toDayFormValues(figures, catalog))).toEqual(figures);
});

test.each([
  [45, { hours: "", minutes: "45" }],
  [120, { hours: "2", minutes: "" }],
])("leaves a field of 0 empty: %i minutes open as %j", (totalMinutes, expectedText) => {
  expect(toDurationText(totalMinutes)).toEqual(expectedText);
});
