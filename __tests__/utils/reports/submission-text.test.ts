import { createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { changeReport, createPioneerRecords, createRoleChange, markSent } from "@/__tests__/support/report-fixtures";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { buildSubmissionReport } from "@/utils/reports/submission-report";
import { describeCarriedMinutes, describeStudents, describeSubmission } from "@/utils/reports/submission-text";

const MONTH = "2027-01";

test.each([
  ["2026-07", "20 min carry to August"],
  ["2026-08", "20 min from July · 20 min don't carry into September"],
  ["2026-09", "5 min carry over if you pioneer again before September"],
])("the note on carried minutes for %s is %j", (month, expectedNote) => {
  const roleChanges = [createRoleChange("2026-07"), createRoleChange("2026-10", "publisher", 0)];
  const records = createPioneerRecords({ "2026-07": { minutes: 20 }, "2026-09": { minutes: 5 } }, { roleChanges });
  expect(describeCarriedMinutes(ENGLISH_TRANSLATOR, buildSubmissionReport(records, month))).toBe(expectedNote);
});

describe("the note on a submission", () => {
  const sentRecords = markSent(createPioneerRecords({ [MONTH]: { minutes: 120 } }), MONTH, "2027-02-01T18:30");
  const buildNote = (records) => describeSubmission(ENGLISH_TRANSLATOR, buildSubmissionReport(records, MONTH));

  test("says when the report was sent", () => {
    expect(buildNote(sentRecords)).toMatch(/^Sent Feb 1, 6:30\sPM$/);
  });

  test("lists the sent figures of a report that has changed since", () => {
    const note = buildNote(changeReport(sentRecords, MONTH, { bibleStudies: 3 }));
    expect(note).toContain("(Shared: Yes · Bible studies: 0 · Hours: 2)");
  });
});

describe("the note on the students", () => {
  const records = createRecordsFixture({
    calls: [createCallFixture({ id: "nadia", name: "Nadia" }), createCallFixture({ id: "bao", name: "Bao" })],
    visits: ["nadia", "bao"].map((callId) => ({ callId, outcome: "study" })),
  });
  const buildNote = (noteRecords) =>
    describeStudents(ENGLISH_TRANSLATOR, noteRecords, buildSubmissionReport(noteRecords, MONTH));

  test("names them", () => {
    expect(buildNote(records)).toBe("Nadia and Bao");
  });

  test("does not present the names as the number that the user typed", () => {
    expect(buildNote(changeReport(records, MONTH, { bibleStudies: 3 }))).toBe("In your records: Nadia and Bao");
  });

  test("gives the previous month's number when none is recorded", () => {
    expect(buildNote(changeReport(createRecordsFixture(), "2026-12", { bibleStudies: 2 }))).toBe("2 in December");
  });

  test("says when their number is an estimate", () => {
    expect(buildNote(createRecordsFixture({ days: { "2027-01-05": { studies: 2 } } }))).toBe(
      "An estimate: please check",
    );
  });
});
