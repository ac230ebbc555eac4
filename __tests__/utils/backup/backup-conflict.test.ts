import { findConflictCause, findFullerBackup } from "@/utils/backup/backup-conflict";

const DEVICE = { installId: "this-install", lastBackup: { id: "restored-backup" } };

test.each([
  [{ installId: "other-install", id: "unknown-backup", sizeBytes: 50 }, "otherInstall"],
  [{ installId: "other-install", id: "unknown-backup", sizeBytes: 49 }, "smallerOtherInstall"],
  [{ installId: "other-install", id: "unknown-backup", sizeBytes: 90, recordCount: 0 }, "smallerOtherInstall"],
  [{ installId: "other-install", id: "restored-backup", sizeBytes: 100 }, undefined],
  [{ installId: "this-install", id: "unknown-backup", sizeBytes: 200 }, undefined],
  [{ installId: "this-install", id: "unknown-backup", sizeBytes: 201 }, "muchLarger"],
])("the conflict of a 100-byte snapshot with the latest backup %j is %s", (latest, expectedCause) => {
  expect(findConflictCause([latest], { sizeBytes: 100, recordCount: 1 }, DEVICE)).toBe(expectedCause);
});

test.each([
  [[0], undefined],
  [[undefined], "emptyPhone"],
  [[0, 1], "emptyPhone"],
])("the conflict of an empty phone with backups of %j records is %s", (recordCounts, expectedCause) => {
  const backups = recordCounts.map((recordCount) => ({ installId: "this-install", sizeBytes: 100, recordCount }));
  expect(findConflictCause(backups, { sizeBytes: 100, recordCount: 0 }, DEVICE)).toBe(expectedCause);
});

test("finds the most recent earlier backup of over twice the size", () => {
  const backups = [900, 100, 200, 201, 800].map((sizeBytes, id) => ({ id, sizeBytes }));
  expect(findFullerBackup(backups, backups[1])).toBe(backups[3]);
});
