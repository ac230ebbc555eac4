import { useEffect, useEffectEvent, useState } from "react";

import type { SuggestResponse } from "@/schemas/places-api";
import type { LookupResult } from "@/types/adapters/places-api";
import {
  getLookupFailureReason,
  isAddressQuery,
  listAddressSuggestions,
  type AddressSuggestion,
  type LookupFailureReason,
} from "@/utils/call-editor/address-suggestions";

import { useAdapters } from "./use-adapters";
import { useActiveCalls } from "./use-calls";
import { useDevicePosition } from "./use-position";
import { useSetting } from "./use-records";

const DEBOUNCE_MS = 250;

interface AddressSuggestions {
  suggestions: AddressSuggestion[];
  failureReason: LookupFailureReason | undefined;
}

/** Returns suggestions for `query` from the user's own calls and, when address look-up is on, from the server. */
export function useAddressSuggestions(query: string): AddressSuggestions {
  const { placesApi } = useAdapters();
  const { position } = useDevicePosition();
  const calls = useActiveCalls();
  const [addressLookup] = useSetting("addressLookup");
  const [response, setResponse] = useState<{ query: string; result: LookupResult<SuggestResponse> }>();

  const requestPlaces = useEffectEvent(async (signal: AbortSignal) => {
    const result = await placesApi.suggestPlaces(query, signal, position);
    if (!signal.aborted) setResponse({ query, result });
  });
  useEffect(() => {
    if (addressLookup !== "on" || !isAddressQuery(query)) return undefined;
    const controller = new AbortController();
    const timeout = setTimeout(() => void requestPlaces(controller.signal), DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [addressLookup, query]);

  // The previous response stays while the user extends its query, so the list does not flicker between keystrokes.
  const result = response && query.startsWith(response.query) ? response.result : undefined;
  return {
    suggestions: listAddressSuggestions(query, calls, result?.ok ? result.places : []),
    failureReason: result && getLookupFailureReason(result),
  };
}
