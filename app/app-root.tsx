import { useState, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { TapShield } from "@/components/ui/press-shields";
import { AdaptersContext, NativeViewsContext } from "@/hooks/use-adapters";
import { OverlayStoresContext } from "@/hooks/use-overlays";
import { createPressStore } from "@/stores/press-store";
import { createSheetStore } from "@/stores/sheet-store";
import { createSnackbarStore } from "@/stores/snackbar-store";
import type { Adapters, NativeViews } from "@/types/adapters";

import { AppLoader } from "./app-loader";

/** The whole app. An entry point chooses the `adapters` and `views`, and must keep their references stable. */
export function AppRoot({ adapters, views }: { adapters: Adapters; views: NativeViews }): ReactElement {
  const [overlayStores] = useState(() => ({
    sheetStore: createSheetStore(),
    snackbarStore: createSnackbarStore(),
    pressStore: createPressStore(),
  }));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <NativeViewsContext value={views}>
              <OverlayStoresContext value={overlayStores}>
                <AppLoader />
                <TapShield />
              </OverlayStoresContext>
            </NativeViewsContext>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
