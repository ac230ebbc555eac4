import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { listUsedPublicationIds } from "@/utils/publications/publication-usage";

test("orders publications by their latest use, whatever the order of entry", () => {
  const days = {
    "2027-01-10": { placements: { "book-bible": 1 } },
    "2027-01-20": { placements: { "tract-prayers": 1 } },
    "2027-01-05": { placements: { "tract-prayers": 1 } },
  };
  expect(listUsedPublicationIds(createRecordsFixture({ days }))).toEqual(["tract-prayers", "book-bible"]);
});
