import { formatElapsedTime, parseDuration } from "@/utils/common/duration";

test.each([
  ["12", 720],
  ["12:30", 750],
  ["12.5", 750],
  ["12,5", 750],
  ["12.30", 738],
  ["1.33", 80],
  [".5", 30],
  [":45", 45],
  ["600:05", 36_005],
  ["٢", 120],
  ["２", 120],
  ["١٫٥", 90],
  ["１２：３０", 750],
  ["12h", 720],
  ["12h30", 750],
  [" 1 H 05 min ", 65],
  ["45 min", 45],
  ["1,5 Std.", 90],
  ["2 Std. 15 Min.", 135],
])("parses %s as %i minutes", (text, expectedMinutes) => {
  expect(parseDuration(text)).toBe(expectedMinutes);
});

test.each(["", "12:60", "12:5", "12:305", "12h60", "h", "²", "1:2:3", "1.5:30", "1e3", "-1", ".", "twelve"])(
  "rejects %j",
  (text) => {
    expect(parseDuration(text)).toBeUndefined();
  },
);

test.each([
  [59_999, "0:00:59"],
  [3_725_000, "1:02:05"],
])("formats %i ms of elapsed time as %s", (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});
