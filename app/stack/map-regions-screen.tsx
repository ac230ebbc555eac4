import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AddRegionCard } from "@/components/map-regions/add-region-card";
import { DownloadedStreetsRow } from "@/components/map-regions/downloaded-streets-row";
import { RegionRow } from "@/components/map-regions/region-row";
import { StreetsPanel } from "@/components/map-regions/streets-panel";
import { useStreetOffer } from "@/components/map-regions/use-street-offer";
import { SettingsSection } from "@/components/settings/settings-section";
import { Card } from "@/components/ui/card";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { SPACING } from "@/constants/theme";
import { useActiveCalls } from "@/hooks/use-calls";
import { useStreetCoverage } from "@/hooks/use-map-library";
import { useTranslator } from "@/hooks/use-translator";
import { isPinned } from "@/utils/common/distance";
import { groupItems } from "@/utils/common/list-sections";

export function MapRegionsScreen(): ReactElement {
  const { t } = useTranslator();
  const calls = useActiveCalls();
  const { regions, areas } = useStreetCoverage();
  const offer = useStreetOffer({ pins: calls.filter(isPinned) });
  const localityNames = [...new Set(areas.map(({ name }) => name))].sort();
  const sections = groupItems(
    [...regions].reverse(),
    ({ isBundled }) => (isBundled ? "bundled" : "added"),
    (sectionKey) => t(`mapRegions.${sectionKey}`),
  );

  return (
    <Screen header={<BackHeader title={t("mapRegions.title")} />} testID="map-regions-screen">
      <ScreenScrollView>
        {offer && (
          <Card style={styles.offer}>
            <StreetsPanel offer={offer} />
          </Card>
        )}
        {areas.length > 0 && (
          <SettingsSection title={t("mapRegions.streets.downloaded")}>
            {localityNames.map((name) => (
              <DownloadedStreetsRow key={name} name={name} downloads={areas.filter((area) => area.name === name)} />
            ))}
          </SettingsSection>
        )}
        {sections.map(({ key, title, items }) => (
          <SettingsSection key={key} title={title}>
            {items.map((region) => (
              <RegionRow key={region.directoryName} region={region} />
            ))}
          </SettingsSection>
        ))}
        <AddRegionCard />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
