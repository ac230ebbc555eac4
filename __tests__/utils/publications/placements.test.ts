import { setPlacementCount } from "@/utils/publications/placements";

test.each([
  [3, { "book-bible": 1, "tract-prayers": 3 }],
  [0, { "book-bible": 1 }],
])("setting the count of one title to %i gives %j", (count, expectedPlacements) => {
  expect(setPlacementCount({ "book-bible": 1, "tract-prayers": 2 }, "tract-prayers", count)).toEqual(
    expectedPlacements,
  );
});
