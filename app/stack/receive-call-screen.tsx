import type { ReactElement } from "react";

import { InvalidCallFile } from "@/components/sharing/invalid-call-file";
import { ReceivedCall } from "@/components/sharing/received-call";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { useCallFile } from "@/hooks/use-call-file";
import { useTranslator } from "@/hooks/use-translator";
import type { StackScreenProps } from "@/types/navigation";

export function ReceiveCallScreen({ route }: StackScreenProps<"ReceiveCall">): ReactElement {
  const { t } = useTranslator();
  const result = useCallFile(route.params);
  return (
    <Screen header={<BackHeader title={t("sharing.receive.title")} />} testID="receive-call-screen">
      {!result && <EmptyState illustration="page" message={t("sharing.receive.opening")} testID="call-file-loading" />}
      {result?.ok === true && <ReceivedCall sharedCall={result.sharedCall} />}
      {result?.ok === false && <InvalidCallFile failure={result} />}
    </Screen>
  );
}
