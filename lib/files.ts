import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

import type { Files } from "@/types/adapters/files";

const OUTGOING_DIRECTORY_NAME = "outgoing";
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

/** Turns the result or exception of a synchronous file operation into a promise. */
function runAsync<Value>(operation: () => Value): Promise<Value> {
  return Promise.resolve().then(operation);
}

export const nativeFiles: Files = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ type: "*/*" });
    return assets?.[0] ?? null;
  },
  getSizeBytes: (uri) =>
    runAsync(() => {
      const file = new File(uri);
      if (!file.exists) throw new Error(`file ${uri} does not exist or is unreadable`);
      return file.size;
    }),
  readBytes: (uri) => new File(uri).bytes(),
  writeTemporaryFile: (fileName, content) =>
    runAsync(() => {
      const file = new File(Paths.cache, OUTGOING_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      return file.uri;
    }),
  deleteTemporaryFiles: () =>
    runAsync(() => {
      for (const directoryName of [OUTGOING_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
    }),
};
