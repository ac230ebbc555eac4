import { useAdapters } from "@/hooks/use-adapters";
import { useIsMapDrawn, useMapLibrary, useStreetCoverage, useStreetState } from "@/hooks/use-map-library";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useDevicePosition } from "@/hooks/use-position";
import { useTranslator } from "@/hooks/use-translator";
import type { Coordinates } from "@/schemas/call";
import type { MapArea } from "@/schemas/map-areas-api";
import type { StreetFailureReason } from "@/services/street-downloads";
import type { MapView } from "@/utils/map/map-camera";
import { formatAreaId } from "@/utils/map-regions/area-tiles";
import { hasStreets } from "@/utils/map-regions/map-regions";
import {
  filterUncovered,
  getAreaAt,
  isCenterUncovered,
  listMissingViewAreas,
} from "@/utils/map-regions/street-coverage";
import { planStreetOffer, type StreetOffer } from "@/utils/map-regions/street-offer";

export interface StreetOfferOptions {
  view?: MapView;
  /** The pins that need streets, wherever they are. */
  pins?: readonly Coordinates[];
  /** Finds the user, for a phone without streets whose view is too wide to choose a square. */
  locateUser?: () => Promise<Coordinates | undefined>;
}

export interface ActiveStreetOffer extends Omit<StreetOffer, "unavailableAreas"> {
  isDownloading: boolean;
  /** Why the latest download of these squares failed. */
  failureReason: StreetFailureReason | undefined;
  /** Downloads `areas`. When there are none, it downloads the square at the user's position. */
  startDownload: (areas: readonly MapArea[]) => void;
}

function useUncoveredPins(pins: readonly Coordinates[]): Coordinates[] {
  const coverage = useStreetCoverage();
  return filterUncovered(coverage, pins);
}

/** Returns what to offer for the streets that are missing, or undefined. Nothing is requested until `startDownload`. */
export function useStreetOffer({ view, pins = [], locateUser }: StreetOfferOptions): ActiveStreetOffer | undefined {
  const { t } = useTranslator();
  const { haptics } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const { streets } = useMapLibrary();
  const { position } = useDevicePosition();
  const isMapDrawn = useIsMapDrawn();
  const coverage = useStreetCoverage();
  const uncoveredPins = useUncoveredPins(pins);
  const unavailableAreaIds = useStreetState((state) => state.unavailableAreaIds);
  const failure = useStreetState((state) => state.failure);
  const isDownloading = useStreetState((state) => state.progress !== undefined);

  async function downloadAreas(areas: readonly MapArea[]): Promise<void> {
    const userPosition = areas.length === 0 ? await locateUser?.() : undefined;
    if (areas.length === 0 && !userPosition) return;
    const result = await streets.downloadAreas(userPosition ? [getAreaAt(userPosition)] : areas);
    if (!result.ok) return;
    haptics.playFeedback("success");
    showSnackbar({
      message: t(result.unavailableCount > 0 ? "mapRegions.streets.partial" : "mapRegions.streets.saved"),
    });
  }

  const missingViewAreas = view ? listMissingViewAreas(coverage, view.camera, view.viewport, position) : [];
  const { unavailableAreas, ...offer } = planStreetOffer(missingViewAreas, uncoveredPins, unavailableAreaIds);
  const hasFailed = (area: MapArea): boolean => failure?.areaIds.includes(formatAreaId(area)) === true;
  const actions = { isDownloading, startDownload: (areas: readonly MapArea[]) => void downloadAreas(areas) };
  if (!isMapDrawn) return undefined;

  if (offer.areas.length > 0)
    return { ...offer, ...actions, failureReason: offer.areas.some(hasFailed) ? failure?.reason : undefined };
  const hasNoStreets = coverage.areas.length === 0 && !coverage.regions.some(hasStreets);
  const isViewBlank = view !== undefined && missingViewAreas.length > 0 && isCenterUncovered(coverage, view);
  if (isViewBlank || unavailableAreas.some(hasFailed)) {
    const failureReason = unavailableAreas.some(hasFailed) ? failure?.reason : "noData";
    return { ...offer, ...actions, areas: unavailableAreas, failureReason };
  }
  return isDownloading || (hasNoStreets && locateUser) ? { ...offer, ...actions, failureReason: undefined } : undefined;
}
