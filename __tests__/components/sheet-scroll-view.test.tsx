import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { SheetScrollView } from "@/components/ui/sheet-scroll-view";
import { THEMES } from "@/constants/theme";
import { ThemeContext } from "@/hooks/use-theme";

test("scrolls the focused field and its error into view when the keyboard shrinks the sheet", () => {
  jest.mocked(useKeyboardState).mockReturnValue(true);
  jest
    .spyOn(TextInput.State, "currentlyFocusedInput")
    .mockReturnValue({ measureLayout: (_parent, onMeasured) => onMeasured(0, 400, 300, 46) });
  render(
    <ThemeContext value={THEMES.light}>
      <SheetScrollView />
    </ThemeContext>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, "contentSizeChange", 320, 500);
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 200 } } });
  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 294 });
});
