import type { Files, IncomingFiles, PickedFile } from "@/types/adapters/files";

import { createEventSource } from "./event-source";

const TEMPORARY_DIRECTORY_URI = "file:///cache/";

export interface FakeFiles extends Files {
  readonly contentsByUri: Map<string, Uint8Array>;
  /** What `pickFile` resolves to. */
  nextPickedFile: PickedFile | null;
  /** Stores a file outside the temporary directory, as another app would. */
  addFile: (name: string, content: string | Uint8Array) => PickedFile;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
}

export function createFakeFiles(): FakeFiles {
  const contentsByUri = new Map<string, Uint8Array>();

  function storeContent(uri: string, content: string | Uint8Array): string {
    contentsByUri.set(uri, typeof content === "string" ? new TextEncoder().encode(content) : content);
    return uri;
  }

  function getContent(uri: string): Uint8Array {
    const content = contentsByUri.get(uri);
    if (!content) throw new Error(`file ${uri} does not exist`);
    return content;
  }

  const files: FakeFiles = {
    contentsByUri,
    nextPickedFile: null,
    addFile: (name, content) => ({ name, uri: storeContent(`file:///downloads/${encodeURIComponent(name)}`, content) }),
    pickFile: async () => files.nextPickedFile,
    getSizeBytes: async (uri) => getContent(uri).length,
    readBytes: async (uri) => getContent(uri),
    writeTemporaryFile: async (fileName, content) => {
      if (/[/\\]/.test(fileName)) throw new Error(`fileName must not contain a path, got ${fileName}`);
      return storeContent(TEMPORARY_DIRECTORY_URI + encodeURIComponent(fileName), content);
    },
    deleteTemporaryFiles: async (excludedUri) => {
      for (const uri of contentsByUri.keys()) {
        if (uri.startsWith(TEMPORARY_DIRECTORY_URI) && uri !== excludedUri) contentsByUri.delete(uri);
      }
    },
  };
  return files;
}

export interface FakeIncomingFiles extends IncomingFiles {
  /** Opens `uri` with the app. Until the app subscribes, it is kept as the launch URI. */
  openFile: (uri: string) => void;
}

export function createFakeIncomingFiles(): FakeIncomingFiles {
  const { subscribe, emit } = createEventSource<string>();
  let launchUri: string | undefined;
  return {
    openFile: (uri) => {
      launchUri = uri;
      emit(uri);
    },
    consumeLaunchUri: () => {
      const uri = launchUri;
      launchUri = undefined;
      return uri;
    },
    subscribeToUris: (listener) =>
      subscribe((uri) => {
        launchUri = undefined;
        listener(uri);
      }),
  };
}
