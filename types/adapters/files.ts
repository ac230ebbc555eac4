import type { Unsubscribe } from "./device";

export interface PickedFile {
  uri: string;
  name: string;
}

export interface Files {
  /** Opens the system's document picker for any file type. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Rejects when `uri` cannot be read. */
  getSizeBytes: (uri: string) => Promise<number>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Writes `fileName`, which must not contain a path, to the temporary directory and returns its `file://` URI. */
  writeTemporaryFile: (fileName: string, content: string | Uint8Array) => Promise<string>;
  /** Deletes what `writeTemporaryFile` wrote and the copies of picked and incoming files, except `excludedUri`. */
  deleteTemporaryFiles: (excludedUri?: string) => Promise<void>;
}

/** The files that the user opens with this app from another app. */
export interface IncomingFiles {
  /** Returns the URI of a file opened before `subscribeToUris` was called, only once. */
  consumeLaunchUri: () => string | undefined;
  subscribeToUris: (listener: (uri: string) => void) => Unsubscribe;
}
