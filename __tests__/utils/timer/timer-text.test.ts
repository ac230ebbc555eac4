import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { describeTimerParts } from "@/utils/timer/timer-text";

test.each([
  [30, 45, "Added 1:15 over 2 days"],
  [0, 45, "Added 0:45 to Jan 21"],
  [0, 0, "Timer stopped. No time was added."],
])("confirms %i minutes before midnight and %i after as %j", (firstMinutes, secondMinutes, expectedText) => {
  const parts = [
    { date: "2027-01-20", minutes: firstMinutes },
    { date: "2027-01-21", minutes: secondMinutes },
  ];
  expect(describeTimerParts(ENGLISH_TRANSLATOR, parts)).toBe(expectedText);
});
