import { useEffect } from "react";
import { useStore } from "zustand";

import { createMapLibrary, type MapLibrary, type MapLibraryState } from "@/services/map-library";

import { createRequiredContext } from "./create-required-context";
import { useAdapters } from "./use-adapters";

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
