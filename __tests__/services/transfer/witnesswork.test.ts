import { setTimeZone } from "@/__tests__/support/time-zones";
import { convertContent, importIntoEmptyStore } from "@/__tests__/support/transfer";
import {
  CONTACT,
  createConversation,
  createTimeEntry,
  createWitnessWorkBackup,
  lockWitnessWorkBackup,
} from "@/__tests__/support/transfer-files";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { listLabelledCredits } from "@/utils/records/credit-labels";
import { buildSubmissionReport } from "@/utils/reports/submission-report";
import { unlockBackup } from "@/utils/transfer/witnesswork/unlock-backup";

const importBackup = (parts) => importIntoEmptyStore(JSON.stringify(createWitnessWorkBackup(parts)));
const convertBackup = (parts) => convertContent(JSON.stringify(createWitnessWorkBackup(parts)));

describe("time", () => {
  test.each([
    ["America/Chicago", "2026-12-01T03:30:00.000Z"],
    ["Pacific/Auckland", "2026-11-30T12:00:00.000Z"],
  ])("in %s, %s is on November 30", async (timeZone, instant) => {
    setTimeZone(timeZone);
    expect((await importBackup({ entries: [createTimeEntry(instant, 1, 0)] })).days[0].date).toBe("2026-11-30");
  });

  test.each([
    [{ credit: true, categoryId: "hall" }, "Hall repairs"],
    [{ credit: true, tag: "Bethel" }, "Bethel"],
    [{ ldc: true }, "LDC"],
  ])("labels the credit of %j", async (fields, label) => {
    const { records } = await importBackup({ entries: [createTimeEntry("2026-11-14", 2, 0, fields)] });
    expect(listLabelledCredits(records, "2026-11")).toEqual([{ label, minutes: 120 }]);
  });

  test("carries minutes once", async () => {
    const entries = [
      createTimeEntry("2026-11-14", 10, 40),
      createTimeEntry("2026-11-30", 0, -40, { rollover: true }),
      createTimeEntry("2026-12-01", 0, 40, { rollover: true }),
      createTimeEntry("2026-12-05", 5, 0),
    ];
    const { records } = await importBackup({ entries, preferencesStore: { role: "regularPioneer" } });
    expect(buildSubmissionReport(records, "2026-12").reportedHours).toMatchObject({ hours: 5, remainderMinutes: 40 });
  });

  test("reports a corrupt entry", async () => {
    const { problems } = await convertBackup({ entries: [{ id: "x", hours: 1, minutes: 0 }] });
    expect(problems).toEqual([{ cause: "invalidRecord", source: "x", column: "date" }]);
  });
});

describe("people", () => {
  const STUDIES = ["2026-11-07", "2026-11-14"].map((date) => createConversation(date, { isBibleStudy: true }));

  test("keeps the e-mail and custom fields in the notes", async () => {
    const contact = { ...CONTACT, email: "mina@example.com", customFields: { "field-1": "Korean", Pets: "Dog" } };
    const { calls } = await importBackup({ contacts: [contact] });
    expect(calls[0].notes).toBe("mina@example.com\nLanguage: Korean\nPets: Dog");
  });

  test("counts two studies with one person as one Bible study", async () => {
    const { records } = await importBackup({ conversations: STUDIES });
    expect(buildSubmissionReport(records, "2026-11").figures.bibleStudies).toBe(1);
  });

  test("does not count another publisher's study", async () => {
    const { records } = await importBackup({ conversations: [{ ...STUDIES[0], ownCredit: false }] });
    expect(calculateMonthTotals(records, "2026-11").studies).toBe(0);
  });

  test("leaves out the visits of a deleted contact, and says so", async () => {
    const batch = await convertBackup({ contacts: [], conversations: STUDIES });
    expect(batch).toMatchObject({ figures: [], omissions: { deletedVisits: 2 } });
  });

  test.each([
    ["a requested follow-up", { topic: "Hope" }, [], "2027-02-06"],
    ["a follow-up before a Not at home", { topic: "Hope" }, [{ notAtHome: true }], "2027-02-06"],
    ["an unrequested follow-up of an old file", { topic: "" }, [], undefined],
    ["a dismissed follow-up", { topic: "Hope", dismissed: true }, [], undefined],
    ["a follow-up before a later visit", { topic: "Hope" }, [{}], undefined],
  ])("derives the next visit from %s", async (_description, fields, laterVisits, expectedDate) => {
    const followUp = { date: "2027-02-06T10:00:00.000Z", notifyMe: false, ...fields };
    const conversations = [
      createConversation("2026-11-07", { followUp }),
      ...laterVisits.map((visit) => createConversation("2026-11-14", visit)),
    ];
    expect((await importBackup({ conversations })).calls[0].nextVisit).toBe(expectedDate);
  });
});

test("brings the roles by month", async () => {
  const preferencesStore = {
    roleHistory: { initial: "publisher", changes: { "2026-10": "regularAuxiliary", "2026-11": "regularPioneer" } },
    publisherHours: { regularAuxiliary: 15, regularPioneer: 50 },
  };
  expect((await importBackup({ preferencesStore })).records.settings.roleChanges).toEqual([
    { month: "2026-10", role: "auxiliaryPioneer", goalHours: 15 },
    { month: "2026-11", role: "regularPioneer", goalHours: 50 },
  ]);
});

describe("containers", () => {
  const BACKUP = createWitnessWorkBackup();
  const LOCKED = lockWitnessWorkBackup(BACKUP, "café by the gate");

  test("reads a portable export", async () => {
    const portable = { format: "witnesswork-portable-export", version: 1, local: { backupStores: BACKUP } };
    expect((await convertContent(JSON.stringify(portable))).calls).toHaveLength(1);
  });

  test("unlocks with a password whose accent is decomposed", async () => {
    const result = await unlockBackup(LOCKED, "café by the gate".normalize("NFD"));
    expect(result.source.backup.contactStore.contacts).toEqual([CONTACT]);
  });

  test("rejects a wrong password", async () => {
    expect(await unlockBackup(LOCKED, "tea")).toEqual({ ok: false, reason: "wrongPassword" });
  });

  test.each([
    ["an account lock", JSON.stringify({ ...LOCKED, lock: "account", kdf: undefined }), "accountLocked"],
    ["an excessive key cost", JSON.stringify({ ...LOCKED, kdf: { ...LOCKED.kdf, m: 2 ** 20 } }), "corrupt"],
    ["a later version", JSON.stringify({ ...BACKUP, version: 2 }), "newerFormat"],
    ["a truncated file", JSON.stringify(BACKUP).slice(0, 80), "corrupt"],
  ])("rejects %s", async (_description, text, reason) => {
    expect(await convertContent(text)).toEqual({ ok: false, reason });
  });
});
