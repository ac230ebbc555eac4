import { createStore, entries, promisifyRequest } from "idb-keyval";

import type { FakeMapFiles } from "@/dev/fakes/fake-map-files";
import { AREAS_DIRECTORY } from "@/services/region-files";

export const MAP_FILE_STORE = createStore("doorleaf-map", "files");

/** Loads the downloaded streets from IndexedDB into `mapFiles`, and stores each later change to them. */
export async function persistStreetFiles(mapFiles: FakeMapFiles): Promise<void> {
  const { contentsByPath } = mapFiles;
  const pathPrefix = mapFiles.getAbsolutePath(AREAS_DIRECTORY);
  const changedPaths = new Set<string>();
  for (const [path, content] of await entries<string, string | Uint8Array>(MAP_FILE_STORE))
    contentsByPath.set(path, content);

  function flushChanges(): void {
    const changes = [...changedPaths].map((path) => ({ path, content: contentsByPath.get(path) }));
    changedPaths.clear();
    void MAP_FILE_STORE("readwrite", (store) => {
      for (const { path, content } of changes) {
        if (content === undefined) store.delete(path);
        else store.put(content, path);
      }
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  }

  mapFiles.subscribeToChanges((path) => {
    if (!path.startsWith(pathPrefix)) return;
    if (changedPaths.size === 0) queueMicrotask(flushChanges);
    changedPaths.add(path);
  });
}
