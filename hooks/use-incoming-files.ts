import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAdapters } from "./use-adapters";
import { useDeferredNavigation } from "./use-deferred-navigation";

/** Shows each file opened with the app on the Receive screen, and deletes the temporary files of earlier runs. */
export function useIncomingFiles(): void {
  const { files, incomingFiles, logError } = useAdapters();
  const navigation = useNavigation();
  const deferNavigation = useDeferredNavigation();

  useEffect(() => {
    const showFile = (uri: string): void => deferNavigation(() => navigation.navigate("ReceiveCall", { uri }));
    const launchUri = incomingFiles.consumeLaunchUri();
    if (launchUri !== undefined) showFile(launchUri);
    // The user cannot act on a failed deletion, and the next launch repeats it.
    files.deleteTemporaryFiles(launchUri).catch((error: unknown) => logError("deleteTemporaryFiles", error));
    return incomingFiles.subscribeToUris(showFile);
  }, [deferNavigation, files, incomingFiles, logError, navigation]);
}
