import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { listGroup } from "@/utils/records/collections";
import { buildMonthThumbnailPaths } from "@/utils/reports/month-thumbnail";

const days = { "2027-01-01": { minutes: 240 }, "2027-01-05": { minutes: 30 }, "2027-01-06": { videos: 1 } };
const dayEntries = listGroup(createRecordsFixture({ days }), "days", "2027-01");

test("draws one square for each day, in the path of its shade", () => {
  const paths = buildMonthThumbnailPaths("2027-01", dayEntries, 0);
  const squareCounts = Object.fromEntries([...paths].map(([shade, pathData]) => [shade, pathData.match(/M/g).length]));
  expect(squareCounts).toEqual({ 0: 29, 1: 1, 3: 1 });
});

test.each([
  [0, "M62 2h6v6h-6z"],
  [1, "M50 2h6v6h-6z"],
])("puts Friday the 1st in its column when the first weekday is %i", (firstWeekday, expectedPathData) => {
  expect(buildMonthThumbnailPaths("2027-01", dayEntries, firstWeekday).get(3)).toBe(expectedPathData);
});

test("puts Tuesday the 5th in the second row", () => {
  expect(buildMonthThumbnailPaths("2027-01", dayEntries, 0).get(1)).toBe("M26 14h6v6h-6z");
});
