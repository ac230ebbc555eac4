import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

import type { IncomingFiles } from "@/types/adapters/files";

/** iOS delivers a document as `file://` and Android as `content://`. Any other URL is a link. */
const FILE_URI_PATTERN = /^(file|content):\/\//;

export const nativeIncomingFiles: IncomingFiles = {
  consumeLaunchUri: () => {
    const url = getLinkingURL();
    clearInitialURL();
    return url !== null && FILE_URI_PATTERN.test(url) ? url : undefined;
  },
  subscribeToUris: (listener) => {
    const subscription = addEventListener("url", ({ url }) => {
      // expo-linking also stores each later URL as the initial one, which would deliver it a second time.
      clearInitialURL();
      if (FILE_URI_PATTERN.test(url)) listener(url);
    });
    return () => subscription.remove();
  },
};
