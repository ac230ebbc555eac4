import type { FakeFiles } from "@/dev/fakes/fake-files";
import townPack from "@/dev/sample-town/town.pmtiles";
import { loadBundledPacks } from "@/lib/bundled-packs";

/** Downloads the app's packs and the sample town into `files`, and resolves to their URIs there. */
export async function downloadPreviewPacks(files: FakeFiles): Promise<string[]> {
  const packUrls = await loadBundledPacks([townPack]);
  return Promise.all(
    packUrls.map(async (url) => files.addFile(url, new Uint8Array(await (await fetch(url)).arrayBuffer())).uri),
  );
}
