import { useStartRestore } from "@/components/backup/use-backup-flow";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useIncomingFiles } from "@/hooks/use-incoming-files";
import { useServiceContext } from "@/hooks/use-records";
import { purgeDeletedCalls } from "@/services/calls";

export interface LaunchOptions {
  /** True when the user chose to restore a backup after a damaged load. */
  shouldRestore?: boolean;
}

/** Runs the launch tasks and handles events from outside the app. It mounts once the navigators are ready. */
export function AppEffects({ shouldRestore }: LaunchOptions): null {
  const context = useServiceContext();
  const { notifications } = context.adapters;
  const navigation = useNavigation();

  useIncomingFiles();

  const startRestore = useEffectEvent(useStartRestore());
  useEffect(() => {
    if (shouldRestore) startRestore();
  }, [shouldRestore]);

  useEffect(() => {
    void purgeDeletedCalls(context);
  }, [context]);

  useEffect(
    () =>
      notifications.subscribeToTaps((date) =>
        navigation.navigate("Tabs", { screen: "Calendar", params: { date } }, { pop: true }),
      ),
    [navigation, notifications],
  );

  return null;
}
