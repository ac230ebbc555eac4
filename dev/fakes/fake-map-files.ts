import type { Files } from "@/types/adapters/files";
import type { MapFiles } from "@/types/adapters/map";

const MAP_DIRECTORY = "/documents/map/";

export interface FakeMapFiles extends MapFiles {
  /** By absolute path. */
  readonly contentsByPath: Map<string, string | Uint8Array>;
  /** The number of writes that succeed before the disk is full. */
  remainingWriteCount: number;
}

/** Packs are opened from `files`. */
export function createFakeMapFiles(files: Files): FakeMapFiles {
  const contentsByPath = new Map<string, string | Uint8Array>();
  const getAbsolutePath = (path: string): string => MAP_DIRECTORY + path;

  const mapFiles: FakeMapFiles = {
    contentsByPath,
    remainingWriteCount: Infinity,
    getAbsolutePath,
    listBundledPacks: async () => [],
    openPackFile: async (uri) => {
      const bytes = await files.readBytes(uri);
      return { readRange: async (offset, length) => bytes.subarray(offset, offset + length), close: () => {} };
    },
    listDirectories: () => [
      ...new Set([...contentsByPath.keys()].flatMap((path) => path.slice(MAP_DIRECTORY.length).split("/", 1))),
    ],
    readText: (path) => {
      const content = contentsByPath.get(getAbsolutePath(path));
      return typeof content === "string" ? content : null;
    },
    writeFile: (path, content) => {
      if (mapFiles.remainingWriteCount <= 0) throw new Error(`no space left to write ${path}`);
      mapFiles.remainingWriteCount -= 1;
      contentsByPath.set(getAbsolutePath(path), content);
    },
    deletePath: (path) => {
      for (const storedPath of contentsByPath.keys()) {
        if (`${storedPath}/`.startsWith(`${getAbsolutePath(path)}/`)) contentsByPath.delete(storedPath);
      }
    },
  };
  return mapFiles;
}
