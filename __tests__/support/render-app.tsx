import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { AppRoot } from "@/app/app-root";
import { listActiveCalls } from "@/utils/records/call-records";

import { createTestContext, getStoredFigures, restartContext } from "./test-context";

/** Longer than a sheet's exit animation. */
const FLUSH_DURATION_MS = 300;
const DELIBERATE_TAP_GAP_MS = 1000;
const DOUBLE_TAP_GAP_MS = 150;

function TestDateTimePicker({ renderButton, onChange, testID }) {
  return (
    <View testID={`${testID}-input`} onChange={onChange}>
      {renderButton(() => {})}
    </View>
  );
}

const TEST_VIEWS = { DateTimePicker: TestDateTimePicker, TileMap: null };

export function advanceTimers(durationMs = FLUSH_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fake adapters. `arrangeAdapters` runs before the launch. */
export async function renderApp({ arrangeAdapters = () => {}, views = {}, ...contextOptions } = {}) {
  const { adapters } = await createTestContext(contextOptions);
  await arrangeAdapters(adapters);
  render(<AppRoot adapters={adapters} views={{ ...TEST_VIEWS, ...views }} />);
  await advanceTimers();
  const loadStoredRecords = async () => (await restartContext({ adapters })).recordStore.getState();
  return {
    adapters,
    loadStoredRecords,
    loadStoredCalls: async () => listActiveCalls(await loadStoredRecords()),
    loadStoredFigures: async (date) => getStoredFigures(await restartContext({ adapters }), date),
  };
}

let lastTapTimeMs = 0;

/** Taps one spot of the screen, `gapMs` after the last tap by the events' timestamps. */
async function tapElement(testId, gapMs) {
  lastTapTimeMs += gapMs;
  const [element] = screen.getAllByTestId(testId, { includeHiddenElements: testId === "sheet-backdrop" });
  fireEvent.press(element, { timeStamp: lastTapTimeMs, nativeEvent: { pageX: 100, pageY: 100 } });
  await advanceTimers();
}

/** Presses the first accessible element of each test id, in order, and waits for the effects of each press. */
export async function pressElements(...testIds) {
  for (const testId of testIds) await tapElement(testId, DELIBERATE_TAP_GAP_MS);
}

/** `secondTestId` is the element that is under the finger after the first tap. */
export async function doubleTapElement(testId, secondTestId = testId) {
  await tapElement(testId, DELIBERATE_TAP_GAP_MS);
  await tapElement(secondTestId, DOUBLE_TAP_GAP_MS);
}

export async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTimers();
}

export async function fillField(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTimers();
}

/** `dateTime` is an ISO 8601 string in local time. */
export async function pickDateTime(testId, dateTime) {
  fireEvent(screen.getByTestId(`${testId}-input`), "change", new Date(dateTime));
  await advanceTimers();
}

/** Runs `trigger`, which makes a fake adapter emit an event, and waits for its effects. */
export async function emitDeviceEvent(trigger) {
  act(() => void trigger());
  await advanceTimers();
}
