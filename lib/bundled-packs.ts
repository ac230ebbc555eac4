import { Asset } from "expo-asset";

/** Makes the packs under `assets/map`, and `extraAssets`, readable as files, and resolves to their URIs. */
export async function loadBundledPacks(extraAssets: readonly number[] = []): Promise<string[]> {
  // The region's pack is optional, so it cannot be a static import.
  const requirePack = require.context("../assets/map", true, /\.pmtiles$/);
  const assets = await Asset.loadAsync([...requirePack.keys().map(requirePack<number>), ...extraAssets]);
  return assets.map(({ localUri, uri }) => localUri ?? uri);
}
