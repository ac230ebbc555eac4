import { useEffect, useEffectEvent, type ReactElement } from "react";

import { useBackupFlow } from "@/components/backup/use-backup-flow";
import { InvalidCallFile } from "@/components/sharing/invalid-call-file";
import { ReceiveFrame } from "@/components/sharing/receive-frame";
import { ReceivedCall } from "@/components/sharing/received-call";
import { EmptyState } from "@/components/ui/empty-state";
import { useClassifiedFile } from "@/hooks/use-call-file";
import { useTranslator } from "@/hooks/use-translator";
import { restoreFileContent } from "@/services/backup/backup-file";
import type { StackScreenProps } from "@/types/navigation";

/** Opens any file. It shows a call file itself, and gives way to the flow of another kind. */
export function ReceiveCallScreen({ route, navigation }: StackScreenProps<"ReceiveCall">): ReactElement {
  const { t } = useTranslator();
  const file = useClassifiedFile(route.params);
  const { startFlow } = useBackupFlow();

  const startRestore = useEffectEvent((content: unknown) => {
    navigation.goBack();
    startFlow((context) => restoreFileContent(context, content));
  });
  useEffect(() => {
    if (file?.kind === "backup") startRestore(file.content);
    if (file?.kind === "records") navigation.replace("ImportFile", route.params);
  }, [file, navigation, route.params]);

  const result = file?.kind === "call" ? file.result : undefined;
  if (result?.ok) return <ReceivedCall sharedCall={result.sharedCall} />;
  return (
    <ReceiveFrame>
      {result ? (
        <InvalidCallFile failure={result} />
      ) : (
        <EmptyState illustration="page" message={t("sharing.receive.opening")} testID="call-file-loading" />
      )}
    </ReceiveFrame>
  );
}
