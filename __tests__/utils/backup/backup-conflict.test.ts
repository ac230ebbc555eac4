import { findConflictCause } from "@/utils/backup/backup-conflict";

const DEVICE = { installId: "this-install", lastBackup: { id: "restored-backup" } };

test.each([
  [{ installId: "other-install", id: "unknown-backup", sizeBytes: 100 }, "otherInstall"],
  [{ installId: "other-install", id: "restored-backup", sizeBytes: 100 }, undefined],
  [{ installId: "this-install", id: "unknown-backup", sizeBytes: 200 }, undefined],
  [{ installId: "this-install", id: "unknown-backup", sizeBytes: 201 }, "muchLarger"],
])("the conflict of a 100-byte snapshot with the latest backup %j is %s", (latest, expectedCause) => {
  expect(findConflictCause(latest, 100, DEVICE)).toBe(expectedCause);
});
