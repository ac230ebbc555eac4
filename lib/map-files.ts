import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { MapFiles, PackFile } from "@/types/adapters/map";

import { loadBundledPacks } from "./bundled-packs";

/** The system may delete single files from the cache directory, which would leave holes in a region. */
const getMapDirectory = (): Directory => new Directory(Paths.document, "map");

function openPackFile(uri: string): PackFile {
  const handle = new File(uri).open(FileMode.ReadOnly);
  const sizeBytes = handle.size ?? 0;
  return {
    readRange: (offset, length) => {
      if (offset >= sizeBytes) return Promise.resolve(new Uint8Array());
      handle.offset = offset;
      return Promise.resolve(handle.readBytes(Math.min(length, sizeBytes - offset)));
    },
    close: () => handle.close(),
  };
}

export const nativeMapFiles: MapFiles = {
  listBundledPacks: loadBundledPacks,
  openPackFile: (uri) => Promise.resolve(uri).then(openPackFile),
  listDirectory: (path) => {
    const directory = new Directory(getMapDirectory(), path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  readText: (path) => {
    const file = new File(getMapDirectory(), path);
    return file.exists ? file.textSync() : null;
  },
  writeFile: (path, content) => {
    const file = new File(getMapDirectory(), path);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  },
  moveFile: (sourcePath, targetPath) => {
    const [source, target] = [new File(getMapDirectory(), sourcePath), new File(getMapDirectory(), targetPath)];
    if (!source.exists) return;
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    source.moveSync(target, { overwrite: true });
  },
  deletePath: (path) => {
    const uri = Paths.join(getMapDirectory(), path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  getAbsolutePath: (path) => decodeURIComponent(new URL(Paths.join(getMapDirectory(), path)).pathname),
};
