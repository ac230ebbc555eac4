import type { ReactElement } from "react";

import { useCallActions } from "@/components/calls/use-call-actions";
import { ActionTile } from "@/components/ui/action-tile";

export function ShareCallTile({ callId }: { callId: string }): ReactElement {
  const { title, icon, onPress } = useCallActions(callId).share;
  return <ActionTile label={title} icon={icon} onPress={onPress} testID="share-call-button" />;
}
