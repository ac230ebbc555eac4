import { useCallback, useEffect, useMemo, useState, type ReactElement } from "react";

import { LoadFailureMessage } from "@/components/startup/load-failure-message";
import { PresentationProvider } from "@/components/startup/presentation-provider";
import { WriteFailureSheet } from "@/components/startup/write-failure-sheet";
import { loadIconFont } from "@/components/ui/icon";
import { useAdapters } from "@/hooks/use-adapters";
import { useOpenSheet } from "@/hooks/use-overlays";
import { ServicesContext } from "@/hooks/use-records";
import { openRecordStore, type LoadResult, type ShouldRetryWrite } from "@/stores/record-store";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

import type { LaunchOptions } from "./app-effects";
import { LoadedApp } from "./loaded-app";

/** Loads the records behind the splash screen, then shows the app or the reason why the load failed. */
export function AppLoader(): ReactElement | null {
  const adapters = useAdapters();
  const openSheet = useOpenSheet();
  const [loadResult, setLoadResult] = useState<LoadResult & LaunchOptions>();

  const loadApp = useCallback(async () => {
    const shouldRetryWrite: ShouldRetryWrite = () =>
      new Promise((resolve) => openSheet(<WriteFailureSheet onRetry={() => resolve(true)} />, () => resolve(false)));

    const loading = openRecordStore(adapters.storage, shouldRetryWrite);
    // Each `Icon` requests the font again, so its failure need not stop the launch.
    await Promise.allSettled([loadIconFont()]);
    return loading;
  }, [adapters, openSheet]);

  useEffect(() => {
    void loadApp().then(setLoadResult);
  }, [loadApp]);

  const context = useMemo(
    () => (loadResult?.ok ? { adapters, recordStore: loadResult.recordStore } : null),
    [adapters, loadResult],
  );

  if (!loadResult) return null;
  if (loadResult.ok) {
    return (
      <ServicesContext value={context}>
        <LoadedApp shouldRestore={loadResult.shouldRestore} />
      </ServicesContext>
    );
  }

  const retryLoad = loadResult.reason === "corrupt" ? loadResult.retryLoad : loadApp;
  return (
    <PresentationProvider settings={EMPTY_RECORDS.settings}>
      <LoadFailureMessage
        failure={loadResult}
        onRetry={() => void retryLoad().then(setLoadResult)}
        onRecovered={(recordStore, options) => setLoadResult({ ok: true, recordStore, ...options })}
      />
    </PresentationProvider>
  );
}
