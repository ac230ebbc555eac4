import type { ReactElement } from "react";

import { useStartRestore } from "@/components/backup/use-backup-flow";
import { ImportFrame } from "@/components/transfer/import-frame";
import { PasteSheet } from "@/components/transfer/paste-sheet";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListCard, RuledPage } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { usePickFile } from "@/hooks/use-call-file";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { StackScreenProps } from "@/types/navigation";

const SOURCES = [
  { name: "sheet", icon: "table" },
  { name: "witnessWork", icon: "archive-outline" },
  { name: "contacts", icon: "account-multiple-outline" },
  { name: "doorleaf", icon: "door" },
] as const satisfies readonly { name: string; icon: IconName }[];

/** The one way in, for any file, for pasted cells and for a backup on the server. */
export function ImportScreen({ navigation }: StackScreenProps<"Import">): ReactElement {
  const { t } = useTranslator();
  const openSheet = useOpenSheet();
  const pickFile = usePickFile("ImportFile");
  const startRestore = useStartRestore();
  return (
    <ImportFrame testID="import-screen">
      <RuledPage>
        <Column gap="xs">
          <AppText role="heading" variant="subheading">
            {t("transfer.start.heading")}
          </AppText>
          <AppText color="textSecondary">{t("transfer.start.message")}</AppText>
        </Column>
        <Column gap="sm">
          <Button
            label={t("sharing.receive.chooseFile")}
            icon="folder-open-outline"
            onPress={pickFile}
            testID="import-file-button"
          />
          <Button
            label={t("transfer.start.paste")}
            icon="content-paste"
            variant="tonal"
            onPress={() =>
              openSheet(<PasteSheet onFileWritten={(uri) => navigation.navigate("ImportFile", { uri })} />)
            }
            testID="import-paste-button"
          />
        </Column>
      </RuledPage>
      <ListCard>
        <ListRow
          icon="cloud-download-outline"
          title={t("transfer.start.restore")}
          subtitle={t("transfer.start.restoreHint")}
          onPress={startRestore}
          testID="welcome-restore"
        />
      </ListCard>
      <Column>
        <SectionHeader title={t("transfer.start.sources")} />
        <ListCard>
          {SOURCES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              iconColor="textSecondary"
              title={t(`transfer.source.${name}`)}
              subtitle={t(`transfer.sourceHint.${name}`)}
            />
          ))}
        </ListCard>
      </Column>
    </ImportFrame>
  );
}
