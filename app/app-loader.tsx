import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { LoadFailureMessage } from "@/components/startup/load-failure-message";
import { PresentationProvider } from "@/components/startup/presentation-provider";
import { WriteFailureSheet } from "@/components/startup/write-failure-sheet";
import { loadIconFont } from "@/components/ui/icon";
import { useAdapters } from "@/hooks/use-adapters";
import { useOpenSheet } from "@/hooks/use-overlays";
import { ServicesContext } from "@/hooks/use-records";
import { addChangeTracking } from "@/services/backup/change-tracking";
import { openRecordStore, type LoadResult, type ShouldRetryWrite } from "@/stores/record-store";

import type { LaunchOptions } from "./app-effects";
import { LoadedApp } from "./loaded-app";

/** Loads the records behind the splash screen, then shows the app or the reason why the load failed. */
export function AppLoader(): ReactElement | null {
  const adapters = useAdapters();
  const openSheet = useOpenSheet();
  const [loadResult, setLoadResult] = useState<LoadResult & LaunchOptions>();

  const shouldRetryWrite: ShouldRetryWrite = () =>
    new Promise((resolve) => openSheet(<WriteFailureSheet onRetry={() => resolve(true)} />, () => resolve(false)));

  async function loadApp(): Promise<LoadResult> {
    // Each `Icon` requests the font again, so its failure need not stop the launch.
    const fontLoading = loadIconFont().catch((error: unknown) => adapters.logError("loadIconFont", error));
    const [result] = await Promise.all([openRecordStore(adapters, shouldRetryWrite), fontLoading]);
    return result;
  }

  /** A launch checks only the shape of the records. An invalid field would crash each restart, so look for one. */
  async function handleCrash(error: unknown): Promise<void> {
    adapters.logError("render", error);
    const result = await openRecordStore(adapters, shouldRetryWrite, "schema");
    if (!result.ok) setLoadResult(result);
  }

  const launchApp = useEffectEvent(loadApp);
  useEffect(() => {
    void launchApp().then(setLoadResult);
  }, []);

  if (!loadResult) return null;
  if (loadResult.ok) {
    return (
      <ServicesContext value={{ adapters, recordStore: addChangeTracking(loadResult.recordStore, adapters.clock) }}>
        <LoadedApp shouldRestore={loadResult.shouldRestore} onCrash={(error) => void handleCrash(error)} />
      </ServicesContext>
    );
  }

  const retryLoad = loadResult.reason === "corrupt" ? loadResult.retryLoad : loadApp;
  return (
    <PresentationProvider settings={loadResult.settings}>
      <LoadFailureMessage
        failure={loadResult}
        onRetry={() => void retryLoad().then(setLoadResult)}
        onRecovered={(recordStore, options) => setLoadResult({ ok: true, recordStore, ...options })}
      />
    </PresentationProvider>
  );
}
