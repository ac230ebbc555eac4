import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { Screen } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { useTranslator } from "@/hooks/use-translator";

/** The frame of each state of the Receive screen. A snackbar appears above `footer`. */
export function ReceiveFrame({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen header={<BackHeader title={t("sharing.receive.title")} />} footer={footer} testID="receive-call-screen">
      {children}
    </Screen>
  );
}
