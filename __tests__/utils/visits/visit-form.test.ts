import { createCallFixture } from "@/__tests__/support/fixtures";
import { createStudyFixture } from "@/__tests__/support/study-fixtures";
import { NOW, TODAY } from "@/__tests__/support/test-context";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { createVisitFormSchema, previewSchedule, toVisitFormValues, toVisitInput } from "@/utils/visits/visit-form";

const UNCOUNTED_VISIT = {
  id: "visit-1",
  date: "2027-01-05",
  outcome: "study",
  notes: "Lesson 4",
  placements: { "book-bible": 1 },
};

/** Returns the subject of a form for a new visit or, with `visit`, for that stored one. */
function createSubject(call = createCallFixture(), visit = undefined, visits = visit ? [visit] : []) {
  return { callRecord: { call, visits }, visit };
}
const getValues = (subject, changes = {}) => ({ ...toVisitFormValues(subject, new Date(NOW)), ...changes });
const getInput = (subject, changes) => toVisitInput(subject, getValues(subject, changes), TODAY);

test("a new visit is a counted return visit today", () => {
  expect(getValues(createSubject())).toMatchObject({ date: TODAY, outcome: "returnVisit", countAsReturnVisit: true });
});

test("a study's visit starts as a study of its lesson, with the series' next date", () => {
  expect(getInput(createSubject(createStudyFixture()))).toMatchObject({
    outcome: "study",
    lesson: 12,
    nextVisit: "2027-01-28",
  });
});

test("the visit after a first study starts as a study with a next one in a week", () => {
  const subject = createSubject(createCallFixture(), undefined, [UNCOUNTED_VISIT]);
  expect(getInput(subject)).toMatchObject({ outcome: "study", nextVisit: "2027-01-28" });
});

test.each([
  ["2027-01-20", null],
  [TODAY, null],
  ["2027-01-22", "2027-01-22"],
])("a new visit carries over only a next visit that is not due: %s gives %s", (nextVisit, expectedDate) => {
  expect(getInput(createSubject(createCallFixture({ nextVisit }))).nextVisit).toBe(expectedDate);
});

test("a stored visit opens with its own values", () => {
  const { id, ...fields } = UNCOUNTED_VISIT;
  expect(getValues(createSubject(createCallFixture(), UNCOUNTED_VISIT))).toMatchObject({
    ...fields,
    countAsReturnVisit: false,
  });
});

test("a stored visit submits no schedule that the user did not edit", () => {
  expect(getInput(createSubject(createCallFixture({ nextVisit: TODAY }), UNCOUNTED_VISIT)).nextVisit).toBeUndefined();
});

test("a next visit that the user removed is submitted as null", () => {
  expect(getInput(createSubject(createStudyFixture()), { schedule: {} }).nextVisit).toBeNull();
});

test("a not-at-home previews the call as still due", () => {
  const subject = createSubject(createStudyFixture());
  expect(previewSchedule(subject, getValues(subject, { outcome: "notAtHome" }), TODAY).nextVisit).toBe(TODAY);
});

test("rejects notes over 2000 characters", () => {
  const { error } = createVisitFormSchema(ENGLISH_TRANSLATOR.t).safeParse(
    getValues(createSubject(), { notes: "n".repeat(2001) }),
  );
  expect(error.issues).toMatchObject([{ path: ["notes"], message: "That's too long. The limit is 2000 characters." }]);
});
