import { AndroidConfig, withAndroidColorsNight, withAndroidStyles, type ConfigPlugin } from "expo/config-plugins";

import { THEMES } from "../constants/theme";

const { Colors, Styles } = AndroidConfig;

/** Colours Android's picker dialogs and selection handles with `primaryColor`, and adds its dark variant. */
export const withAndroidAccentColor: ConfigPlugin = (config) => {
  const styledConfig = withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    }),
  }));
  return withAndroidColorsNight(styledConfig, (colorsConfig) => ({
    ...colorsConfig,
    modResults: Colors.assignColorValue(colorsConfig.modResults, {
      name: "colorPrimary",
      value: THEMES.dark.colors.accent,
    }),
  }));
};
