import { screen } from "@testing-library/react-native";

import { fillField, pickDateTime, pressElements } from "@/__tests__/support/render-app";
import { openCall } from "@/__tests__/support/render-call";
import { TODAY } from "@/__tests__/support/test-context";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";

test.each([
  [TODAY, true],
  ["2027-01-05", true],
  ["2026-11-06", false],
])("defaults Count as return visit on %s to %s", async (date, isChecked) => {
  await openCall({ days: { "2027-01-05": { minutes: 60 } } });
  await pressElements("add-visit-button");
  await pickDateTime("visit-date", `${date}T12:00`);
  expect(screen.getByRole("switch", { checked: isChecked })).toBeOnTheScreen();
});

test("counts today's not-at-home when it is changed to a return visit", async () => {
  await openCall();
  await pressElements("not-at-home-button", "visit-row", "outcome-returnVisit");
  expect(screen.getByRole("switch")).toBeChecked();
});

test("keeps a stored return visit uncounted", async () => {
  await openCall({ visits: [{ countAsReturnVisit: false }] });
  await pressElements("visit-row");
  expect(screen.getByRole("switch")).not.toBeChecked();
});

test("counts the first visit of a day whose timer is still running", async () => {
  await openCall();
  await pressElements("back-button", "tab-calendar", "timer-start", "tab-calls", "call-row");
  await pressElements("add-visit-button", "save-button", "back-button", "tab-calendar");
  expect(screen.getByTestId("timer-stop")).toBeOnTheScreen();
  expect(screen.getByTestId("day-summary")).toHaveTextContent("1 return visit");
});

test("shows one return visit on every screen for three attempts with one answered", async () => {
  await openCall({ visits: [{ outcome: "notAtHome" }, { outcome: "notAtHome" }] });
  await pressElements("add-visit-button", "save-button", "back-button", "tab-calendar");
  expect(screen.getByTestId(`day-cell-${TODAY}`)).toHaveAccessibleName(/, 1 return visit\b/);
  expect(screen.getByTestId("day-summary")).toHaveTextContent("1 return visit");
  expect(screen.getByTestId("month-returnVisits")).toHaveTextContent("1");
  await pressElements("tab-reports");
  for (const unit of ["day", "month", "year"]) {
    await pressElements(`report-unit-${unit}`);
    expect(screen.getByTestId("report-return-visits")).toHaveTextContent("1");
  }
});

test("previews the figures that the visit will add", async () => {
  await openCall();
  await pressElements(
    "add-visit-button",
    "outcome-study",
    "add-placement-button",
    "placement-book-bible",
    "picker-done",
  );
  expect(screen.getByText("1 placement · 1 return visit · 1 study")).toBeOnTheScreen();
});

test("names the count that would exceed 999", async () => {
  await openCall({ days: { [TODAY]: { returnVisits: 999 } } });
  await pressElements("add-visit-button", "save-button");
  expect(screen.getByText("Return visits on Jan 21 can't be more than 999.")).toBeOnTheScreen();
});

test("lists a recent title first and marks that the person has it", async () => {
  await openCall({ visits: [{ placements: { "tract-prayers": 1 } }] });
  await pressElements("add-visit-button", "add-placement-button");
  expect(screen.getByTestId("placement-picker")).toHaveTextContent(
    /Recent.*Is Anyone Listening to Our Prayers\?Already has this.*Books/,
  );
});

test("adds a title without losing the unsaved visit", async () => {
  await openCall();
  await pressElements("add-visit-button");
  await fillField("visit-notes-input", "Asked about prayer");
  await pressElements("add-placement-button", "picker-new-title");
  await fillField("publication-title-input", "Sample Study Guide");
  await pressElements("sheet-save", "picker-done", "save-button");
  expect(screen.getByTestId("visit-row")).toHaveTextContent(/Asked about prayer.*Sample Study Guide/);
});

describe("a hidden title", () => {
  const hiddenBook = { ...getPublicationCatalog({}).get("book-bible"), hidden: true };

  beforeEach(() => openCall({ publications: [hiddenBook], visits: [{ placements: { "book-bible": 1 } }] }));

  test("is shown in the history", () => {
    expect(screen.getByText(hiddenBook.title)).toBeOnTheScreen();
  });

  test("is omitted from the picker", async () => {
    await pressElements("add-visit-button", "add-placement-button");
    expect(screen.queryByText(hiddenBook.title)).toBeNull();
  });
});

test("deletes a visit from its editor", async () => {
  await openCall({ visits: [{}] });
  await pressElements("visit-row", "delete-visit-button");
  expect(screen.getByText(/No visits yet/)).toBeOnTheScreen();
});
