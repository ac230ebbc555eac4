import { useEffect, type ReactElement } from "react";

import { ImportFlow } from "@/components/transfer/import-flow";
import { ImportProgress } from "@/components/transfer/import-frame";
import { useClassifiedFile } from "@/hooks/use-call-file";
import { isDoorleafFile } from "@/services/file-classification";
import type { StackScreenProps } from "@/types/navigation";

/** Imports a spreadsheet or another app's backup. A call file or a Doorleaf backup goes to its own flow. */
export function ImportFileScreen({ route, navigation }: StackScreenProps<"ImportFile">): ReactElement {
  const file = useClassifiedFile(route.params);
  const hasOwnFlow = file !== undefined && isDoorleafFile(file);
  useEffect(() => {
    if (hasOwnFlow) navigation.replace("ReceiveCall", route.params);
  }, [hasOwnFlow, navigation, route.params]);

  return file && !hasOwnFlow ? <ImportFlow uri={route.params.uri} /> : <ImportProgress stage="reading" fraction={0} />;
}
