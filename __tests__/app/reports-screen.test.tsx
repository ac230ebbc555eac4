import { fireEvent, screen } from "@testing-library/react-native";

import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { advanceTimers, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { createPioneerRecords, createRoleChange } from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";

async function renderReports(records = createRecordsFixture(), unit = "month") {
  const app = await renderApp({ records });
  await pressElements("tab-reports", `report-unit-${unit}`);
  return app;
}

async function submitFigure(testId, text) {
  await pressElements(testId);
  await fillField(`${testId}-input`, text);
  await pressElements("report-edit-save");
}

describe("totals and goals", () => {
  test("shows no goal to a publisher", async () => {
    await renderReports(createRecordsFixture({ days: { [TODAY]: { minutes: 200 } } }));
    expect(screen.getByText("1 day in the ministry")).toBeOnTheScreen();
    expect(screen.queryByRole("progressbar")).toBeNull();
  });

  test("shows a write that was made on another tab", async () => {
    await renderReports();
    await pressElements("tab-calendar", "day-preset-120", "tab-reports");
    expect(screen.getByTestId("report-hours")).toHaveTextContent("2:00");
  });

  test("shows both figures and the reason when the credit cap applies", async () => {
    await renderReports(createPioneerRecords({ "2027-01": { minutes: 30 * 60, creditMinutes: 40 * 60 } }));
    expect(screen.getByTestId("report-total-with-credit")).toHaveTextContent("70:00");
    expect(screen.getByTestId("credit-cap-note")).toHaveTextContent(/55:00 of 70:00 counts .* up to 55 hours/);
  });

  test("explains a year goal that covers only some months", async () => {
    const totalsByMonth = { "2026-12": { minutes: 600 }, "2027-01": { minutes: 60 } };
    await renderReports(createPioneerRecords(totalsByMonth, { roleChanges: [createRoleChange("2027-01")] }), "year");
    expect(screen.getByTestId("goal-months-note")).toHaveTextContent(/1:00 of 400 hours/);
  });

  test("the Year view asks for the first past month that has a goal and no time", async () => {
    await renderReports(createPioneerRecords({ "2026-09": { minutes: 600 } }), "year");
    expect(screen.getByText(/^Nothing is logged for October/)).toBeOnTheScreen();
  });

  test("Earlier months stores a month's total and says that it has no days", async () => {
    await renderReports(createPioneerRecords({}), "year");
    await pressElements("empty-month-open");
    await fillField("month-total-2026-09-minutes", "52");
    await pressElements("sheet-save");
    expect(screen.getByTestId("undated-note")).toHaveTextContent("Includes 52:00 on no particular day.");
  });

  test("a month shows its own role", async () => {
    await renderReports(createPioneerRecords({}, { roleChanges: [createRoleChange("2027-01")] }));
    await pressElements("report-period-previous");
    expect(screen.getByTestId("report-name-and-goal")).toHaveTextContent(/Publisher/);
  });

  test("the Year view asks for no hours when the goal starts in the current month", async () => {
    await renderReports(createPioneerRecords({}, { roleChanges: [createRoleChange("2027-01")] }), "year");
    expect(screen.queryByTestId("empty-month-open")).toBeNull();
  });

  test("reads the week of the Day view's chart to a screen reader", async () => {
    const days = { "2027-01-16": { minutes: 30 }, "2027-01-17": { minutes: 60 }, [TODAY]: { minutes: 90 } };
    await renderReports(createRecordsFixture({ days, settings: { weekStart: "sunday" } }), "day");
    fireEvent(screen.getByTestId("report-chart"), "layout", { nativeEvent: { layout: { width: 320 } } });
    await advanceTimers();
    expect(screen.getByLabelText("Chart of hours. Jan 17, 1 hour. Jan 21, 1 hour 30 minutes.")).toBeOnTheScreen();
  });
});

describe("inline edits", () => {
  test("shows the parsed hours before saving", async () => {
    await renderReports(createPioneerRecords({ "2027-01": { minutes: 600 } }));
    await pressElements("report-hours");
    await fillField("report-hours-input", "12,5");
    expect(screen.getByTestId("report-edit-preview")).toHaveTextContent("Saves as 12:30 (+2:30)");
  });

  test.each(["report-period-previous", "report-unit-year"])("%s closes the editor", async (testId) => {
    await renderReports();
    await pressElements("report-hours", testId);
    expect(screen.queryByTestId("report-hours-input")).toBeNull();
  });

  test("a Day edit writes to the day entry without a prompt", async () => {
    const { loadStoredFigures } = await renderReports(undefined, "day");
    await submitFigure("report-return-visits", "3");
    expect((await loadStoredFigures()).returnVisits).toBe(3);
  });

  test("a Day placement edit asks only for the kind", async () => {
    const { loadStoredFigures } = await renderReports(undefined, "day");
    await submitFigure("report-placements", "2");
    await pressElements("edit-kind-book");
    expect((await loadStoredFigures()).placements).toEqual({ "other-book": 2 });
  });

  test("a Year placement edit asks for the month, the kind and the day", async () => {
    const { loadStoredFigures } = await renderReports(undefined, "year");
    await submitFigure("report-placements", "4");
    await pressElements("edit-month-2026-10", "edit-kind-tract", "edit-day-2026-10-07");
    expect((await loadStoredFigures("2026-10-07")).placements).toEqual({ "other-tract": 4 });
  });

  test("a decrease enables only the days that have enough time to subtract", async () => {
    await renderReports(
      createRecordsFixture({ days: { "2027-01-05": { minutes: 180 }, "2027-01-06": { minutes: 60 } } }),
    );
    await submitFigure("report-hours", "2");
    expect(screen.getByTestId("edit-day-2027-01-05")).toBeEnabled();
    expect(screen.getByTestId("edit-day-2027-01-06")).toBeDisabled();
  });

  test("a Year decrease larger than any month's total shows the cause", async () => {
    await renderReports(createPioneerRecords({ "2026-12": { minutes: 60 }, "2027-01": { minutes: 60 } }), "year");
    await submitFigure("report-hours", "0");
    expect(screen.getByText(/^That's too much for one month/)).toBeOnTheScreen();
  });

  test("dismissing the day prompt keeps the typed text", async () => {
    await renderReports();
    await submitFigure("report-hours", "2.5");
    await pressElements("sheet-close");
    expect(screen.getByTestId("report-hours-input")).toHaveDisplayValue("2.5");
  });

  test("No particular day takes an increase that no day can", async () => {
    await renderReports(createPioneerRecords({ "2027-01": { minutes: 600 } }));
    await submitFigure("report-hours", "52");
    await pressElements("edit-day-none");
    expect(screen.getByTestId("report-hours")).toHaveTextContent("52:00");
  });

  test("Undo reverses a distributed decrease as a whole", async () => {
    await renderReports(createPioneerRecords({ "2027-01": { minutes: 1800 } }));
    await submitFigure("report-hours", "5");
    await pressElements("distribution-confirm", "undo-button");
    expect(screen.getByTestId("report-hours")).toHaveTextContent("30:00");
  });

  test("2 books and 2 magazines can be set to 0 placements", async () => {
    const days = { [TODAY]: { placements: { "other-book": 2, "other-magazine": 2 } } };
    await renderReports(createRecordsFixture({ days }));
    await submitFigure("report-placements", "0");
    await pressElements("distribution-confirm");
    expect(screen.getByTestId("report-placements")).toHaveTextContent("0");
  });
});

describe("sending the totals", () => {
  test("saves a typed figure first", async () => {
    const { adapters } = await renderReports();
    await pressElements("report-hours");
    await fillField("report-hours-input", "12");
    await pressElements("report-send", "edit-day-2027-01-03");
    expect(adapters.mail.drafts).toMatchObject([{ body: expect.stringContaining("Hours: 12:00") }]);
  });

  test("sends nothing while a typed figure is invalid", async () => {
    const { adapters } = await renderReports();
    await pressElements("report-hours");
    await fillField("report-hours-input", "12:75");
    await pressElements("report-send");
    expect(adapters.mail.drafts).toEqual([]);
  });

  test("Share passes the visible period to the share sheet", async () => {
    const { adapters } = await renderReports(undefined, "year");
    await pressElements("report-period-previous", "report-share");
    expect(adapters.sharing.sharedTexts).toMatchObject([{ subject: "Field service totals: Sep 2025 – Aug 2026" }]);
  });

  test("a failed share shows a message", async () => {
    const { adapters } = await renderReports();
    jest.spyOn(adapters.sharing, "shareText").mockRejectedValue(new Error("no share target"));
    await pressElements("report-share");
    expect(screen.getByTestId("snackbar")).toHaveTextContent(/couldn't be passed to another app/);
  });
});
