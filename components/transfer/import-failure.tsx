import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePickFile } from "@/hooks/use-call-file";
import { useTranslator } from "@/hooks/use-translator";
import { BYTES_PER_MEGABYTE } from "@/schemas/limits";
import { MAX_IMPORT_BYTES, type SourceFailure } from "@/services/transfer/import-source";
import type { Failure } from "@/types/result";
import { MAX_COLUMN_COUNT } from "@/utils/transfer/spreadsheet/table";

import { ImportFrame } from "./import-frame";

export function ImportFailure({ failure }: { failure: SourceFailure | Failure<"unexpected"> }): ReactElement {
  const { t } = useTranslator();
  const pickFile = usePickFile("ImportFile");
  const title = t(`transfer.failure.${failure.reason}.title`);
  const cause = t(`transfer.failure.${failure.reason}.message`, {
    megabytes: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE,
    maxColumnCount: MAX_COLUMN_COUNT,
    rowNumber: failure.reason === "unclosedQuote" ? failure.rowNumber : undefined,
  });
  useAnnouncement(title);
  return (
    <ImportFrame testID="import-failure">
      <EmptyState
        illustration="warning"
        title={title}
        message={`${cause} ${t("transfer.failure.unchanged")}`}
        action={{
          label: t("sharing.receive.chooseFile"),
          icon: "folder-open-outline",
          onPress: pickFile,
          testID: "import-file-button",
        }}
        testID={`import-failure-${failure.reason}`}
      />
    </ImportFrame>
  );
}
