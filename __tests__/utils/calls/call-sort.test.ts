import { createCallFixture } from "@/__tests__/support/fixtures";
import { sortCalls } from "@/utils/calls/call-sort";

test("sorts nameless calls by street, then by house number", () => {
  const calls = ["10 Kiln Row", "1 Mill Road", "2 Kiln Row", "9 Kiln Row"].map((address) =>
    createCallFixture({ name: "", address }),
  );
  expect(sortCalls(calls, "name").map(({ address }) => address)).toEqual([
    "2 Kiln Row",
    "9 Kiln Row",
    "10 Kiln Row",
    "1 Mill Road",
  ]);
});

test("sorts the visits of one day by time", () => {
  const calls = [undefined, "16:00", "09:00"].map((time) =>
    createCallFixture({ nextVisit: "2027-01-21", appointment: { time } }),
  );
  expect(sortCalls(calls, "nextVisit").map(({ appointment }) => appointment.time)).toEqual([
    "09:00",
    "16:00",
    undefined,
  ]);
});
