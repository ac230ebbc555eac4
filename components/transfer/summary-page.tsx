import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconSummary, type IconSummaryProps } from "@/components/backup/icon-summary";
import { AppText } from "@/components/ui/app-text";
import { Divider, RuledPage } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { getMonthKey } from "@/utils/common/local-date";
import { getMonthRole } from "@/utils/goals/roles";
import type { ImportedSettings } from "@/utils/transfer/import-batch";
import { COUNTED_KINDS, type ImportSummary } from "@/utils/transfer/import-summary";

interface SummaryPageProps extends IconSummaryProps {
  counts: ImportSummary["addedCounts"];
  settings: ImportedSettings;
}

/** What an import adds: a large figure for each kind of record, and a line for each setting. */
export function SummaryPage({ counts, settings, ...headerProps }: SummaryPageProps): ReactElement {
  const { t, formatNumber } = useTranslator();
  const today = useToday();
  const { publisherName, roleChanges, creditCapHours } = settings;
  const role = roleChanges && getMonthRole(roleChanges, getMonthKey(today)).role;
  const settingLines = [
    publisherName && t("transfer.preview.alsoName", { name: publisherName }),
    role && t("transfer.preview.alsoRoles", { role: t(`goals.role.${role}`) }),
    creditCapHours !== undefined && t("transfer.preview.alsoCreditCap"),
  ].filter(Boolean);
  const kinds = COUNTED_KINDS.filter((kind) => counts[kind] > 0);

  return (
    <RuledPage testID="import-summary">
      <IconSummary {...headerProps} />
      {kinds.length > 0 && (
        <>
          <Divider isAccent />
          <Row isWrapping style={styles.figures}>
            {kinds.map((kind) => (
              <Column key={kind} accessible testID={`import-count-${kind}`}>
                <AppText variant="title" color="accent" isTabular>
                  {formatNumber(counts[kind])}
                </AppText>
                <AppText variant="secondary" color="textSecondary">
                  {t(`transfer.count.${kind}`, { count: counts[kind] })}
                </AppText>
              </Column>
            ))}
          </Row>
        </>
      )}
      {settingLines.length > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {settingLines.join("\n")}
        </AppText>
      )}
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: SPACING.xxl, rowGap: SPACING.sm },
});
