import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";

import { useDiscardPrompt } from "@/components/ui/use-discard-prompt";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useRecords, useServiceContext, useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_DOORS_PER_TERRITORY, type Street } from "@/schemas/territory";
import { deleteStreet, saveStreet } from "@/services/territories";
import type { StackScreenProps } from "@/types/navigation";
import { listGroup } from "@/utils/records/collections";
import {
  createStreetFormSchema,
  isNumberFirstIn,
  listNewDoors,
  parseBounds,
  toStreetFormValues,
  type NewDoorsResult,
  type StreetFormValues,
} from "@/utils/territories/street-form";
import { describeNewDoors } from "@/utils/territories/territory-text";

import { useHouseLookup, type HouseLookup } from "./use-street-lookup";
import { useUndoSnackbar } from "./use-undo-snackbar";

interface StreetEditor {
  form: UseFormReturn<StreetFormValues>;
  lookup: HouseLookup;
  retryLookup: () => void;
  newDoors: NewDoorsResult;
  saveForm: () => Promise<void>;
  removeStreet: (street: Street) => Promise<void>;
}

/** Holds the form of `storedStreet`, or of a new street when it is undefined. */
export function useStreetEditor(territoryId: string, storedStreet: Street | undefined): StreetEditor {
  const translator = useTranslator();
  const { t, locale } = translator;
  const context = useServiceContext();
  const navigation = useNavigation<StackScreenProps<"StreetEditor">["navigation"]>();
  const showSnackbar = useShowSnackbar();
  const showUndo = useUndoSnackbar();
  const [addressLookup] = useSetting("addressLookup");
  const doors = useRecords((records) => listGroup(records, "doors", territoryId));
  const [id] = useState(() => storedStreet?.id ?? context.adapters.generateId());
  const [defaultValues] = useState(() => toStreetFormValues(storedStreet));
  const form = useForm({ resolver: zodResolver(createStreetFormSchema(t)), defaultValues });
  const values = useWatch({ control: form.control, compute: (currentValues: StreetFormValues) => currentValues });
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  const { kind, name, location } = values;
  const bounds = parseBounds(values);
  const canLookUp = addressLookup === "on" && kind === "street" && location !== null;
  const [lookup, retryLookup] = useHouseLookup(canLookUp ? { name, location } : undefined, bounds);
  const mappedHouses = lookup.status === "found" ? lookup.houses : undefined;
  // Without a range, a new street takes all of its houses and a stored one takes none.
  const houses = bounds || !storedStreet ? mappedHouses : undefined;
  const newDoors = listNewDoors(
    values,
    doors.filter(({ streetId }) => streetId === id),
    houses,
  );

  const saveForm = form.handleSubmit(async (validValues) => {
    const isLocationNew = location?.lat !== storedStreet?.lat;
    if (lookup.status === "loading" && (bounds || isLocationNew)) {
      return showSnackbar({ message: t("territories.editor.loadingHouses") });
    }
    if (!newDoors.ok) return showSnackbar({ message: describeNewDoors(translator, newDoors) });
    const isNumberFirst = storedStreet?.isNumberFirst ?? isNumberFirstIn(locale.language);
    const street = {
      id,
      territoryId,
      kind,
      name: validValues.name,
      isNumberFirst,
      walk: storedStreet?.walk,
      ...location,
    };
    const result = await saveStreet(context, street, newDoors.doors, mappedHouses);
    if (!result.ok) {
      const message = t("territories.editor.error.territoryLimit", {
        max: translator.formatNumber(MAX_DOORS_PER_TERRITORY),
      });
      return result.reason === "territoryLimit" ? showSnackbar({ message }) : undefined;
    }
    markSaved();
    if (!storedStreet) return navigation.replace("Street", { territoryId, streetId: id });
    showSnackbar({ message: t("territories.editor.saved", { name: street.name }), undo: result.undo });
    return navigation.goBack();
  });

  async function removeStreet(street: Street): Promise<void> {
    if (!(await showUndo(deleteStreet(context, street), t("territories.deleted", { name: street.name })))) return;
    markSaved();
    navigation.popTo("Territory", { territoryId });
  }

  return { form, lookup, retryLookup, newDoors, saveForm, removeStreet };
}
