import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { SPACING } from "@/constants/theme";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import { recordCountsSchema } from "@/schemas/record-counts";
import type { RestorePreview } from "@/services/backup/backup-context";
import { describeCreationTime, describeOrigin } from "@/utils/backup/backup-text";

import { BackupSummary } from "./backup-summary";

const COUNTED_SECTIONS = recordCountsSchema.keyof().options;
/** These have a row even when neither side has any. */
const MAIN_SECTIONS: readonly string[] = ["calls", "days"];
const COUNT_COLUMN_WIDTH = "30%";

function CountTable({ localCounts, backupCounts }: Pick<RestorePreview, "localCounts" | "backupCounts">): ReactElement {
  const { t, formatNumber } = useTranslator();
  const sections = COUNTED_SECTIONS.filter(
    (section) => MAIN_SECTIONS.includes(section) || localCounts[section] + backupCounts[section] > 0,
  );
  return (
    <RuledList>
      <Row aria-hidden gap="sm" style={[styles.row, styles.headerRow]}>
        <AppText variant="caption" weight="semibold" color="textSecondary" align="right" style={styles.header}>
          {t("backup.confirmation.thisPhone")}
        </AppText>
        <AppText variant="caption" weight="semibold" color="accent" align="right" style={styles.header}>
          {t("backup.confirmation.backup")}
        </AppText>
      </Row>
      {sections.map((section) => {
        const name = t(`backup.section.${section}`);
        const local = formatNumber(localCounts[section]);
        const backup = formatNumber(backupCounts[section]);
        return (
          <Row
            key={section}
            accessible
            role="group"
            aria-label={t("backup.confirmation.rowLabel", { name, local, backup })}
            gap="sm"
            style={styles.row}
          >
            <AppText variant="rowLabel" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="rowLabel" color="textSecondary" align="right" isTabular style={styles.count}>
              {local}
            </AppText>
            <AppText variant="rowTitle" align="right" isTabular style={styles.count}>
              {backup}
            </AppText>
          </Row>
        );
      })}
    </RuledList>
  );
}

interface RestoreSheetProps extends RestorePreview {
  onChoose: (choice: "restore" | "openFuller") => void;
}

export function RestoreSheet({
  meta,
  isMuchSmaller,
  fullerBackup,
  isPasswordReused,
  onChoose,
  ...counts
}: RestoreSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const closeSheet = useCloseSheet();
  const hasLocalRecords = COUNTED_SECTIONS.some((section) => counts.localCounts[section] > 0);
  const consequences = [t("backup.confirmation.warning"), isPasswordReused && t("backup.confirmation.passwordReused")];
  return (
    <Sheet
      title={t("backup.confirmation.title")}
      footer={
        <>
          <Button label={t("common.cancel")} variant="tonal" isFlexible onPress={closeSheet} testID="restore-cancel" />
          <Button
            label={t("backup.restore")}
            variant={hasLocalRecords ? "destructive" : "filled"}
            isFlexible
            onPress={() => onChoose("restore")}
            testID="restore-confirm"
          />
        </>
      }
    >
      <BackupSummary meta={meta} icon="backup-restore" />
      {fullerBackup && (
        <Banner
          tone="warning"
          icon="history"
          title={t("backup.confirmation.fullerTitle")}
          message={`${describeCreationTime(translator, fullerBackup)} · ${describeOrigin(translator, fullerBackup)}`}
          actions={[
            {
              label: t("backup.confirmation.openFuller"),
              onPress: () => onChoose("openFuller"),
              testID: "restore-fuller",
            },
          ]}
        />
      )}
      <Banner
        tone={hasLocalRecords ? "warning" : "accent"}
        title={isMuchSmaller ? t("backup.confirmation.muchSmaller") : undefined}
        message={consequences.filter(Boolean).join(" ")}
      />
      <CountTable {...counts} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  headerRow: { justifyContent: "flex-end", alignItems: "flex-end" },
  name: { flex: 1 },
  // A header grows past its column, so that large text does not break it inside a word.
  header: { minWidth: COUNT_COLUMN_WIDTH },
  count: { width: COUNT_COLUMN_WIDTH },
});
