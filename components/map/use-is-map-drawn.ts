import { useNativeViews } from "@/hooks/use-adapters";
import { useMapLibraryState } from "@/hooks/use-map-library";

/** Returns whether `MapCanvas` shows the map rather than a placeholder. */
export function useIsMapDrawn(): boolean {
  const { TileMap } = useNativeViews();
  return useMapLibraryState("status") === "ready" && TileMap !== null;
}
