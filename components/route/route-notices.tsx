import type { ReactElement } from "react";

import { DoNotCallBanner } from "@/components/do-not-call/do-not-call-warning";
import { StreetsNotice } from "@/components/map-regions/streets-notice";
import { useStreetOffer } from "@/components/map-regions/use-street-offer";
import { Banner } from "@/components/ui/banner";
import { useTranslator } from "@/hooks/use-translator";
import { getCallTitle } from "@/utils/calls/call-text";
import { isPinned } from "@/utils/common/distance";

import type { RoutePlanner } from "./use-route-planner";

const EMPTY_ROUTE_KEYS = { all: "map.noPins", due: "route.noneDue", chosen: "route.noneChosen" } as const;
const MAX_NAME_COUNT = 10;

/** Offers the missing streets, names the calls that have no pin, and explains a route without stops. */
export function RouteNotices({ planner }: { planner: RoutePlanner }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { scope = "all", stops, unreachableCalls } = planner;
  const pins = stops.flatMap(({ call, isFinished }) => (!isFinished && isPinned(call) ? call : []));
  const streetOffer = useStreetOffer({ pins });
  const unpinnedCalls = stops.flatMap(({ call, isFinished }) => (isFinished || isPinned(call) ? [] : call));
  const hasNoPins = scope === "due" && stops.length > 0 && !stops.some(({ call }) => isPinned(call));

  function listNames(calls: RoutePlanner["unreachableCalls"]): string {
    const names = calls.slice(0, MAX_NAME_COUNT).map((call) => getCallTitle(translator, call));
    return [...names, ...(calls.length > MAX_NAME_COUNT ? ["…"] : [])].join(", ");
  }

  return (
    <>
      <DoNotCallBanner locations={stops.filter(({ isFinished }) => !isFinished).map(({ call }) => call)} />
      <StreetsNotice offer={streetOffer} />
      {unpinnedCalls.length > 0 && (
        <Banner
          tone="accent"
          icon="sign-direction"
          title={hasNoPins ? t("map.noPins") : undefined}
          message={t("route.unpinned", { names: listNames(unpinnedCalls) })}
          testID="route-unpinned"
        />
      )}
      {unreachableCalls.length > 0 && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t("route.unreachable", { names: listNames(unreachableCalls) })}
          testID="route-unreachable"
        />
      )}
      {stops.length + unreachableCalls.length === 0 && <Banner tone="accent" message={t(EMPTY_ROUTE_KEYS[scope])} />}
    </>
  );
}
