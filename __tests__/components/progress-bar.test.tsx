import { render, screen } from "@testing-library/react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { THEMES } from "@/constants/theme";
import { ThemeContext } from "@/hooks/use-theme";

test.each([
  [0.5, 0.25, 75],
  [1.2, 0, 100],
  [-1, 0, 0],
])("reports the fractions %d and %d as %i percent", (fraction, secondaryFraction, expectedPercent) => {
  render(
    <ThemeContext value={THEMES.light}>
      <ProgressBar label="Goal" fraction={fraction} secondaryFraction={secondaryFraction} />
    </ThemeContext>,
  );
  expect(screen.getByRole("progressbar", { name: "Goal" })).toHaveAccessibilityValue({ now: expectedPercent });
});
