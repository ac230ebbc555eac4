import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { readCallFile, type CallFileResult } from "@/services/call-import";

import { useAdapters } from "./use-adapters";
import { useShowSnackbar } from "./use-overlays";
import { useServiceContext } from "./use-records";
import { useTranslator } from "./use-translator";

interface FileRequest {
  uri: string;
}

/** Reads a call file, and returns undefined meanwhile. Each new `request` object reads again, even the same URI. */
export function useCallFile(request: FileRequest): CallFileResult | undefined {
  const context = useServiceContext();
  const [response, setResponse] = useState<{ request: FileRequest; result: CallFileResult }>();

  useEffect(() => {
    let isCurrent = true;
    void readCallFile(context, request.uri).then((result) => {
      if (isCurrent) setResponse({ request, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [context, request]);

  return response?.request === request ? response.result : undefined;
}

/** Returns a function that opens the document picker and shows the chosen file on the Receive screen. */
export function usePickCallFile(): () => void {
  const { t } = useTranslator();
  const { files } = useAdapters();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  return () =>
    void files.pickFile().then(
      (file) => file && navigation.navigate("ReceiveCall", { uri: file.uri }),
      () => showSnackbar({ message: t("sharing.receive.pickerFailed") }),
    );
}
