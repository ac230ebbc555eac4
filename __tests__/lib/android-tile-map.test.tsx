import { useIsFocused } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { AndroidTileMap } from "@/lib/android-tile-map";
import { NativeTileMap } from "@/lib/tile-map";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));
jest.mock("@/lib/tile-map", () => ({ NativeTileMap: jest.requireActual("react-native").View }));

const getMapInstance = () => screen.UNSAFE_getByType(NativeTileMap).instance;

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  render(<AndroidTileMap markers={[]} />);
});

test("keeps the map view when the markers change", () => {
  const initialInstance = getMapInstance();
  screen.rerender(<AndroidTileMap markers={[{ key: "pin" }]} />);
  expect(getMapInstance()).toBe(initialInstance);
});

test("unmounts the map view when its screen loses focus", () => {
  useIsFocused.mockReturnValue(false);
  screen.rerender(<AndroidTileMap markers={[]} />);
  expect(screen.UNSAFE_queryByType(NativeTileMap)).toBeNull();
});

test("mounts a new map view when the activity resumes", () => {
  const initialInstance = getMapInstance();
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  act(() => handleStateChange("active"));
  expect(getMapInstance()).not.toBe(initialInstance);
});
