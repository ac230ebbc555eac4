import { CALL_ID, createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createPioneerRecords } from "@/__tests__/support/report-fixtures";
import { createTestContext, getStoredFigures, restartContext, TODAY } from "@/__tests__/support/test-context";
import { deleteCall, purgeDeletedCalls } from "@/services/calls";
import { applyDayEdits, mailReport, saveReportAnswers, setReportSent } from "@/services/reports";
import { buildSubmissionReport } from "@/utils/reports/submission-report";

const MONTH = "2027-01";
const MESSAGE = { subject: "Report", body: "Hours: 2" };

const getReport = ({ recordStore }) => buildSubmissionReport(recordStore.getState(), MONTH);
const editDay = (context, figure, difference, date = TODAY) => applyDayEdits(context, [{ date, figure, difference }]);

describe("day edits", () => {
  test("a placement decrease takes the Other item before a named title", async () => {
    const days = { [TODAY]: { placements: { "tract-prayers": 2, "other-tract": 1, "book-bible": 1 } } };
    const context = await createTestContext({ records: createRecordsFixture({ days }) });
    await editDay(context, "tract", -2);
    expect(getStoredFigures(context).placements).toEqual({ "tract-prayers": 1, "book-bible": 1 });
  });

  test("undo keeps a write made in between", async () => {
    const context = await createTestContext();
    const { undo } = await editDay(context, "minutes", 120);
    await editDay(context, "minutes", 15);
    await undo();
    expect(getStoredFigures(context).minutes).toBe(15);
  });
});

describe("answers", () => {
  test("overrides survive a restart", async () => {
    const context = await createTestContext();
    const answers = { hasParticipated: true, bibleStudies: 2, comments: "By letter" };
    await saveReportAnswers(context, MONTH, answers);
    expect(getReport(await restartContext(context)).figures).toEqual(answers);
  });

  test("an answer that was not overridden follows later day entries", async () => {
    const context = await createTestContext();
    await saveReportAnswers(context, MONTH, { hasParticipated: false, bibleStudies: 0, comments: "Away" });
    await editDay(context, "studies", 1);
    expect(getReport(context).figures).toEqual({ hasParticipated: true, bibleStudies: 1, comments: "Away" });
  });

  test("deleting a student's call changes no report", async () => {
    const calls = [createCallFixture(), createCallFixture({ id: "call-2" })];
    const visits = [{ outcome: "study" }, { outcome: "study", callId: "call-2", date: "2027-01-05" }];
    const context = await createTestContext({ records: createRecordsFixture({ calls, visits }) });
    await deleteCall(context, CALL_ID);
    await purgeDeletedCalls(context);
    expect(getReport(context).figures.bibleStudies).toBe(2);
  });
});

describe("status", () => {
  test("stays sent after a restart", async () => {
    const context = await createTestContext();
    await setReportSent(context, MONTH, true);
    expect(getReport(await restartContext(context)).status).toBe("sent");
  });

  test.each(["minutes", "creditMinutes", "tract", "studies"])("is changed after an edit of %s", async (figure) => {
    const context = await createTestContext({ records: createRecordsFixture({ days: { [TODAY]: { minutes: 60 } } }) });
    await setReportSent(context, MONTH, true);
    await editDay(context, figure, 1);
    expect(getReport(context).status).toBe("changed");
  });

  test("is changed when an earlier month's remainder changes the hours", async () => {
    const context = await createTestContext({ records: createPioneerRecords({ [MONTH]: { minutes: 50 } }) });
    await setReportSent(context, MONTH, true);
    await editDay(context, "minutes", 10, "2026-12-05");
    expect(getReport(context).status).toBe("changed");
  });

  test("undoing the mark keeps comments saved in between", async () => {
    const context = await createTestContext();
    const { undo } = await setReportSent(context, MONTH, true);
    await saveReportAnswers(context, MONTH, { hasParticipated: false, bibleStudies: 0, comments: "Away" });
    await undo();
    expect(getReport(context)).toMatchObject({ status: "notSent", figures: { comments: "Away" } });
  });
});

describe("mail", () => {
  test.each([
    ["secretary@example.org", ["secretary@example.org"]],
    ["", []],
  ])("with the saved recipient %j, addresses the draft to %j", async (reportRecipient, recipients) => {
    const context = await createTestContext({ records: createRecordsFixture({ settings: { reportRecipient } }) });
    await mailReport(context, MESSAGE);
    expect(context.adapters.mail.drafts).toEqual([{ ...MESSAGE, recipients, attachmentUris: [] }]);
  });

  test("falls back to the share sheet without a mail account", async () => {
    const context = await createTestContext();
    context.adapters.mail.hasAccount = false;
    await mailReport(context, MESSAGE);
    expect(context.adapters.sharing.sharedTexts).toEqual([MESSAGE]);
  });
});
