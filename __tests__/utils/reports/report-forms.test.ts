import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { createCreditCapSchema, createRoleFormSchema, createTotalFieldSchema } from "@/utils/reports/report-forms";

const { t } = ENGLISH_TRANSLATOR;
const parseTotal = (unit, name, text) => createTotalFieldSchema(t, name, { unit, date: "2027-02-10" }).safeParse(text);

test.each([
  ["day", "minutes", " 24 ", 1440],
  ["day", "creditMinutes", "", 0],
  ["month", "minutes", "52:00", 3120],
  ["year", "placements", "1200", 1200],
])("a %s accepts %s of %j", (unit, name, text, expectedValue) => {
  expect(parseTotal(unit, name, text).data).toBe(expectedValue);
});

test.each([
  ["day", "minutes", "24:01", "A day can't have more than 24 hours."],
  ["day", "videos", "1000", "A count can't be more than 999."],
  ["day", "videos", "1.5", "Use a whole number, in digits only."],
  ["month", "minutes", "-1", "This can't be negative."],
  ["month", "minutes", "12:75", "Type hours like 12, 12:30 or 12.5."],
  ["month", "minutes", "673", "This month can't have more than 672:00."],
  ["year", "minutes", "9000", "This service year can't have more than 8760:00."],
])("a %s rejects %s of %j", (unit, name, text, expectedMessage) => {
  expect(parseTotal(unit, name, text).error.issues).toMatchObject([{ message: expectedMessage }]);
});

describe("the role form", () => {
  const parseRole = (role, goalHours) =>
    createRoleFormSchema(t).safeParse({ month: "2027-01", scope: "onward", role, goalHours });

  test.each([
    ["publisher", "", 0],
    ["personalGoal", "1", 1],
    ["specialPioneer", "300", 300],
  ])("accepts %s with a goal of %j", (role, text, expectedHours) => {
    expect(parseRole(role, text).data.goalHours).toBe(expectedHours);
  });

  test.each(["0", "301"])("rejects a pioneer with a goal of %j", (text) => {
    expect(parseRole("regularPioneer", text).error.issues).toMatchObject([
      { path: ["goalHours"], message: "Enter between 1 and 300 hours." },
    ]);
  });
});

test.each(["0", "301"])("rejects a credit cap of %j", (text) => {
  expect(createCreditCapSchema(t).safeParse(text).error.issues).toMatchObject([
    { message: "Enter between 1 and 300 hours." },
  ]);
});
