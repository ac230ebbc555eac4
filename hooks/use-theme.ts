import { StyleSheet } from "react-native";

import type { Theme } from "@/constants/theme";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";

import { createRequiredContext } from "./create-required-context";

export const [ThemeContext, useTheme] = createRequiredContext<Theme>("ThemeContext");

/** Returns a hook that gives the style sheet for the current theme. Each theme's sheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
