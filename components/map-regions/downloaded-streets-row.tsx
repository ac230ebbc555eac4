import { sumBy } from "es-toolkit/math/sumBy";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { useMapLibrary, useStreetState } from "@/hooks/use-map-library";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { DownloadedArea } from "@/schemas/map";
import { toLocalDate } from "@/utils/common/local-date";
import { describeSize } from "@/utils/common/size-text";

import { useMapRemoval } from "./use-map-removal";

/** The downloaded squares of one locality, with Update and Remove. */
export function DownloadedStreetsRow({
  name,
  downloads,
}: {
  name: string;
  downloads: readonly DownloadedArea[];
}): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const { isLargeText } = useWidthClass();
  const showSnackbar = useShowSnackbar();
  const confirmRemoval = useMapRemoval();
  const { downloadAreas, removeAreas } = useMapLibrary().streets;
  const isDownloading = useStreetState((state) => state.progress !== undefined);
  const areas = downloads.map(({ area }) => area);
  const oldestTimeMs = Math.min(...downloads.map(({ extractedAt }) => Date.parse(extractedAt)));
  const details = [
    t("mapRegions.streets.squareCount", { count: areas.length }),
    describeSize(
      translator,
      sumBy(downloads, ({ sizeBytes }) => sizeBytes),
    ),
  ];

  async function updateAreas(): Promise<void> {
    const result = await downloadAreas(areas);
    if (result.ok) {
      showSnackbar({
        message: t(result.changedCount > 0 ? "mapRegions.streets.updated" : "mapRegions.streets.current", { name }),
      });
    } else if (result.reason !== "cancelled") {
      showSnackbar({ message: t(`mapRegions.streets.failure.${result.reason}.title`) });
    }
  }

  return (
    <ListRow
      icon={isLargeText ? undefined : "map-outline"}
      title={name}
      subtitle={`${details.join(" · ")}\n${formatDate(toLocalDate(new Date(oldestTimeMs)), "shortDateYear")}`}
      testID="downloaded-streets-row"
    >
      <Row>
        <IconButton
          label={t("mapRegions.streets.update", { name })}
          icon="refresh"
          isDisabled={isDownloading}
          onPress={() => void updateAreas()}
          testID="update-streets-button"
        />
        <IconButton
          label={t("common.removeItem", { name })}
          icon="trash-can-outline"
          color="error"
          isDisabled={isDownloading}
          onPress={() => confirmRemoval(name, t("mapRegions.streets.removeMessage"), () => removeAreas(areas))}
          testID="remove-streets-button"
        />
      </Row>
    </ListRow>
  );
}
