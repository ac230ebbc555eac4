import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useConfirm } from "@/components/ui/use-confirm";
import { useMapLibrary } from "@/hooks/use-map-library";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { MapRegion } from "@/schemas/map";
import { describeSize } from "@/utils/common/size-text";
import { getRegionName, hasStreets } from "@/utils/map-regions/map-regions";

export function RegionRow({ region }: { region: MapRegion }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { removeRegion } = useMapLibrary();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();
  const name = getRegionName(translator, region);
  const detail = hasStreets(region) ? t("mapRegions.streetDetail") : t("mapRegions.worldDetail");
  const size = describeSize(translator, region.sizeBytes);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("mapRegions.removeTitle", { name }),
      message: t("mapRegions.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeRegion(region).then(
      () => showSnackbar({ message: t("mapRegions.removed", { name }) }),
      () => showSnackbar({ message: t("mapRegions.removeFailed", { name }) }),
    );
  }

  return (
    <ListRow
      icon={hasStreets(region) ? "map-outline" : "earth"}
      title={name}
      subtitle={`${detail} · ${size}\n${region.attribution}`.trim()}
      testID="region-row"
    >
      {!region.isBundled && (
        <IconButton
          label={t("common.removeItem", { name })}
          icon="trash-can-outline"
          color="error"
          onPress={confirmRemoval}
          testID="remove-region-button"
        />
      )}
    </ListRow>
  );
}
