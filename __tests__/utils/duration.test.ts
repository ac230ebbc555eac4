import { parseDuration } from "@/utils/duration";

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
])("parses %s as %i minutes", (text, expectedMinutes) => {
  expect(parseDuration(text)).toBe(expectedMinutes);
});

test.each(["", "12:60", "12:5", "1:2:3", "1.5:30", "1e3", "-1", ".", "twelve"])("rejects %j", (text) => {
  expect(parseDuration(text)).toBeUndefined();
});
