import {
  changeRecords,
  createBackupContext,
  getDeviceState,
  RECORDS,
  restartBackupContext,
} from "@/__tests__/support/backup-context";
import { createBackupServer } from "@/__tests__/support/backup-server";
import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { markSent } from "@/__tests__/support/report-fixtures";
import { postponeBackupPrompt, setAutomaticBackup } from "@/services/backup/automatic-backup";
import { saveBackupFile } from "@/services/backup/backup-file";
import { backUpToServer } from "@/services/backup/manual-backup";
import { restoreLatestBackup } from "@/services/backup/restore";
import { updateSettings } from "@/services/settings";
import { startTimer } from "@/services/timer";
import { findBackupPrompt } from "@/utils/backup/backup-schedule";

let context;

beforeEach(async () => {
  context = await createBackupContext(await createBackupServer());
});

const findPrompt = (today) => findBackupPrompt(context.recordStore.getState(), today);
const setDate = (date) => context.adapters.clock.setNow(`${date}T12:00`);

async function backUpAndDeclineAutomatic() {
  await backUpToServer(context);
  await setAutomaticBackup(context, false);
}

function sendReport() {
  const sentAt = context.adapters.clock.getNow();
  return context.recordStore.commitChange((records) => ({ ok: true, records: markSent(records, "2026-12", sentAt) }));
}

test("is hidden on a phone with settings and no records", async () => {
  await updateSettings(context, { appearance: "dark" });
  expect(findPrompt("2027-03-01")).toBeUndefined();
});

test("is hidden on the day of the first record, however old the settings are", async () => {
  await updateSettings(context, { appearance: "dark" });
  setDate("2027-03-01");
  await changeRecords(context);
  expect(findPrompt("2027-03-01")).toBeUndefined();
});

describe("after a change on 21 January", () => {
  beforeEach(() => changeRecords(context));

  test.each([
    ["2027-01-27", undefined],
    ["2027-01-28", "unsavedChanges"],
  ])("on %s, after a restart, is %s", async (today, expectedKind) => {
    context = await restartBackupContext(context);
    expect(findPrompt(today)).toBe(expectedKind);
  });

  test("is not delayed by a later change", async () => {
    setDate("2027-01-27");
    await changeRecords(context);
    expect(findPrompt("2027-01-28")).toBe("unsavedChanges");
  });

  test("returns a week after it was put off", async () => {
    setDate("2027-02-01");
    await postponeBackupPrompt(context);
    expect([findPrompt("2027-02-07"), findPrompt("2027-02-08")]).toEqual([undefined, "unsavedChanges"]);
  });

  test("counts a backup to a file", async () => {
    await saveBackupFile(context, "Save");
    expect(findPrompt("2027-03-01")).toBeUndefined();
  });

  test("does not count a file that the user says was not saved", async () => {
    await (await saveBackupFile(context, "Save")).undo();
    expect(findPrompt("2027-03-01")).toBe("unsavedChanges");
  });

  test("offers automatic backups after a backup", async () => {
    await backUpToServer(context);
    expect(findPrompt("2027-01-21")).toBe("automaticOffer");
  });

  test("counts the week from the first change after a backup", async () => {
    await backUpAndDeclineAutomatic();
    setDate("2027-03-01");
    await changeRecords(context);
    expect([findPrompt("2027-03-07"), findPrompt("2027-03-08")]).toEqual([undefined, "unsavedChanges"]);
  });

  test("does not count the timer as a change", async () => {
    await backUpAndDeclineAutomatic();
    await startTimer(context);
    expect(findPrompt("2027-03-01")).toBeUndefined();
  });

  test("does not count a restore as a change", async () => {
    await backUpAndDeclineAutomatic();
    await restoreLatestBackup(context);
    expect(findPrompt("2027-03-01")).toBeUndefined();
  });

  test("counts a change between a restore and its undo", async () => {
    await backUpAndDeclineAutomatic();
    const { undo } = await restoreLatestBackup(context);
    await changeRecords(context);
    await undo();
    expect(findPrompt("2027-03-01")).toBe("unsavedChanges");
  });
});

describe("after a report is sent", () => {
  test("appears at once, although it was put off earlier", async () => {
    await postponeBackupPrompt(context);
    setDate("2027-01-22");
    await sendReport();
    expect(findPrompt("2027-01-22")).toBe("reportSent");
  });

  test.each([postponeBackupPrompt, backUpAndDeclineAutomatic])("is hidden by %p", async (answerPrompt) => {
    await sendReport();
    await answerPrompt(context);
    await changeRecords(context);
    expect(findPrompt("2027-01-21")).toBeUndefined();
  });
});

describe("with the records of version 1.0", () => {
  const createRecords = (createdAt) => {
    const records = createRecordsFixture({
      days: { "2026-12-05": { minutes: 60, updatedAt: "2026-12-05T12:00:00Z" } },
    });
    const lastBackup = createdAt && { id: crypto.randomUUID(), createdAt, counts: {} };
    return { ...records, device: { ...records.device, lastBackup } };
  };

  test.each([
    [undefined, "unsavedChanges"],
    ["2026-12-01T12:00:00Z", "unsavedChanges"],
    ["2027-01-25T12:00:00Z", undefined],
  ])("and a last backup at %s, is %s", (createdAt, expectedKind) => {
    expect(findBackupPrompt(createRecords(createdAt), "2027-02-01")).toBe(expectedKind);
  });
});

test("writes the device state only for the first change", async () => {
  context = await createBackupContext(undefined, { records: RECORDS });
  await changeRecords(context);
  const device = getDeviceState(context);
  await changeRecords(context);
  expect(getDeviceState(context)).toBe(device);
});
