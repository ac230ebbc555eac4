import { isEqual } from "es-toolkit/predicate/isEqual";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { createTranslateFunction } from "@/config/i18n";
import { THEMES } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-adapters";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { ThemeContext } from "@/hooks/use-theme";
import { TranslatorContext } from "@/hooks/use-translator";
import type { Settings } from "@/schemas/settings";
import { resolveAppLocale } from "@/utils/common/app-locale";
import { createFormatter } from "@/utils/common/formatter";

/** Provides the theme and the translator that `settings` and the phone's own settings select. */
export function PresentationProvider({ settings, children }: PropsWithChildren<{ settings: Settings }>): ReactElement {
  const { localization, systemUi } = useAdapters();
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[settings.appearance === "system" ? systemThemeName : settings.appearance];

  useEffect(() => {
    systemUi.applyAppearance(settings.appearance, theme.colors.background);
  }, [settings.appearance, systemUi, theme]);
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  // Android changes the locale without restarting the app.
  const [deviceLocale, setDeviceLocale] = useState(localization.getDeviceLocale);
  useForegroundEffect(() => {
    const currentLocale = localization.getDeviceLocale();
    if (!isEqual(currentLocale, deviceLocale)) setDeviceLocale(currentLocale);
  });

  const { language, weekStart } = settings;
  const locale = resolveAppLocale(deviceLocale, { language, weekStart });
  const translator = { locale, t: createTranslateFunction(locale.language), ...createFormatter(locale) };

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.name === "dark" ? "light" : "dark"} />
      <TranslatorContext value={translator}>{children}</TranslatorContext>
    </ThemeContext>
  );
}
