import type { FakeFiles } from "@/dev/fakes/fake-files";
import townPack from "@/dev/sample-town/town.pmtiles";
import { loadBundledPacks } from "@/lib/bundled-packs";

/** Downloads the app's packs, and with `hasSampleTown` the town's, into `files`, and resolves to their URIs there. */
export async function downloadPreviewPacks(
  files: FakeFiles,
  { hasSampleTown }: { hasSampleTown: boolean },
): Promise<string[]> {
  const packUrls = await loadBundledPacks(hasSampleTown ? [townPack] : []);
  return Promise.all(
    packUrls.map(async (url) => files.addFile(url, new Uint8Array(await (await fetch(url)).arrayBuffer())).uri),
  );
}
