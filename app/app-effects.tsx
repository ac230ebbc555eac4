import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useIncomingFiles } from "@/hooks/use-incoming-files";
import { useServiceContext } from "@/hooks/use-records";
import { purgeDeletedCalls } from "@/services/calls";

/** Runs the launch tasks and handles events from outside the app. It mounts once the navigators are ready. */
export function AppEffects(): null {
  const context = useServiceContext();
  const { notifications } = context.adapters;
  const navigation = useNavigation();

  useIncomingFiles();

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
