import { useEffect, useEffectEvent } from "react";

import { useStartRestore } from "@/components/backup/use-backup-flow";
import { useAutomaticBackup } from "@/hooks/use-automatic-backup";
import { useIncomingFiles } from "@/hooks/use-incoming-files";
import { useServiceContext } from "@/hooks/use-records";
import { useReminderTaps } from "@/hooks/use-reminder-taps";
import { purgeDeletedCalls } from "@/services/calls";
import { recordFirstUse } from "@/services/submission";

export interface LaunchOptions {
  /** True when the user chose to restore a backup after a corrupt load. */
  shouldRestore?: boolean;
}

/** Runs the launch tasks and handles events from outside the app. It mounts once the navigators are ready. */
export function AppEffects({ shouldRestore }: LaunchOptions): null {
  const context = useServiceContext();

  useIncomingFiles();
  useReminderTaps();
  useAutomaticBackup();

  const startRestore = useEffectEvent(useStartRestore());
  useEffect(() => {
    if (shouldRestore) startRestore();
  }, [shouldRestore]);

  useEffect(() => {
    void purgeDeletedCalls(context);
    void recordFirstUse(context);
  }, [context]);

  return null;
}
