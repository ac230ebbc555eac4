import { calculateJanuaryProgress } from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { describePace, describeRemainingTime, describeRoleGoal } from "@/utils/goals/goal-text";

test.each([
  [2145, "2027-01-21", "1:53 ahead"],
  [2032, "2027-01-21", "On track"],
  [2940, "2027-01-31", "1:00 behind"],
  [2940, "2027-02-01", undefined],
  [0, "2026-12-31", undefined],
])("the pace of %i minutes in January, seen on %s, is %s", (minutes, today, expectedText) => {
  expect(describePace(ENGLISH_TRANSLATOR, calculateJanuaryProgress({ minutes }, { today }))?.text).toBe(expectedText);
});

test.each([
  [2033, "success"],
  [2032, "success"],
  [2031, "warning"],
])("warns only of a pace that is behind: %i of 2032 expected minutes has the tone %s", (minutes, expectedTone) => {
  expect(describePace(ENGLISH_TRANSLATOR, calculateJanuaryProgress({ minutes })).tone).toBe(expectedTone);
});

test.each([
  [{ minutes: 1905, creditMinutes: 240 }, TODAY, "14:15 to go, counting 4:00 credit"],
  [{ minutes: 3100 }, TODAY, "Goal reached"],
  [{ minutes: 2940 }, "2027-02-01", "1:00 under the goal"],
])("describes %j on %s as %s", (totals, today, expectedText) => {
  expect(describeRemainingTime(ENGLISH_TRANSLATOR, calculateJanuaryProgress(totals, { today }))).toBe(expectedText);
});

test.each([
  ["publisher", "No hour goal"],
  ["auxiliaryPioneer", "30 or 15 hours a month"],
  ["regularPioneer", "50 hours a month"],
  ["specialPioneer", "100 hours a month"],
  ["personalGoal", "Your own goal, with no hours to hand in"],
])("the goal of the role %s is %j", (role, expectedText) => {
  expect(describeRoleGoal(ENGLISH_TRANSLATOR, role)).toBe(expectedText);
});
