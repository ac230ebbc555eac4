import { render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";

import { CompactText } from "@/components/ui/compact-text";
import { THEMES } from "@/constants/theme";
import { ThemeContext } from "@/hooks/use-theme";

test.each([
  [1, 10, 20],
  [1.05, 10.5, 21],
  [2, 11, 22],
])("at font scale %d has font size %d and line height %d", (fontScale, fontSize, lineHeight) => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);
  render(
    <ThemeContext value={THEMES.light}>
      <CompactText style={{ fontSize: 10, lineHeight: 20 }}>2:30</CompactText>
    </ThemeContext>,
  );
  expect(screen.getByText("2:30")).toHaveStyle({ fontSize, lineHeight });
});
