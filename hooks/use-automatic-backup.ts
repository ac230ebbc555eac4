import { useEffect } from "react";

import { revokePendingTokens } from "@/services/backup/account";
import { backUpAutomatically } from "@/services/backup/automatic-backup";
import type { ServiceContext } from "@/services/service-context";

import { useForegroundEffect } from "./use-foreground-effect";
import { useServiceContext } from "./use-records";

function startBackupTasks(context: ServiceContext): void {
  void revokePendingTokens(context);
  void backUpAutomatically(context);
}

/** At launch and on foreground, finishes an offline sign-out and makes the automatic backup if one is due. */
export function useAutomaticBackup(): void {
  const context = useServiceContext();
  useEffect(() => startBackupTasks(context), [context]);
  useForegroundEffect(() => startBackupTasks(context));
}
