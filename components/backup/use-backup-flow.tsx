import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useOpenSheet, useOverlayStores, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type {
  BackupContext,
  BackupFailure,
  BackupFlow,
  BackupOutcome,
  BackupResult,
} from "@/services/backup/backup-context";
import { restoreLatestBackup } from "@/services/backup/restore";
import { CancellationError } from "@/utils/common/task-progress";

import { createBackupPrompts } from "./backup-prompts";
import { FailureSheet } from "./failure-sheet";
import { useCloseScreensOnUndo, useEnableReminders } from "./use-restore-effects";

export interface BackupFlowRunner {
  runningFlow: BackupFlow | undefined;
  /** Does nothing while another flow runs. */
  startFlow: (flow: BackupFlow) => void;
}

const CANCELLED: BackupResult = { ok: true, outcome: "cancelled" };
/** The outcomes that are not what the user asked for. */
const NEUTRAL_OUTCOMES: readonly BackupOutcome[] = ["cancelled", "unconfirmedCancel", "finishedBeforeCancel"];

/** A dismissed question has no outcome. A rejection by the file system or the keychain becomes `unexpected`. */
async function runFlow(flow: BackupFlow, context: BackupContext, signal: AbortSignal): Promise<BackupResult> {
  try {
    const result = await flow(context);
    return !result.ok && signal.aborted ? CANCELLED : result;
  } catch (error) {
    if (error instanceof CancellationError) return signal.aborted ? CANCELLED : { ok: true };
    context.adapters.logError("backupFlow", error);
    return { ok: false, reason: "unexpected" };
  } finally {
    context.prompts.endStage();
  }
}

/** Runs backup use cases with their sheets, and shows each result. */
export function useBackupFlow(): BackupFlowRunner {
  const context = useServiceContext();
  const { t, locale } = useTranslator();
  const { sheetStore } = useOverlayStores();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();
  const enableReminders = useEnableReminders();
  const closeScreensOnUndo = useCloseScreensOnUndo();
  const [runningFlow, setRunningFlow] = useState<BackupFlow>();

  /** Resolves to the flow that the user chooses next, such as a retry. */
  function showFailure(failure: BackupFailure, failedFlow: BackupFlow): Promise<BackupFlow | undefined> {
    context.adapters.haptics.playFeedback("warning");
    return new Promise((resolve) => {
      openSheet(<FailureSheet failure={failure} failedFlow={failedFlow} onStartFlow={resolve} />, () =>
        resolve(undefined),
      );
    });
  }

  /** Runs `flow` and shows its result. Resolves to the flow to run next, if any. */
  async function presentFlow(flow: BackupFlow): Promise<BackupFlow | undefined> {
    const controller = new AbortController();
    const prompts = { ...createBackupPrompts(context, sheetStore, controller, t), enableReminders };
    setRunningFlow(() => flow);
    const result = await runFlow(flow, { ...context, prompts, language: locale.language }, controller.signal);
    setRunningFlow(undefined);

    if (!result.ok && result.reason !== "writeFailed") return showFailure(result, flow);
    if (result.ok && result.callFileUri) navigation.navigate("ReceiveCall", { uri: result.callFileUri });
    if (result.ok && result.outcome) {
      if (!NEUTRAL_OUTCOMES.includes(result.outcome)) context.adapters.haptics.playFeedback("success");
      const undo = result.undo && result.outcome === "restored" ? closeScreensOnUndo(result.undo) : result.undo;
      showSnackbar({ message: t(`backup.outcome.${result.outcome}`), undo });
    }
    return undefined;
  }

  async function presentFlows(initialFlow: BackupFlow): Promise<void> {
    let flow: BackupFlow | undefined = initialFlow;
    while (flow) flow = await presentFlow(flow);
  }

  function startFlow(flow: BackupFlow): void {
    if (!runningFlow) void presentFlows(flow);
  }

  return { runningFlow, startFlow };
}

/** Returns a function that signs in if needed and restores the latest backup. It works on any screen. */
export function useStartRestore(): () => void {
  const { startFlow } = useBackupFlow();
  return () => startFlow(restoreLatestBackup);
}
