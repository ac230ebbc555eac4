import { createPioneerRecords, createRoleChange } from "@/__tests__/support/report-fixtures";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { applyReportChanges, buildSubmissionReport, createSubmissionChanges } from "@/utils/reports/submission-report";
import { listSubmissionNotes } from "@/utils/reports/submission-text";

test.each([
  ["2026-07", "20 min carry to August"],
  ["2026-08", "20 min from July · 20 min don't carry into September"],
  ["2026-09", "5 min carry over if you pioneer again before September"],
])("the note on carried minutes for %s is %j", (month, expectedNote) => {
  const roleChanges = [createRoleChange("2026-07"), createRoleChange("2026-10", "publisher", 0)];
  const records = createPioneerRecords({ "2026-07": { minutes: 20 }, "2026-09": { minutes: 5 } }, { roleChanges });
  expect(listSubmissionNotes(ENGLISH_TRANSLATOR, month, buildSubmissionReport(records, month))).toEqual([expectedNote]);
});

describe("notes", () => {
  const records = createPioneerRecords({ "2027-01": { minutes: 120 } });
  const submissionChanges = createSubmissionChanges(records, "2027-01", new Date("2027-02-01T18:30"));

  function listNotes(changes) {
    const report = buildSubmissionReport(applyReportChanges(records, "2027-01", changes).records, "2027-01");
    return listSubmissionNotes(ENGLISH_TRANSLATOR, "2027-01", report);
  }

  test("an unsent report of whole hours has none", () => {
    expect(listNotes({})).toEqual([]);
  });

  test("include the comments", () => {
    expect(listNotes({ comments: "Ill for a week" })).toEqual(["Comments: Ill for a week"]);
  });

  test("say when the report was sent", () => {
    expect(listNotes(submissionChanges)).toEqual([expect.stringMatching(/^Sent Feb 1, 6:30\sPM$/)]);
  });

  test("list the sent figures of a report that has changed since", () => {
    expect(listNotes({ ...submissionChanges, bibleStudies: 3 })).toEqual([
      expect.stringContaining("(Shared: Yes · Bible studies: 0 · Hours: 2)"),
    ]);
  });
});
