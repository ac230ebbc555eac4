import { TODAY } from "@/__tests__/support/test-context";
import { createCalendarStore } from "@/stores/calendar-store";

test("selecting a date of an adjacent month shows that month", () => {
  const { getState } = createCalendarStore(TODAY);
  getState().showDate("2027-02-02");
  expect(getState()).toMatchObject({ visibleMonth: "2027-02", selectedDate: "2027-02-02" });
});

test("moving to another month selects its first day", () => {
  const { getState } = createCalendarStore(TODAY);
  getState().shiftVisibleMonth(-1, TODAY);
  expect(getState()).toMatchObject({ visibleMonth: "2026-12", selectedDate: "2026-12-01" });
});

test("moving to the current month selects today", () => {
  const { getState } = createCalendarStore("2026-12-05");
  getState().shiftVisibleMonth(1, TODAY);
  expect(getState()).toMatchObject({ visibleMonth: "2027-01", selectedDate: TODAY });
});
