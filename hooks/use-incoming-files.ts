import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAdapters } from "./use-adapters";

/** Shows each file opened with the app on the Receive screen, and deletes the temporary files of earlier runs. */
export function useIncomingFiles(): void {
  const { files, incomingFiles } = useAdapters();
  const navigation = useNavigation();

  useEffect(() => {
    const showFile = (uri: string): void => navigation.navigate("ReceiveCall", { uri });
    const launchUri = incomingFiles.consumeLaunchUri();
    if (launchUri !== undefined) showFile(launchUri);
    // The user cannot act on a failed deletion, and the next launch repeats it.
    files.deleteTemporaryFiles(launchUri).catch(() => {});
    return incomingFiles.subscribeToUris(showFile);
  }, [files, incomingFiles, navigation]);
}
