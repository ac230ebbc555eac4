import { createCallFixture, createVisitInput } from "@/__tests__/support/fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { createVisitFormSchema, toVisitFormValues, toVisitInput } from "@/utils/visits/visit-form";

const UNCOUNTED_VISIT = { date: "2027-01-05", outcome: "study", notes: "Lesson 4", placements: { "book-bible": 1 } };

function getFormValues(nextVisit, visit) {
  return toVisitFormValues({ call: createCallFixture({ nextVisit }) }, visit, TODAY);
}

test("a new visit is a counted return visit today", () => {
  expect(getFormValues()).toEqual({
    date: TODAY,
    outcome: "returnVisit",
    notes: "",
    placements: {},
    countAsReturnVisit: true,
    nextVisit: null,
  });
});

test.each([
  ["2027-01-20", null],
  [TODAY, null],
  ["2027-01-22", "2027-01-22"],
])("a new visit carries over only a next visit that is not due: %s gives %s", (nextVisit, expectedDate) => {
  expect(getFormValues(nextVisit).nextVisit).toBe(expectedDate);
});

test("a stored visit opens with its own values and the call's next visit", () => {
  expect(getFormValues("2027-01-05", UNCOUNTED_VISIT)).toEqual({
    ...UNCOUNTED_VISIT,
    countAsReturnVisit: false,
    nextVisit: "2027-01-05",
  });
});

test.each([
  [null, null, undefined],
  ["2027-01-28", null, null],
  [null, "2027-01-28", "2027-01-28"],
])("a next visit that opens as %s and is saved as %s is submitted as %s", (initialDate, savedDate, expectedDate) => {
  expect(
    toVisitInput(createVisitInput({ nextVisit: savedDate }), createVisitInput({ nextVisit: initialDate })),
  ).toEqual(createVisitInput({ nextVisit: expectedDate }));
});

test("rejects notes over 2000 characters", () => {
  const { error } = createVisitFormSchema(ENGLISH_TRANSLATOR.t).safeParse({
    ...getFormValues(),
    notes: "n".repeat(2001),
  });
  expect(error.issues).toMatchObject([{ path: ["notes"], message: "That's too long. The limit is 2000 characters." }]);
});
