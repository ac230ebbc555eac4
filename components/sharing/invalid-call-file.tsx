import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePickFile } from "@/hooks/use-call-file";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_CALL_FILE_MEGABYTES } from "@/schemas/share-packet";
import type { CallFileFailure } from "@/services/call-import";

export function InvalidCallFile({ failure }: { failure: CallFileFailure }): ReactElement {
  const { t } = useTranslator();
  const pickCallFile = usePickFile("ReceiveCall");
  const title = t("sharing.receive.invalid");
  const cause =
    failure.reason === "invalidField"
      ? t(`sharing.receive.failure.invalidField.${failure.section}`)
      : t(`sharing.receive.failure.${failure.reason}`, { megabytes: MAX_CALL_FILE_MEGABYTES });
  useAnnouncement(title);
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="warning"
        title={title}
        message={cause}
        action={{
          label: t("sharing.receive.chooseFile"),
          icon: "folder-open-outline",
          onPress: pickCallFile,
          testID: "choose-file-button",
        }}
        testID={`call-file-${failure.reason}`}
      />
    </ScreenScrollView>
  );
}
