import { CALL_ID, createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { changeReport, createPioneerRecords } from "@/__tests__/support/report-fixtures";
import { createTestContext, restartContext, TODAY } from "@/__tests__/support/test-context";
import { deleteCall, purgeDeletedCalls } from "@/services/calls";
import { deliverReport } from "@/services/report-delivery";
import { applyFigureEdits } from "@/services/reports";
import { adjustBibleStudies, markReportSent, recordFirstUse, saveReportAnswers } from "@/services/submission";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { putCallLink } from "@/utils/records/call-links";
import { getReportDestination } from "@/utils/reports/report-destination";
import { buildSubmissionReport } from "@/utils/reports/submission-report";

const MONTH = "2027-01";
const MESSAGE = { subject: "Report", body: "Hours: 2" };

const getReport = ({ recordStore }) => buildSubmissionReport(recordStore.getState(), MONTH);
const editDay = (context, figure, difference, date = TODAY) =>
  applyFigureEdits(context, [{ date, figure, difference }]);
const markSent = (context) => markReportSent(context, MONTH, getReport(context).figures);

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

  test("two steps of Bible studies that start together both count", async () => {
    const context = await createTestContext();
    await Promise.all([adjustBibleStudies(context, MONTH, 1), adjustBibleStudies(context, MONTH, 1)]);
    expect(getReport(context).figures.bibleStudies).toBe(2);
  });

  test("deleting a student's call changes no report", async () => {
    const calls = [createCallFixture(), createCallFixture({ id: "call-2" })];
    const visits = [{ outcome: "study" }, { outcome: "study", callId: "call-2", date: "2027-01-05" }];
    const context = await createTestContext({ records: createRecordsFixture({ calls, visits }) });
    await deleteCall(context, CALL_ID);
    await purgeDeletedCalls(context);
    expect(getReport(context).figures.bibleStudies).toBe(2);
  });

  test("deleting the call of a student who was only linked changes no report", async () => {
    const calls = [createCallFixture(), createCallFixture({ id: "call-2" })];
    const days = { "2027-01-05": { studies: 1 } };
    const records = createRecordsFixture({ calls, days, visits: [{ outcome: "study", callId: "call-2" }] });
    const context = await createTestContext({
      records: putCallLink(records, { date: "2027-01-05", callId: CALL_ID, isManual: true }),
    });
    await deleteCall(context, CALL_ID);
    await purgeDeletedCalls(context);
    expect(getReport(context).figures.bibleStudies).toBe(2);
  });
});

describe("status", () => {
  test("stays sent after a restart", async () => {
    const context = await createTestContext();
    await markSent(context);
    expect(getReport(await restartContext(context)).status).toBe("sent");
  });

  test.each([
    ["minutes", 60, "changed"],
    ["creditMinutes", 60, "changed"],
    ["studies", 1, "changed"],
    ["minutes", 10, "sent"],
    ["tract", 1, "sent"],
  ])("of a pioneer, after %s rise by %i, is %s", async (figure, difference, expectedStatus) => {
    const context = await createTestContext({ records: createPioneerRecords({ [MONTH]: { minutes: 60 } }) });
    await markSent(context);
    await editDay(context, figure, difference);
    expect(getReport(context).status).toBe(expectedStatus);
  });

  test("of a publisher stays sent when her hours change", async () => {
    const context = await createTestContext({ records: createRecordsFixture({ days: { [TODAY]: { minutes: 60 } } }) });
    await markSent(context);
    await editDay(context, "minutes", 120);
    expect(getReport(context).status).toBe("sent");
  });

  test("is changed when an earlier month's remainder changes the hours", async () => {
    const context = await createTestContext({ records: createPioneerRecords({ [MONTH]: { minutes: 50 } }) });
    await markSent(context);
    await editDay(context, "minutes", 10, "2026-12-05");
    expect(getReport(context).status).toBe("changed");
  });

  test("undoing the mark keeps comments saved in between", async () => {
    const context = await createTestContext();
    const { undo } = await markSent(context);
    await saveReportAnswers(context, MONTH, { comments: "Away" });
    await undo();
    expect(getReport(context)).toMatchObject({ status: "notSent", figures: { comments: "Away" } });
  });
});

