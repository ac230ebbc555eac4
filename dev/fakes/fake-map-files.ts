import type { Unsubscribe } from "@/types/adapters/device";
import type { Files } from "@/types/adapters/files";
import type { MapFiles } from "@/types/adapters/map";

import { createEventSource } from "./event-source";

const MAP_DIRECTORY = "/documents/map/";

export interface FakeMapFiles extends MapFiles {
  /** By absolute path. */
  readonly contentsByPath: Map<string, string | Uint8Array>;
  /** The number of writes that succeed before the disk is full. */
  remainingWriteCount: number;
  /** `listener` receives the absolute path of each file that is written or deleted. */
  subscribeToChanges: (listener: (absolutePath: string) => void) => Unsubscribe;
}

/** Packs are opened from `files`. */
export function createFakeMapFiles(files: Files): FakeMapFiles {
  const contentsByPath = new Map<string, string | Uint8Array>();
  const getAbsolutePath = (path: string): string => MAP_DIRECTORY + path;
  const changes = createEventSource<string>();

  function setContent(absolutePath: string, content: string | Uint8Array | undefined): void {
    if (content === undefined) contentsByPath.delete(absolutePath);
    else contentsByPath.set(absolutePath, content);
    changes.emit(absolutePath);
  }

  function listPathsUnder(directoryPath: string): string[] {
    const prefix = getAbsolutePath(directoryPath).replace(/\/?$/, "/");
    return [...contentsByPath.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  }

  const mapFiles: FakeMapFiles = {
    contentsByPath,
    remainingWriteCount: Infinity,
    subscribeToChanges: changes.subscribe,
    getAbsolutePath,
    listBundledPacks: async () => [],
    openPackFile: async (uri) => {
      const bytes = await files.readBytes(uri);
      return { readRange: async (offset, length) => bytes.subarray(offset, offset + length), close: () => {} };
    },
    listDirectory: (path) => [...new Set(listPathsUnder(path).flatMap((childPath) => childPath.split("/", 1)))],
    readText: (path) => {
      const content = contentsByPath.get(getAbsolutePath(path));
      return typeof content === "string" ? content : null;
    },
    writeFile: (path, content) => {
      if (mapFiles.remainingWriteCount <= 0) throw new Error(`no space left to write ${path}`);
      mapFiles.remainingWriteCount -= 1;
      setContent(getAbsolutePath(path), content);
    },
    moveFile: (sourcePath, targetPath) => {
      const content = contentsByPath.get(getAbsolutePath(sourcePath));
      if (content === undefined) return;
      setContent(getAbsolutePath(targetPath), content);
      setContent(getAbsolutePath(sourcePath), undefined);
    },
    deletePath: (path) => {
      if (contentsByPath.has(getAbsolutePath(path))) setContent(getAbsolutePath(path), undefined);
      else for (const childPath of listPathsUnder(path)) setContent(getAbsolutePath(`${path}/${childPath}`), undefined);
    },
  };
  return mapFiles;
}
