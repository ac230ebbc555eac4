import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { classifyFile, type ClassifiedFile } from "@/services/file-classification";

import { useAdapters } from "./use-adapters";
import { useShowSnackbar } from "./use-overlays";
import { useServiceContext } from "./use-records";
import { useTranslator } from "./use-translator";

interface FileRequest {
  uri: string;
}

/** Reads a file, and returns undefined meanwhile. Each new `request` object reads again, even the same URI. */
export function useClassifiedFile(request: FileRequest): ClassifiedFile | undefined {
  const context = useServiceContext();
  const [response, setResponse] = useState<{ request: FileRequest; result: ClassifiedFile }>();

  useEffect(() => {
    let isCurrent = true;
    void classifyFile(context, request.uri).then((result) => {
      if (isCurrent) setResponse({ request, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [context, request]);

  return response?.request === request ? response.result : undefined;
}

/** Returns a function that opens the document picker and shows the chosen file on `screenName`. */
export function usePickFile(screenName: "ReceiveCall" | "ImportFile"): () => void {
  const { t } = useTranslator();
  const { files, logError } = useAdapters();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  return () =>
    void files.pickFile().then(
      (file) => file && navigation.navigate(screenName, { uri: file.uri }),
      (error: unknown) => {
        logError("pickFile", error);
        showSnackbar({ message: t("sharing.receive.pickerFailed") });
      },
    );
}
