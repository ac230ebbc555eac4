import { useEffect, useState } from "react";

import { useAdapters } from "@/hooks/use-adapters";
import type { Coordinates } from "@/schemas/call";
import { MIN_QUERY_LETTER_COUNT, type House } from "@/schemas/places-api";
import type { StreetKind } from "@/schemas/territory";
import type { LookupResult, PlacesApi } from "@/types/adapters/places-api";
import { convertPlace, convertStreetPlace, type StreetChoice } from "@/utils/territories/street-choice";

const DEBOUNCE_MS = 250;

export type LookupProblem = "offline" | "serverError" | "noData";

async function requestChoices(
  placesApi: PlacesApi,
  kind: StreetKind,
  ...request: Parameters<PlacesApi["suggestStreets"]>
): Promise<LookupResult<{ choices: StreetChoice[]; hasData: boolean }>> {
  if (kind === "street") {
    const result = await placesApi.suggestStreets(...request);
    return result.ok ? { ...result, choices: result.streets.map(convertStreetPlace) } : result;
  }
  const result = await placesApi.suggestPlaces(...request);
  return result.ok ? { ...result, choices: result.places.filter(({ isExact }) => isExact).map(convertPlace) } : result;
}

/** Returns the streets or buildings that match `query`. Pass an empty `query` to send nothing. */
export function useStreetChoices(
  kind: StreetKind,
  query: string,
  position: Coordinates | undefined,
): { choices: StreetChoice[]; problem?: LookupProblem } {
  const { placesApi } = useAdapters();
  const [response, setResponse] = useState<{ kind: StreetKind; choices: StreetChoice[]; problem?: LookupProblem }>();
  const isSearchable = query.trim().length >= MIN_QUERY_LETTER_COUNT;

  useEffect(() => {
    if (!isSearchable) return undefined;
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      void requestChoices(placesApi, kind, query, controller.signal, position).then((result) => {
        if (controller.signal.aborted) return;
        if (result.ok) setResponse({ kind, choices: result.choices, problem: result.hasData ? undefined : "noData" });
        else setResponse({ kind, choices: [], problem: result.reason });
      });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [isSearchable, kind, placesApi, position, query]);

  return isSearchable && response?.kind === kind ? response : { choices: [] };
}

export type HouseLookup =
  { status: "off" | "loading" } | { status: "failed"; problem: LookupProblem } | { status: "found"; houses: House[] };

/**
 * Returns the mapped houses of `street`, and a function that repeats a failed request.
 * One request serves every range, unless the street is too long for one response. Only then is `bounds` sent.
 */
export function useHouseLookup(
  street: StreetChoice | undefined,
  bounds: readonly [number, number] | null | undefined,
): [HouseLookup, () => void] {
  const { placesApi } = useAdapters();
  const [isLongStreet, setIsLongStreet] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState<{ requestKey: string; lookup: HouseLookup }>();
  const { name, location } = street ?? {};
  const [from, to] = (isLongStreet && bounds) || [];
  const requestKey = JSON.stringify([name, location, from, to, attemptCount]);

  useEffect(() => {
    if (!name || !location) return undefined;
    const controller = new AbortController();
    const query = { street: name, locality: location.locality, position: location, from, to };
    void placesApi.listHouses(query, controller.signal).then((result) => {
      if (controller.signal.aborted) return;
      if (result.ok && result.isTruncated) setIsLongStreet(true);
      const isFound = result.ok && (result.houses.length > 0 || from !== undefined);
      const problem = result.ok ? "noData" : result.reason;
      setResponse({
        requestKey,
        lookup: isFound ? { status: "found", houses: result.houses } : { status: "failed", problem },
      });
    });
    return () => controller.abort();
  }, [from, location, name, placesApi, requestKey, to]);

  const lookup: HouseLookup = response?.requestKey === requestKey ? response.lookup : { status: "loading" };
  return [street ? lookup : { status: "off" }, () => setAttemptCount(attemptCount + 1)];
}
