import type { ReactElement } from "react";

import { AddRegionCard } from "@/components/map-regions/add-region-card";
import { RegionRow } from "@/components/map-regions/region-row";
import { SettingsSection } from "@/components/settings/settings-section";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { useMapLibraryState } from "@/hooks/use-map-library";
import { useTranslator } from "@/hooks/use-translator";
import { groupItems } from "@/utils/common/list-sections";

export function MapRegionsScreen(): ReactElement {
  const { t } = useTranslator();
  const sections = groupItems(
    [...useMapLibraryState("regions")].reverse(),
    ({ isBundled }) => (isBundled ? "bundled" : "added"),
    (sectionKey) => t(`mapRegions.${sectionKey}`),
  );

  return (
    <Screen header={<BackHeader title={t("mapRegions.title")} />} testID="map-regions-screen">
      <ScreenScrollView>
        <AddRegionCard />
        {sections.map(({ key, title, items }) => (
          <SettingsSection key={key} title={title}>
            {items.map((region) => (
              <RegionRow key={region.directoryName} region={region} />
            ))}
          </SettingsSection>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
