import { screen } from "@testing-library/react-native";

import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { doubleTapElement, emitDeviceEvent, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";

const SENDER_SETTINGS = {
  firstUseMonth: "2027-01",
  publisherName: "Ruth Abara",
  reportChannel: "text",
  reportRecipientName: "Daniel Lee",
  reportRecipientPhone: "555 0142",
};

/** Launches the app on 2 February, when January's report is due. */
function renderDueReport({ days = {}, settings = {}, outcome = "unknown" } = {}) {
  return renderApp({
    now: "2027-02-02T09:00:00",
    records: createRecordsFixture({ days, settings: { ...SENDER_SETTINGS, ...settings } }),
    arrangeAdapters: ({ textMessages }) => void (textMessages.outcome = outcome),
  });
}

const ACTIVE_DAYS = { "2027-01-05": { minutes: 120 } };

test("a double tap on Send opens one message to the saved recipient", async () => {
  const { adapters } = await renderDueReport({ days: ACTIVE_DAYS, outcome: "cancelled" });
  await doubleTapElement("report-card-send");
  expect(adapters.textMessages.drafts).toMatchObject([{ recipients: ["555 0142"] }]);
});

test("the card goes when the phone confirms that the message was sent", async () => {
  await renderDueReport({ outcome: "sent" });
  await pressElements("report-card-shared", "report-card-send");
  expect(screen.queryByTestId("report-card")).toBeNull();
});

test("the card stays when the user answers Not yet", async () => {
  await renderDueReport();
  await pressElements("report-card-shared", "report-card-send", "confirm-cancel");
  expect(screen.getByText("Not sent")).toBeOnTheScreen();
});

test("Send asks for a missing name, then sends it", async () => {
  const { adapters } = await renderDueReport({ days: ACTIVE_DAYS, settings: { publisherName: "" } });
  await pressElements("report-card-send");
  await fillField("publisher-name-input", "Ana Costa");
  await pressElements("sheet-save");
  expect(adapters.textMessages.drafts).toMatchObject([{ body: expect.stringContaining("Name: Ana Costa") }]);
});

test("Send warns when a month with hours is not ticked", async () => {
  await renderDueReport({ days: ACTIVE_DAYS });
  await pressElements("report-card-shared", "report-card-send");
  expect(screen.getByText("Send it as “not shared”?")).toBeOnTheScreen();
});

test("Reports still points to a month whose card was dismissed", async () => {
  await renderDueReport();
  await pressElements("report-card-dismiss", "tab-reports", "due-report");
  expect(screen.getByTestId("report-period-label")).toHaveTextContent("January 2027");
});

test("handing in the current month asks first", async () => {
  await renderDueReport();
  await pressElements("tab-reports", "hand-in-edit", "hand-in-send");
  expect(screen.getByText("February 2027 isn't over yet")).toBeOnTheScreen();
});

test("a change after sending shows Changed since sent", async () => {
  await renderDueReport();
  await pressElements("report-card-open", "hand-in-sheet-mark", "tab-reports", "report-period-previous");
  await pressElements("hand-in-edit", "participation-switch", "sheet-close");
  expect(screen.getByText("Changed since sent")).toBeOnTheScreen();
});

test("Reports does not call a month before the first use unsent", async () => {
  await renderDueReport();
  await pressElements("tab-reports", "report-period-previous", "report-period-previous");
  expect(screen.getByTestId("hand-in-card")).not.toHaveTextContent(/Not sent/);
});

describe("the reminder", () => {
  test("is scheduled for 9:00 on the 1st when set-up turns it on", async () => {
    const { adapters } = await renderApp();
    await pressElements("welcome-publisher", "report-reminder-switch", "sheet-save");
    expect([...adapters.notifications.pending.values()][0]).toMatchObject({
      body: "January report is due",
      fireAtMs: new Date("2027-02-01T09:00").getTime(),
    });
  });

  test("opens the card with today selected when it is tapped a day late", async () => {
    const { adapters } = await renderDueReport({ settings: { isReportReminderEnabled: true } });
    await pressElements("tab-settings");
    await emitDeviceEvent(() => adapters.notifications.tapNotification("2027-02-01"));
    expect(screen.getByTestId("report-card")).toBeOnTheScreen();
    expect(screen.getByTestId("day-cell-2027-02-02")).toBeSelected();
  });
});
