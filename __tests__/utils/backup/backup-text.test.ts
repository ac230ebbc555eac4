import { TODAY } from "@/__tests__/support/test-context";
import { setTimeZone } from "@/__tests__/support/time-zones";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import {
  calculateBackupAgeDays,
  describeBackupAge,
  describeCounts,
  describeCreationTime,
} from "@/utils/backup/backup-text";

test.each([
  ["2027-01-23T12:00:00Z", "Backed up today"],
  ["2027-01-21T00:00:00Z", "Backed up today"],
  ["2027-01-20T23:59:00Z", "Backed up yesterday"],
  ["2027-01-09T12:00:00Z", "Backed up 12 days ago"],
])("on 21 January 2027, describes a backup of %s as %j", (createdAt, expectedText) => {
  expect(describeBackupAge(ENGLISH_TRANSLATOR, calculateBackupAgeDays(createdAt, TODAY))).toBe(expectedText);
});

test("counts the reports of a publisher who logs no days", () => {
  expect(describeCounts(ENGLISH_TRANSLATOR, { calls: 0, days: 0, monthlyReports: 12 })).toMatch(
    /^0\scalls, 12\sreports$/,
  );
});

test("gives the creation time in the phone's time zone", () => {
  setTimeZone("Pacific/Auckland");
  expect(describeCreationTime(ENGLISH_TRANSLATOR, { createdAt: "2027-01-20T20:00:00Z" })).toMatch(
    /^Jan 21, 2027, 9:00\sAM$/,
  );
});
