import { useEffect, useState } from "react";

import type { Place } from "@/schemas/places-api";
import {
  isAddressQuery,
  listAddressSuggestions,
  type AddressSuggestion,
} from "@/utils/call-editor/address-suggestions";

import { useAdapters } from "./use-adapters";
import { useActiveCalls } from "./use-calls";
import { useSetting } from "./use-records";

const DEBOUNCE_MS = 250;

/** Returns suggestions for `query` from the user's own calls and, when address look-up is on, from the server. */
export function useAddressSuggestions(query: string): AddressSuggestion[] {
  const { placesApi } = useAdapters();
  const calls = useActiveCalls();
  const [addressLookup] = useSetting("addressLookup");
  const [response, setResponse] = useState<{ query: string; places: Place[] }>({ query: "", places: [] });

  useEffect(() => {
    if (addressLookup !== "on" || !isAddressQuery(query)) return undefined;
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      void placesApi.suggestPlaces(query, controller.signal).then((result) => {
        if (!controller.signal.aborted) setResponse({ query, places: result.ok ? result.places : [] });
      });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [addressLookup, placesApi, query]);

  // The previous response stays while the user extends its query, so the list does not flicker between keystrokes.
  return listAddressSuggestions(query, calls, query.startsWith(response.query) ? response.places : []);
}
