import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { CrashMessage } from "@/components/startup/crash-message";
import { PresentationProvider } from "@/components/startup/presentation-provider";
import { OverlayHost } from "@/components/ui/overlay-host";
import { MapLibraryContext, useMapLibraryInstance } from "@/hooks/use-map-library";
import { useOverlayStores } from "@/hooks/use-overlays";
import { DevicePositionContext, useDevicePositionState } from "@/hooks/use-position";
import { useRecords } from "@/hooks/use-records";
import { ReminderSchedulerContext, useReminderReconciliation } from "@/hooks/use-reminders";
import { useTheme } from "@/hooks/use-theme";
import { TodayContext, useClockDate } from "@/hooks/use-today";

import { AppEffects, type LaunchOptions } from "./app-effects";
import { StackNavigator } from "./stack-navigator";

function AppNavigation(launchOptions: LaunchOptions): ReactElement {
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);
  const { accent, background, surface, text, border, error } = theme.colors;
  const colors = { primary: accent, background, card: surface, text, border, notification: error };
  const navigationTheme = { ...DefaultTheme, dark: theme.name === "dark", colors };

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <OverlayHost>
        <StackNavigator />
      </OverlayHost>
      {isReady && <AppEffects {...launchOptions} />}
    </NavigationContainer>
  );
}

function DeviceStateProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <ReminderSchedulerContext value={useReminderReconciliation()}>
      <DevicePositionContext value={useDevicePositionState()}>
        <MapLibraryContext value={useMapLibraryInstance()}>{children}</MapLibraryContext>
      </DevicePositionContext>
    </ReminderSchedulerContext>
  );
}

export function LoadedApp({
  onCrash,
  ...launchOptions
}: LaunchOptions & { onCrash: (error: unknown) => void }): ReactElement {
  const settings = useRecords((records) => records.settings);
  const today = useClockDate();
  const { sheetStore } = useOverlayStores();
  return (
    <PresentationProvider settings={settings}>
      <ErrorBoundary FallbackComponent={CrashMessage} onError={onCrash} onReset={sheetStore.getState().removeAllSheets}>
        <TodayContext value={today}>
          <DeviceStateProvider>
            <AppNavigation {...launchOptions} />
          </DeviceStateProvider>
        </TodayContext>
      </ErrorBoundary>
    </PresentationProvider>
  );
}
