import { fireEvent, screen } from "@testing-library/react-native";

import { CALL_FILE_TEXT } from "@/__tests__/support/call-files";
import { openFileWithApp } from "@/__tests__/support/device-files";
import { createCallFixture } from "@/__tests__/support/fixtures";
import { emitDeviceEvent, doubleTapElement, pressElements, pressText } from "@/__tests__/support/render-app";
import { openCall } from "@/__tests__/support/render-call";

test("dials the number in a phone note", async () => {
  const adapters = await openCall({ calls: [createCallFixture({ phoneNote: "010-5550-0142, after 6" })] });
  await pressText("010-5550-0142");
  expect(adapters.linking.openedUrls).toEqual(["tel:01055500142"]);
});

test("offers a choice when the phone note has several numbers", async () => {
  const call = createCallFixture({ phoneNote: "Home 555-0142, work 555-0199" });
  const adapters = await openCall({ calls: [call] });
  await pressElements("phone-note");
  fireEvent.press(screen.getByRole("button", { name: "555-0199" }));
  expect(adapters.linking.openedUrls).toEqual(["tel:5550199"]);
});

test("records Not at home in one tap", async () => {
  await openCall();
  await pressElements("not-at-home-button");
  expect(screen.getByTestId("visit-row")).toHaveTextContent(/Not at home/);
});

test("removes a Not at home on Undo", async () => {
  await openCall();
  await pressElements("not-at-home-button", "undo-button");
  expect(screen.queryByTestId("visit-row")).toBeNull();
});

test("records one Not at home on a double tap", async () => {
  await openCall();
  await doubleTapElement("not-at-home-button");
  expect(screen.getAllByTestId("visit-row")).toHaveLength(1);
});

test("records a second Not at home later on the same day", async () => {
  const { clock } = await openCall();
  await pressElements("not-at-home-button");
  clock.advanceMinutes(60);
  await pressElements("not-at-home-button");
  expect(screen.getAllByTestId("visit-row")).toHaveLength(2);
});

describe("a call that is deleted while the Receive screen covers its page", () => {
  beforeEach(async () => {
    const { name, address } = JSON.parse(CALL_FILE_TEXT).call;
    const adapters = await openCall({ calls: [createCallFixture({ name, address })] });
    await emitDeviceEvent(() => openFileWithApp(adapters, CALL_FILE_TEXT));
    await pressElements("open-duplicate-button", "delete-call-button");
  });

  test("leaves the Receive screen open", () => {
    expect(screen.getByTestId("receive-import")).toBeOnTheScreen();
  });

  test("closes its page when the Receive screen closes", async () => {
    await pressElements("receive-discard");
    expect(screen.getByTestId("calls-screen")).toBeOnTheScreen();
  });
});
