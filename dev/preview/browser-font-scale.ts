import { Dimensions } from "react-native";

/** Makes `useWindowDimensions` return `fontScale`, which react-native-web resets to 1 on each resize. */
export function overrideFontScale(fontScale: number): void {
  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
  });
}
