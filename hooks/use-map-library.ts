import { useEffect } from "react";
import { useStore } from "zustand";

import { createMapLibrary, type MapLibrary, type MapLibraryState } from "@/services/map-library";
import type { StreetDownloadsState } from "@/services/street-downloads";
import type { MapCamera } from "@/types/adapters/map";
import { getFallbackCamera } from "@/utils/map-regions/map-regions";
import type { StreetCoverage } from "@/utils/map-regions/street-coverage";

import { createRequiredContext } from "./create-required-context";
import { useAdapters, useNativeViews } from "./use-adapters";

export const [MapLibraryContext, useMapLibrary] = createRequiredContext<MapLibrary>("MapLibraryContext");

/** Returns the value for `MapLibraryContext`. */
export function useMapLibraryInstance(): MapLibrary {
  const adapters = useAdapters();
  return createMapLibrary(adapters);
}

export function useMapLibraryState<Name extends keyof MapLibraryState>(name: Name): MapLibraryState[Name] {
  return useStore(useMapLibrary().store, (state) => state[name]);
}

/** Loads the regions when the first view that needs them mounts, so the launch never waits for an extraction. */
export function useRegionLoading(): MapLibraryState["status"] {
  const { loadRegions } = useMapLibrary();
  useEffect(() => void loadRegions(), [loadRegions]);
  return useMapLibraryState("status");
}

/** Returns whether `MapCanvas` shows the map rather than a placeholder. */
export function useIsMapDrawn(): boolean {
  const { TileMap } = useNativeViews();
  return useMapLibraryState("status") === "ready" && TileMap !== null;
}

export function useStreetState<Value>(select: (state: StreetDownloadsState) => Value): Value {
  return useStore(useMapLibrary().streets.store, select);
}

export function useStreetCoverage(): StreetCoverage {
  const regions = useMapLibraryState("regions");
  const areas = useStreetState((state) => state.areas);
  return { regions, areas };
}

/** Returns the camera for a map with nothing to show. */
export function useFallbackCamera(): MapCamera {
  const { regions, areas } = useStreetCoverage();
  return getFallbackCamera([...regions, ...areas]);
}
