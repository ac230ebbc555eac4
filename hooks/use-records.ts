import { useStore } from "zustand";

import type { Records } from "@/schemas/records";
import type { Settings } from "@/schemas/settings";
import type { ServiceContext } from "@/services/service-context";
import { updateSettings } from "@/services/settings";
import { getPublicationCatalog, type PublicationCatalog } from "@/utils/publications/publication-catalog";

import { createRequiredContext } from "./create-required-context";

export const [ServicesContext, useServiceContext] = createRequiredContext<ServiceContext>("ServicesContext");

/** Subscribes to a part of the records. `select` must return a primitive or an existing reference. */
export function useRecords<Value>(select: (records: Records) => Value): Value {
  return useStore(useServiceContext().recordStore, select);
}

/** Returns the value of one setting and a function that stores a new one. */
export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const context = useServiceContext();
  return [useRecords((records) => records.settings[name]), (value) => void updateSettings(context, { [name]: value })];
}

export function usePublicationCatalog(): PublicationCatalog {
  return useRecords((records) => getPublicationCatalog(records.publications));
}
