import type { ReactElement } from "react";

import { useShowSnackbar } from "@/hooks/use-overlays";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Records } from "@/schemas/records";
import { postponeBackupPrompt, setAutomaticBackup } from "@/services/backup/automatic-backup";
import { backUpToServer } from "@/services/backup/manual-backup";
import { findUnsavedSince } from "@/utils/backup/backup-changes";
import { findBackupPrompt, type BackupPromptKind } from "@/utils/backup/backup-schedule";
import { toLocalDate } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";

import { PromptRow } from "./prompt-row";
import { useBackupFlow } from "./use-backup-flow";

/** Returns the kind of the backup row that is due, if any. */
function useBackupPromptKind(): BackupPromptKind | undefined {
  const today = useToday();
  return useRecords((records) => findBackupPrompt(records, today));
}

function describeRisk({ t, formatDate }: Translator, records: Records): string {
  const { lastBackup, lastFileBackup } = records.device;
  const unsavedSince = findUnsavedSince(records);
  if (!unsavedSince || !(lastBackup ?? lastFileBackup)) return t("backup.prompt.allAtRisk");
  return t("backup.prompt.changesAtRisk", { date: formatDate(toLocalDate(new Date(unsavedSince)), "shortDate") });
}

function RiskRow({ kind }: { kind: BackupPromptKind }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();
  const { runningFlow, startFlow } = useBackupFlow();
  const risk = useRecords((records) => describeRisk(translator, records));
  const lastCause = useRecords((records) => records.device.automaticFailure?.cause);
  const cause = kind === "automaticFailure" ? lastCause : undefined;

  async function postponePrompt(): Promise<void> {
    const result = await postponeBackupPrompt(context);
    if (result.ok) showSnackbar({ message: t("backup.prompt.postponed"), undo: result.undo });
  }

  return (
    <PromptRow
      icon={cause ? "cloud-alert-outline" : "cloud-upload-outline"}
      iconColor={cause ? "warning" : "accent"}
      action={t("backup.prompt.backUp")}
      message={cause ? `${t(`backup.prompt.cause.${cause}`)} ${risk}` : risk}
      isBusy={runningFlow !== undefined}
      onPress={() => startFlow(backUpToServer)}
      dismissLabel={t("backup.prompt.postpone")}
      onDismiss={postponePrompt}
      testID="backup-prompt"
    />
  );
}

function AutomaticOfferRow(): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const showSnackbar = useShowSnackbar();

  async function answerOffer(isOn: boolean): Promise<void> {
    const result = await setAutomaticBackup(context, isOn);
    const message = isOn ? t("backup.automatic.turnedOn") : t("backup.automatic.declined");
    if (result.ok) showSnackbar({ message, undo: result.undo });
  }

  return (
    <PromptRow
      icon="cloud-sync-outline"
      action={t("backup.automatic.title")}
      message={t("backup.automatic.detail")}
      onPress={() => answerOffer(true)}
      dismissLabel={t("backup.automatic.decline")}
      onDismiss={() => answerOffer(false)}
      testID="automatic-backup-offer"
    />
  );
}

/** Calendar's row for changes that no backup holds, or for the offer of automatic backups. */
export function BackupPrompt(): ReactElement | null {
  const kind = useBackupPromptKind();
  if (!kind) return null;
  return kind === "automaticOffer" ? <AutomaticOfferRow /> : <RiskRow kind={kind} />;
}

/** Offers a backup after a report was sent, and otherwise renders nothing. */
export function ReportBackupOffer(): ReactElement | null {
  const kind = useBackupPromptKind();
  return kind === "reportSent" ? <RiskRow kind={kind} /> : null;
}
