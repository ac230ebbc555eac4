import { useState, type ReactElement } from "react";

import { IconSummary } from "@/components/backup/icon-summary";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useServiceContext } from "@/hooks/use-records";
import { useTask } from "@/hooks/use-task";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { placeCalls, type PlacementProgress } from "@/services/transfer/place-calls";

/** Offers to pin `calls` by their addresses. After a stop or a failure it continues where it ended. */
export function PlaceCallsCard({ calls }: { calls: readonly Call[] }): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const [progress, setProgress] = useState<PlacementProgress>({ checkedCount: 0, placedCount: 0 });
  const [request, setRequest] = useState<{ initialProgress: PlacementProgress }>();
  const { result, isRunning } = useTask(request, ({ initialProgress }, { signal }) =>
    placeCalls(context, calls, { signal, initialProgress, onProgress: setProgress }),
  );
  const { checkedCount, placedCount } = progress;
  const total = calls.length;
  const hasFailed = request !== undefined && !isRunning && result !== "stopped";

  if (checkedCount === total) {
    return (
      <Card aria-live="polite" testID="import-pins-result">
        <IconSummary
          icon="map-marker-outline"
          tone={placedCount > 0 ? "success" : "neutral"}
          title={t("transfer.pins.result", { placedCount, total })}
          detail={t(placedCount < total ? "transfer.pins.remaining" : "transfer.pins.complete")}
        />
      </Card>
    );
  }
  const progressText = t("transfer.pins.progress", { checkedCount, total });
  return (
    <Card testID="import-pins">
      <IconSummary
        icon="map-marker-outline"
        title={isRunning ? progressText : t("transfer.pins.title", { count: total - placedCount })}
        detail={t("transfer.pins.message")}
      />
      {(isRunning || checkedCount > 0) && <ProgressBar label={progressText} fraction={checkedCount / total} />}
      {hasFailed && <Banner tone="error" message={t("transfer.pins.failed")} testID="import-pins-failed" />}
      {isRunning ? (
        <Button
          label={t("transfer.pins.stop")}
          variant="tonal"
          onPress={() => setRequest(undefined)}
          testID="import-pins-stop"
        />
      ) : (
        <Button
          label={t(hasFailed ? "common.retry" : "transfer.pins.start")}
          variant="tonal"
          onPress={() => setRequest({ initialProgress: progress })}
          testID="import-pins-start"
        />
      )}
    </Card>
  );
}
