import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useMapLibrary } from "@/hooks/use-map-library";
import { useTranslator } from "@/hooks/use-translator";
import type { MapRegion } from "@/schemas/map";
import { describeSize } from "@/utils/common/size-text";
import { getRegionName, hasStreets } from "@/utils/map-regions/map-regions";

import { useMapRemoval } from "./use-map-removal";

export function RegionRow({ region }: { region: MapRegion }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { removeRegion } = useMapLibrary();
  const confirmRemoval = useMapRemoval();
  const name = getRegionName(translator, region);
  const detail = hasStreets(region) ? t("mapRegions.streetDetail") : t("mapRegions.worldDetail");
  const size = describeSize(translator, region.sizeBytes);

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
          onPress={() => confirmRemoval(name, t("mapRegions.removeMessage"), () => removeRegion(region))}
          testID="remove-region-button"
        />
      )}
    </ListRow>
  );
}
