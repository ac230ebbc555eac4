import { useState, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { LocationBanner } from "@/components/calls/location-banner";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { IconText } from "@/components/ui/icon-text";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { FormTextField } from "@/components/ui/text-field";
import { useAdapters } from "@/hooks/use-adapters";
import { useDevicePosition } from "@/hooks/use-position";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { LocationFailure } from "@/services/location";
import { convertPlace, convertStreetPlace, type StreetChoice } from "@/utils/territories/street-choice";
import type { StreetFormValues } from "@/utils/territories/street-form";

import { useStreetChoices, type LookupProblem } from "./use-street-lookup";

const MAX_CHOICE_COUNT = 4;

/** The name of a street or the address of a building, typed or chosen from the address data. */
export function StreetNameField({ form }: { form: UseFormReturn<StreetFormValues> }): ReactElement {
  const { t } = useTranslator();
  const { placesApi } = useAdapters();
  const { position, refreshPosition } = useDevicePosition();
  const [addressLookup, setAddressLookup] = useSetting("addressLookup");
  const [kind, location] = useWatch({ control: form.control, name: ["kind", "location"] });
  const [query, setQuery] = useState("");
  const [locating, setLocating] = useState<{ isPending?: true; failure?: LocationFailure; problem?: LookupProblem }>(
    {},
  );
  const isLookupOn = addressLookup === "on";
  const search = useStreetChoices(kind, isLookupOn ? query : "", position);
  const problem = locating.problem ?? search.problem;

  function chooseStreet(choice: StreetChoice): void {
    form.setValue("name", choice.name, { shouldDirty: true, shouldValidate: true });
    form.setValue("location", choice.location, { shouldDirty: true });
    setQuery("");
    setLocating({});
  }

  function handleTyping(text: string): void {
    form.setValue("location", null, { shouldDirty: true });
    setQuery(text);
    setLocating({});
  }

  async function locateStreet(): Promise<void> {
    const initialName = form.getValues("name");
    setLocating({ isPending: true });
    const fix = await refreshPosition({ canPrompt: true });
    if (!fix.ok) return setLocating({ failure: fix });
    const result = await placesApi.findNearestPlace(fix.position, new AbortController().signal);
    if (form.getValues("name") !== initialName) return setLocating({});
    if (!result.ok) return setLocating({ problem: result.reason });
    if (!result.street || !result.place) return setLocating({ problem: "noData" });
    return chooseStreet(
      form.getValues("kind") === "street" ? convertStreetPlace(result.street) : convertPlace(result.place),
    );
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t(`territories.editor.name.${kind}`)}
        placeholder={t(`territories.editor.namePlaceholder.${kind}`)}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={handleTyping}
        testID="street-name-input"
      />
      {search.choices.length > 0 && (
        <RuledList>
          {search.choices.slice(0, MAX_CHOICE_COUNT).map((choice) => (
            <ListRow
              key={JSON.stringify(choice)}
              icon="map-marker-outline"
              title={choice.name}
              subtitle={choice.location.locality}
              trailingIcon={null}
              onPress={() => chooseStreet(choice)}
              testID="street-suggestion"
            />
          ))}
        </RuledList>
      )}
      {problem && (
        <AppText variant="secondary" color="textSecondary" aria-live="polite" testID="street-lookup-problem">
          {t(`territories.editor.lookup.${problem}`)}
        </AppText>
      )}
      {locating.failure && <LocationBanner failure={locating.failure} onRetry={() => void locateStreet()} />}
      {location && (
        <IconText icon="map-marker-check-outline" variant="secondary" color="success">
          {[t("territories.editor.found"), location.locality].filter(Boolean).join(" · ")}
        </IconText>
      )}
      {!location && isLookupOn && (
        <Button
          label={t(`territories.editor.here.${kind}`)}
          icon="crosshairs-gps"
          variant="tonal"
          isLoading={locating.isPending}
          onPress={() => void locateStreet()}
          testID="street-here-button"
        />
      )}
      {!location && !isLookupOn && (
        <SwitchRow
          icon="home-search-outline"
          title={t("address.setting")}
          subtitle={t("territories.editor.lookupHint")}
          isOn={false}
          onChange={() => setAddressLookup("on")}
          testID="street-lookup-switch"
        />
      )}
    </>
  );
}
