import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

import type { Files } from "@/types/adapters/files";

const OUTGOING_DIRECTORY_NAME = "outgoing";
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";
/** Where iOS copies a file that is opened with the app. */
const INBOX_DIRECTORY_NAME = "Inbox";

/** Turns the result or exception of a synchronous file operation into a promise. */
function runAsync<Value>(operation: () => Value): Promise<Value> {
  return Promise.resolve().then(operation);
}

function listTemporaryEntries(): (File | Directory)[] {
  const directories = [
    new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME),
    new Directory(Paths.cache, PICKER_DIRECTORY_NAME),
    new Directory(Paths.document, INBOX_DIRECTORY_NAME),
  ];
  return directories.filter((directory) => directory.exists).flatMap((directory) => directory.list());
}

export const nativeFiles: Files = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ type: "*/*" });
    return assets?.[0] ?? null;
  },
  getSizeBytes: (uri) =>
    runAsync(() => {
      // Despite its declared type, `size` is null when the native call fails.
      const { exists, size } = new File(uri);
      if (!exists || size === null) throw new Error(`file ${uri} does not exist or is unreadable`);
      return size;
    }),
  readBytes: async (uri) => new File(uri).bytes(),
  writeTemporaryFile: (fileName, content) =>
    runAsync(() => {
      const file = new File(Paths.cache, OUTGOING_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      return file.uri;
    }),
  deleteTemporaryFiles: (excludedUri) =>
    runAsync(() => {
      // iOS spells one path both with and without `/private`, so names are compared instead of URIs.
      const excludedName = excludedUri && new File(excludedUri).name;
      for (const entry of listTemporaryEntries()) {
        if (entry.name !== excludedName) entry.delete();
      }
    }),
};
