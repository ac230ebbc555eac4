import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useAdapters } from "@/hooks/use-adapters";
import { useTranslator } from "@/hooks/use-translator";
import type { LocationFailure } from "@/services/location";

/** Explains why there is no position, with the action that can fix it. */
export function LocationBanner({
  failure: { reason },
  onRetry,
}: {
  failure: LocationFailure;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslator();
  const { linking } = useAdapters();
  const action =
    reason === "blocked"
      ? { label: t("common.openSettings"), onPress: () => void linking.openAppSettings() }
      : { label: reason === "denied" ? t("location.allow") : t("common.retry"), onPress: onRetry };
  return (
    <Banner
      tone="warning"
      icon="map-marker-off-outline"
      message={t(`location.failure.${reason}`)}
      actions={[action]}
      testID="location-banner"
    />
  );
}
