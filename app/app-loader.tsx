import { useCallback, useEffect, useState, type ReactElement } from "react";

import { LoadFailureMessage } from "@/components/startup/load-failure-message";
import { PresentationProvider } from "@/components/startup/presentation-provider";
import { WriteFailureSheet } from "@/components/startup/write-failure-sheet";
import { loadIconFont } from "@/components/ui/icon";
import { useAdapters } from "@/hooks/use-adapters";
import { useOpenSheet } from "@/hooks/use-overlays";
import { ServicesContext } from "@/hooks/use-records";
import type { ServiceContext } from "@/services/service-context";
import { openRecordStore, type LoadFailure, type ShouldRetryWrite } from "@/stores/record-store";
import type { Success } from "@/types/result";
import { EMPTY_RECORDS } from "@/utils/empty-records";

import { LoadedApp } from "./loaded-app";

/** Loads the records behind the splash screen, then shows the app or the reason why the load failed. */
export function AppLoader(): ReactElement | null {
  const adapters = useAdapters();
  const openSheet = useOpenSheet();
  const [loadResult, setLoadResult] = useState<
    Success<{ context: ServiceContext; shouldRestore?: boolean }> | LoadFailure
  >();

  const loadApp = useCallback(() => {
    const shouldRetryWrite: ShouldRetryWrite = () =>
      new Promise((resolve) => openSheet(<WriteFailureSheet onRetry={() => resolve(true)} />, () => resolve(false)));

    void openRecordStore(adapters.storage, shouldRetryWrite).then((result) =>
      setLoadResult(result.ok ? { ok: true, context: { adapters, recordStore: result.recordStore } } : result),
    );
  }, [adapters, openSheet]);

  useEffect(() => {
    void loadIconFont();
    loadApp();
  }, [loadApp]);

  if (!loadResult) return null;
  return loadResult.ok ? (
    <ServicesContext value={loadResult.context}>
      <LoadedApp shouldRestore={loadResult.shouldRestore} />
    </ServicesContext>
  ) : (
    <PresentationProvider settings={EMPTY_RECORDS.settings}>
      <LoadFailureMessage
        failure={loadResult}
        onRetry={loadApp}
        onRecovered={(recordStore, options) =>
          setLoadResult({ ok: true, context: { adapters, recordStore }, ...options })
        }
      />
    </PresentationProvider>
  );
}
