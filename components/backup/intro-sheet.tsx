import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Illustration } from "@/components/ui/illustration";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { useAdapters } from "@/hooks/use-adapters";
import { useTranslator } from "@/hooks/use-translator";

import { IconSummary } from "./icon-summary";

/** Says what a backup sends and where, before the user gives an address. */
export function IntroSheet({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslator();
  const { backupApi } = useAdapters();
  return (
    <Sheet
      title={t("backup.intro.title")}
      footer={<Button label={t("backup.continue")} isFlexible onPress={onContinue} testID="backup-intro-continue" />}
    >
      <Column gap="lg">
        <View style={styles.illustration}>
          <Illustration name="cloud" />
        </View>
        <IconSummary icon="notebook-outline" title={t("backup.intro.whatTitle")} detail={t("backup.intro.what")} />
        <IconSummary
          icon="server-outline"
          title={t("backup.intro.whereTitle")}
          detail={t("backup.intro.where", { server: backupApi.serverName })}
        />
        <IconSummary icon="shield-lock-outline" title={t("backup.intro.whenTitle")} detail={t("backup.intro.when")} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: "center" },
});