describe("a report that version 1.0 sent with 1 Bible study for two linked students", () => {
  function createUpgradedContext() {
    const dates = { "call-1": "2027-01-05", "call-2": "2027-01-12" };
    const records = Object.entries(dates).reduce(
      (linked, [callId, date]) => putCallLink(linked, { date, callId, isManual: true }),
      createRecordsFixture({
        calls: Object.keys(dates).map((id) => createCallFixture({ id })),
        days: { "2027-01-05": { studies: 1 }, "2027-01-12": { studies: 1 } },
      }),
    );
    const submission = {
      sentAt: "2027-01-20T12:00:00.000Z",
      figures: { hasParticipated: true, bibleStudies: 1, comments: "" },
      totals: calculateMonthTotals(records, MONTH),
    };
    return createTestContext({ records: changeReport(records, MONTH, { submission }) });
  }

  test("stays sent with that number", async () => {
    expect(getReport(await createUpgradedContext())).toMatchObject({ status: "sent", figures: { bibleStudies: 1 } });
  });

  test("stays sent when it is sent again", async () => {
    const context = await createUpgradedContext();
    await markSent(context);
    expect(getReport(context).status).toBe("sent");
  });

  test("can be corrected to 2", async () => {
    const context = await createUpgradedContext();
    await adjustBibleStudies(context, MONTH, 1);
    expect(getReport(context)).toMatchObject({ status: "changed", figures: { bibleStudies: 2 } });
  });

  test("follows the records once the month's studies change", async () => {
    const context = await createUpgradedContext();
    await editDay(context, "studies", 3);
    expect(getReport(context).figures.bibleStudies).toBe(3);
  });
});

test.each([
  ["a new install", {}, MONTH],
  ["a later launch", { settings: { firstUseMonth: "2026-11" } }, "2026-11"],
  ["a first launch with the clock set forward", { settings: { firstUseMonth: "2030-01" } }, MONTH],
  ["version 1.0 records", { days: { "2026-11-05": { minutes: 60 } } }, undefined],
])("stores the month of the first use after %s", async (_title, fixture, expectedMonth) => {
  const context = await createTestContext({ records: createRecordsFixture(fixture) });
  await recordFirstUse(context);
  expect(context.recordStore.getState().settings.firstUseMonth).toBe(expectedMonth);
});

describe("delivery", () => {
  test("an e-mail address saved by version 1.0 is the destination", () => {
    const { settings } = createRecordsFixture({ settings: { reportRecipient: "secretary@example.org" } });
    expect(getReportDestination(settings)).toMatchObject({ channel: "mail", address: "secretary@example.org" });
  });

  test.each([
    ["secretary@example.org", ["secretary@example.org"]],
    ["", []],
  ])("with the address %j, an e-mail goes to %j", async (address, recipients) => {
    const context = await createTestContext();
    await deliverReport(context, { channel: "mail", address }, MESSAGE);
    expect(context.adapters.mail.drafts).toEqual([{ ...MESSAGE, recipients, attachmentUris: [] }]);
  });

  test.each(["sent", "cancelled", "unknown"])("a text message reports the outcome %s", async (outcome) => {
    const context = await createTestContext();
    context.adapters.textMessages.outcome = outcome;
    expect(await deliverReport(context, { channel: "text", address: "5550142" }, MESSAGE)).toEqual({
      ok: true,
      outcome,
    });
  });

  test.each(["mail", "text"])("%s falls back to the share sheet on a phone that cannot send it", async (channel) => {
    const context = await createTestContext();
    context.adapters.mail.hasAccount = false;
    context.adapters.textMessages.isAvailable = false;
    await deliverReport(context, { channel, address: "" }, MESSAGE);
    expect(context.adapters.sharing.sharedTexts).toEqual([MESSAGE]);
  });
});
