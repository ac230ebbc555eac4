import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { DownloadedArea } from "@/schemas/map";
import type { MapArea } from "@/schemas/map-areas-api";
import type { Adapters } from "@/types/adapters";
import type { AreaDownloadFailure } from "@/types/adapters/places-api";
import type { Failure, Success } from "@/types/result";
import type { TaskOptions } from "@/types/task";
import { CancellationError } from "@/utils/common/task-progress";
import { formatAreaId } from "@/utils/map-regions/area-tiles";

import { installArea, readAreas, recoverAreas, uninstallArea } from "./area-files";
import { loadTilePackReader } from "./lazy-modules";

/** The part of one square's progress that its transfer takes. The rest is its extraction. */
const TRANSFER_FRACTION = 0.7;

export type StreetFailureReason =
  Exclude<AreaDownloadFailure["reason"], "cancelled" | "tooManyRequests"> | "newerFormat" | "diskFull";
type StreetFailure = Failure<StreetFailureReason | "cancelled">;
/** `changedCount` omits the squares that were already up to date. */
type AreaResult = Success<{ changedCount: number }> | StreetFailure;
type DownloadResult = Success<{ changedCount: number; unavailableCount: number }> | StreetFailure;

interface DownloadProgress {
  /** Starts at 1. */
  areaNumber: number;
  areaCount: number;
  /** Of the whole download. */
  fraction: number;
}

export interface StreetDownloadsState {
  areas: readonly DownloadedArea[];
  /** The ids of the squares for which the server has reported no data since the launch. */
  unavailableAreaIds: readonly string[];
  progress: DownloadProgress | undefined;
  /** Of the latest download, with the ids of all its squares. */
  failure: { reason: StreetFailureReason; areaIds: readonly string[] } | undefined;
}

/** The squares of streets that came from the server. Its operations run one at a time. */
export interface StreetDownloads {
  store: StoreApi<StreetDownloadsState>;
  loadAreas: () => Promise<void>;
  /**
   * Installs or updates `areas` in order, and keeps those that arrived before a failure.
   * A square without data is skipped, and is a failure only when no square has data.
   */
  downloadAreas: (areas: readonly MapArea[]) => Promise<DownloadResult>;
  cancelDownload: () => void;
  removeAreas: (areas: readonly MapArea[]) => Promise<void>;
}

export function createStreetDownloads(adapters: Adapters): StreetDownloads {
  const { mapFiles, placesApi } = adapters;
  const enqueue = pLimit(1);
  const store = createStore<StreetDownloadsState>(() => ({
    areas: [],
    unavailableAreaIds: [],
    progress: undefined,
    failure: undefined,
  }));
  let controller = new AbortController();

  const refreshAreas = (): void => store.setState({ areas: readAreas(mapFiles) });

  async function installPackBytes(area: MapArea, bytes: Uint8Array, options: TaskOptions): Promise<AreaResult> {
    const result = await loadTilePackReader().openTilePack((offset, length) =>
      Promise.resolve(bytes.subarray(offset, offset + length)),
    );
    if (!result.ok) return { ok: false, reason: result.reason === "newerFormat" ? "newerFormat" : "serverError" };
    try {
      await installArea(adapters, area, result.pack, options);
    } catch (error) {
      if (error instanceof CancellationError) return { ok: false, reason: "cancelled" };
      adapters.logError("installArea", error);
      return { ok: false, reason: "diskFull" };
    }
    refreshAreas();
    return { ok: true, changedCount: 1 };
  }

  async function downloadArea(area: MapArea, { signal, onProgress }: Required<TaskOptions>): Promise<AreaResult> {
    const installedArea = store.getState().areas.find((other) => formatAreaId(other.area) === formatAreaId(area));
    onProgress(0);
    const response = await placesApi.downloadMapArea(area, {
      signal,
      contentHash: installedArea?.contentHash,
      onProgress: (fraction) => onProgress(fraction * TRANSFER_FRACTION),
    });
    if (!response.ok)
      return { ok: false, reason: response.reason === "tooManyRequests" ? "serverBusy" : response.reason };
    if (!response.packBytes) return { ok: true, changedCount: 0 };
    return installPackBytes(area, response.packBytes, {
      signal,
      onProgress: (fraction) => onProgress(TRANSFER_FRACTION + fraction * (1 - TRANSFER_FRACTION)),
    });
  }

  async function downloadInOrder(areas: readonly MapArea[], signal: AbortSignal): Promise<DownloadResult> {
    const areaCount = areas.length;
    let changedCount = 0;
    let unavailableCount = 0;
    for (const [index, area] of areas.entries()) {
      const onProgress = (fraction: number): void =>
        store.setState({ progress: { areaNumber: index + 1, areaCount, fraction: (index + fraction) / areaCount } });
      const result = await downloadArea(area, { signal, onProgress });
      if (result.ok) {
        changedCount += result.changedCount;
      } else if (result.reason === "noData") {
        unavailableCount += 1;
        store.setState((state) => ({ unavailableAreaIds: [...state.unavailableAreaIds, formatAreaId(area)] }));
      } else {
        return result;
      }
    }
    return unavailableCount === areaCount
      ? { ok: false, reason: "noData" }
      : { ok: true, changedCount, unavailableCount };
  }

  return {
    store,
    loadAreas: () => enqueue(() => recoverAreas(mapFiles).then(refreshAreas)),
    downloadAreas: (areas) => {
      const { signal } = controller;
      return enqueue(async () => {
        const result = await downloadInOrder(areas, signal).finally(() => store.setState({ progress: undefined }));
        const reason = result.ok || result.reason === "cancelled" ? undefined : result.reason;
        store.setState({ failure: reason && { reason, areaIds: areas.map(formatAreaId) } });
        return result;
      });
    },
    cancelDownload: () => {
      controller.abort();
      controller = new AbortController();
    },
    removeAreas: (areas) =>
      enqueue(async () => {
        try {
          for (const area of areas) await uninstallArea(mapFiles, area);
        } finally {
          refreshAreas();
        }
      }),
  };
}
