import { screen } from "@testing-library/react-native";

import { CALL_ID, createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import {
  doubleTapElement,
  emitDeviceEvent,
  fillField,
  pickDateTime,
  pressElements,
  renderApp,
} from "@/__tests__/support/render-app";
import { openCall } from "@/__tests__/support/render-call";
import { createStudyFixture } from "@/__tests__/support/study-fixtures";
import { TODAY } from "@/__tests__/support/test-context";

const renderCalls = (calls = [createStudyFixture()], settings = {}) =>
  renderApp({ records: createRecordsFixture({ calls, settings }) });

test("records one study on a double tap", async () => {
  const { loadStoredFigures } = await renderCalls();
  await doubleTapElement("agenda-main-button", "undo-button");
  expect((await loadStoredFigures()).studies).toBe(1);
});

test("offers the next lesson after Studied", async () => {
  const { loadStoredCalls } = await renderCalls();
  await pressElements("agenda-main-button", "next-lesson-chip");
  expect(await loadStoredCalls()).toMatchObject([{ study: { lesson: 13 } }]);
});

test("stops offering Undo of Studied once its note is opened", async () => {
  await renderCalls();
  await pressElements("agenda-main-button", "study-note-button");
  expect(screen.queryByTestId("undo-button")).toBeNull();
});

test("removes the mark of a later week that is skipped", async () => {
  await renderCalls();
  expect(screen.getByTestId("day-cell-2027-01-28")).toHaveAccessibleName(/1 visit planned/);
  await pressElements("day-cell-2027-01-28", "agenda-change-button", "occurrence-skip");
  expect(screen.getByTestId("day-cell-2027-01-28")).not.toHaveAccessibleName(/planned/);
});

test("counts the due calls on the Calls tab", async () => {
  await renderCalls();
  expect(screen.getByTestId("tab-calls")).toHaveAccessibleName("Calls, 1 due");
});

test("clears a leftover search for Show all", async () => {
  await renderCalls(["a", "b", "c", "d", "e", "f"].map((id) => createCallFixture({ id, nextVisit: TODAY })));
  await pressElements("tab-calls");
  await fillField("call-search-input", "zebra");
  await pressElements("tab-calendar", "agenda-show-all");
  expect(screen.getAllByTestId("call-row")).toHaveLength(6);
});

test("opens the editor of a grey day on a double tap", async () => {
  await renderCalls([]);
  await doubleTapElement("day-cell-2026-12-30", "day-cell-2026-12-02");
  expect(screen.getByTestId("day-editor-screen")).toHaveTextContent(/30/);
});

test("opens the call of a tapped reminder", async () => {
  const { adapters } = await renderCalls();
  await emitDeviceEvent(() => adapters.notifications.tapNotification(TODAY, CALL_ID));
  expect(screen.getByTestId("call-summary")).toHaveTextContent(/Nadia Haddad/);
});

test("shows a running timer on another tab", async () => {
  await renderCalls([]);
  await pressElements("timer-start", "tab-reports");
  expect(screen.getByTestId("timer-stop")).toBeOnTheScreen();
});

test("hides the timer bar when it is turned off", async () => {
  await renderCalls([], { isTimerBarEnabled: false });
  expect(screen.queryByTestId("timer-bar")).toBeNull();
});

test("starts a weekly study whose reminder is then pending", async () => {
  const { notifications } = await openCall();
  await pressElements("start-study-button", "appointment-add-time");
  await pickDateTime("appointment-time", "2027-01-28T16:00");
  await pressElements("appointment-remind");
  await pressElements("sheet-save");
  expect([...notifications.pending.values()][0].fireAtMs).toBe(Date.parse("2027-01-28T15:30"));
});

test.each([
  ["single", /Every Thursday/],
  ["series", /Every Friday/],
])("moves the next study with the scope %s", async (scope, expectedRepeat) => {
  await openCall({ calls: [createStudyFixture()] });
  await pressElements("next-visit", "next-visit-tomorrow", `move-scope-${scope}`, "sheet-save");
  expect(screen.getByTestId("next-visit")).toHaveTextContent(expectedRepeat);
});

test("moves today's study when the previous one was missed", async () => {
  await openCall({ calls: [createStudyFixture({ nextVisit: "2027-01-14" })] });
  await pressElements("next-visit");
  await pickDateTime("appointment-time", `${TODAY}T18:00`);
  await pressElements("sheet-save");
  expect(screen.getByTestId("next-visit")).toHaveTextContent(/Today, 6:00/);
});

test("gives the first time of a series to all of it", async () => {
  await openCall({ calls: [createStudyFixture({ appointment: { intervalWeeks: 1 } })] });
  await pressElements("next-visit", "appointment-add-time");
  await pickDateTime("appointment-time", `${TODAY}T18:00`);
  await pressElements("sheet-save", "studied-button");
  expect(screen.getByTestId("next-visit")).toHaveTextContent(/Jan 28, 6:00/);
});

test("keeps the order of the rows after two studies", async () => {
  const appointment = { time: "18:00", intervalWeeks: 1 };
  await renderCalls([createStudyFixture(), createStudyFixture({ id: "later", name: "Bao Nguyen", appointment })]);
  await pressElements("agenda-main-button", "agenda-main-button");
  expect(screen.getByTestId("day-agenda")).toHaveTextContent(/Nadia.*Studied today.*Bao.*Studied today/);
});

test("lists an archived call only in a search", async () => {
  await openCall();
  await pressElements("call-menu-button", "call-action-archive", "back-button");
  expect(screen.queryByTestId("call-row")).toBeNull();
  await fillField("call-search-input", "nadia");
  expect(screen.getByTestId("call-row")).toBeOnTheScreen();
});

test("shows the last visit's date when sorted by it", async () => {
  const call = createCallFixture({ lastVisit: "2027-01-18", nextVisit: "2027-01-22" });
  await renderCalls([call], { callSortOrder: "lastVisit" });
  await pressElements("tab-calls");
  expect(screen.getByTestId("call-row")).toHaveTextContent(/3 days ago/);
});

test("opens a text message to the number in the phone note", async () => {
  const { textMessages } = await openCall({ calls: [createCallFixture({ phoneNote: "555 123 4567 6-8pm" })] });
  await pressElements("call-text-button");
  expect(textMessages.drafts).toEqual([{ recipients: ["5551234567"], body: "" }]);
});
