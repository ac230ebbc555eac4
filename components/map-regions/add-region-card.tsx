import { useState, type ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RuledPage } from "@/components/ui/card";
import { useAdapters } from "@/hooks/use-adapters";
import { useMapLibrary, useRegionLoading } from "@/hooks/use-map-library";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { InstallFailure } from "@/services/map-library";
import { getRegionName } from "@/utils/map-regions/map-regions";

import { ExtractionProgress } from "./extraction-progress";

export function AddRegionCard(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { files } = useAdapters();
  const { addRegion, loadRegions } = useMapLibrary();
  const showSnackbar = useShowSnackbar();
  const status = useRegionLoading();
  const [isAdding, setIsAdding] = useState(false);
  const [failureReason, setFailureReason] = useState<InstallFailure["reason"]>();

  async function installPickedFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    const result = await addRegion(file.uri);
    if (result.ok) {
      const name = getRegionName(translator, result.region);
      showSnackbar({ message: t(result.isNew ? "mapRegions.installed" : "mapRegions.alreadyInstalled", { name }) });
    } else {
      setFailureReason(result.reason);
    }
    await files.deleteTemporaryFiles();
  }

  async function handleAdd(): Promise<void> {
    setFailureReason(undefined);
    setIsAdding(true);
    await installPickedFile().catch(() => setFailureReason("unreadableFile"));
    setIsAdding(false);
  }

  return (
    <RuledPage>
      <AppText>{t("mapRegions.intro")}</AppText>
      {status === "failed" && (
        <Banner
          tone="error"
          title={t("map.prepareFailed")}
          message={t("map.prepareFailedHint")}
          actions={[{ label: t("common.retry"), onPress: () => void loadRegions() }]}
        />
      )}
      {failureReason && (
        <Banner tone="error" message={t(`mapRegions.failure.${failureReason}`)} testID="region-error" />
      )}
      {isAdding || status === "loading" ? (
        <ExtractionProgress />
      ) : (
        <Button
          label={t("mapRegions.add")}
          icon="plus"
          variant="tonal"
          onPress={() => void handleAdd()}
          testID="add-region-button"
        />
      )}
      <AppText variant="secondary" color="textSecondary">
        {t("mapRegions.fileHint")}
      </AppText>
    </RuledPage>
  );
}
