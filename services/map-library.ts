import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { MapRegion } from "@/schemas/map";
import type { Adapters } from "@/types/adapters";
import type { Failure, Success } from "@/types/result";
import { sortRegions } from "@/utils/map-regions/map-regions";
import type { TilePack } from "@/utils/map-regions/tile-pack";

import { loadTilePackReader } from "./lazy-modules";
import { deleteRegionDirectory, extractRegion, recoverRegions } from "./region-files";
import { createStreetDownloads, type StreetDownloads } from "./street-downloads";

export type InstallFailure = Failure<"unreadableFile" | "invalidPack" | "newerFormat" | "extractionFailed">;
/** `isNew` is false when a region with the same tiles was already installed. */
export type InstallResult = Success<{ region: MapRegion; isNew: boolean }> | InstallFailure;

export interface MapLibraryState {
  /** `ready` once every bundled pack is extracted. */
  status: "loading" | "ready" | "failed";
  /** In drawing order. */
  regions: readonly MapRegion[];
  extraction: { metadata: TilePack["metadata"]; fraction: number } | undefined;
}

/** The installed map regions. Its operations run one at a time. */
export interface MapLibrary {
  store: StoreApi<MapLibraryState>;
  streets: StreetDownloads;
  /** Reads the installed regions and squares, and extracts the bundled packs that are new. Does nothing once it has succeeded. */
  loadRegions: () => Promise<void>;
  /** Installs the pack at `uri`. It replaces an added region with the same `regionId`. */
  addRegion: (uri: string) => Promise<InstallResult>;
  removeRegion: (region: MapRegion) => Promise<void>;
}

export function createMapLibrary(adapters: Adapters): MapLibrary {
  const { mapFiles } = adapters;
  const enqueue = pLimit(1);
  const streets = createStreetDownloads(adapters);
  const store = createStore<MapLibraryState>(() => ({ status: "loading", regions: [], extraction: undefined }));

  function deleteRegions(shouldDelete: (region: MapRegion) => boolean): void {
    for (const region of store.getState().regions.filter(shouldDelete)) {
      deleteRegionDirectory(mapFiles, region.directoryName);
      store.setState(({ regions }) => ({ regions: regions.filter((other) => other !== region) }));
    }
  }

  async function installPack(pack: TilePack, isBundled: boolean): Promise<InstallResult> {
    const { metadata } = pack;
    const installedRegion = store.getState().regions.find(({ contentHash }) => contentHash === metadata.contentHash);
    if (installedRegion) return { ok: true, region: installedRegion, isNew: false };
    try {
      const onProgress = (fraction: number): void => store.setState({ extraction: { metadata, fraction } });
      const region = await extractRegion(adapters, pack, { isBundled, onProgress });
      store.setState(({ regions }) => ({ regions: sortRegions([...regions, region]) }));
      return { ok: true, region, isNew: true };
    } catch (error) {
      adapters.logError("extractRegion", error);
      return { ok: false, reason: "extractionFailed" };
    } finally {
      store.setState({ extraction: undefined });
    }
  }

  async function installFile(uri: string, { isBundled }: { isBundled: boolean }): Promise<InstallResult> {
    const file = await mapFiles.openPackFile(uri).catch(() => null);
    if (!file) return { ok: false, reason: "unreadableFile" };
    try {
      const result = await loadTilePackReader().openTilePack(file.readRange);
      return result.ok ? await installPack(result.pack, isBundled) : result;
    } finally {
      file.close();
    }
  }

  /** Also deletes the regions that an earlier version of the app bundled. */
  async function installBundledPacks(): Promise<void> {
    const bundledRegions: MapRegion[] = [];
    for (const uri of await mapFiles.listBundledPacks()) {
      const result = await installFile(uri, { isBundled: true });
      if (!result.ok) throw new Error(`bundled pack ${uri} was not installed: ${result.reason}`);
      bundledRegions.push(result.region);
    }
    deleteRegions((region) => region.isBundled && !bundledRegions.includes(region));
  }

  async function loadRegions(): Promise<void> {
    if (store.getState().status === "ready") return;
    try {
      store.setState({ status: "loading", regions: sortRegions(recoverRegions(mapFiles)) });
      await streets.loadAreas();
      await installBundledPacks();
      store.setState({ status: "ready" });
    } catch (error) {
      adapters.logError("loadRegions", error);
      store.setState({ status: "failed" });
    }
  }

  async function addRegion(uri: string): Promise<InstallResult> {
    const result = await installFile(uri, { isBundled: false });
    if (result.ok) {
      const { region } = result;
      deleteRegions((other) => other !== region && !other.isBundled && other.regionId === region.regionId);
    }
    return result;
  }

  return {
    store,
    streets,
    loadRegions: () => enqueue(loadRegions),
    addRegion: (uri) => enqueue(() => addRegion(uri)),
    removeRegion: ({ directoryName }) =>
      enqueue(() => Promise.resolve(deleteRegions((region) => region.directoryName === directoryName))),
  };
}
