import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { TaskProgress } from "@/components/transfer/import-frame";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Card, ListCard } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { SPACING } from "@/constants/theme";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useTask } from "@/hooks/use-task";
import { useTranslator } from "@/hooks/use-translator";
import { exportRecords, listExportableKinds } from "@/services/transfer/export-records";
import type { StackScreenProps } from "@/types/navigation";
import type { SheetKind } from "@/utils/transfer/spreadsheet/columns";

const ICONS: Record<SheetKind, IconName> = {
  days: "calendar-month-outline",
  calls: "account-multiple-outline",
  doors: "door",
};

export function ExportScreen({ navigation }: StackScreenProps<"Export">): ReactElement {
  const translator = useTranslator();
  const { t, locale } = translator;
  const context = useServiceContext();
  const kinds = useRecords(useShallow(listExportableKinds));
  const [request, setRequest] = useState<{ kind: SheetKind }>();
  const { result, isRunning, fraction } = useTask(request, ({ kind }, options) =>
    exportRecords(context, kind, { translator, language: locale.language }, options),
  );

  return (
    <Screen header={<BackHeader title={t("transfer.export.title")} />} testID="export-screen">
      <ScreenScrollView>
        {kinds.length === 0 ? (
          <EmptyState
            illustration="page"
            message={t("transfer.export.empty")}
            action={{ label: t("transfer.title"), onPress: () => navigation.replace("Import") }}
            testID="export-empty"
          />
        ) : (
          <>
            <AppText color="textSecondary" style={styles.message}>
              {t("transfer.export.message")}
            </AppText>
            <ListCard>
              {kinds.map((kind) => (
                <ListRow
                  key={kind}
                  icon={ICONS[kind]}
                  title={t(`transfer.kind.${kind}`)}
                  subtitle={t(`transfer.export.hint.${kind}`)}
                  trailingIcon="tray-arrow-up"
                  onPress={() => setRequest({ kind })}
                  testID={`export-${kind}`}
                />
              ))}
            </ListCard>
            {isRunning && fraction > 0 && (
              <Card>
                <TaskProgress label={t("transfer.export.writing")} fraction={fraction} />
              </Card>
            )}
            {!isRunning && result?.ok === false && (
              <Banner
                tone="error"
                message={t("transfer.export.failed")}
                actions={[{ label: t("common.retry"), onPress: () => setRequest(request && { ...request }) }]}
                testID="export-failure"
              />
            )}
            <Banner
              tone="warning"
              icon="lock-open-outline"
              title={t("transfer.export.warningTitle")}
              message={t("transfer.export.warning")}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs },
});
