import { useState, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";

import { RuledList } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { FormTextField } from "@/components/ui/text-field";
import { RADII, SPACING } from "@/constants/theme";
import { useAddressSuggestions } from "@/hooks/use-address-suggestions";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { AddressSuggestion } from "@/utils/call-editor/address-suggestions";
import type { CallFormValues } from "@/utils/call-editor/call-form";

import type { CallLocation } from "./use-call-location";

const SOURCE_ICONS: Record<AddressSuggestion["source"], IconName> = {
  ownCall: "history",
  address: "map-marker-outline",
  street: "sign-direction",
};

export function AddressField({
  form,
  location,
}: {
  form: UseFormReturn<CallFormValues>;
  location: CallLocation;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslator();
  // Only typed text is a query. It outlives a blur, so the first tap on a suggestion reaches it.
  const [query, setQuery] = useState("");
  const suggestions = useAddressSuggestions(query.trim());
  const renderedAddress = useWatch({ control: form.control, name: "address" });
  const { handleFocus, handleBlur } = location.addressFocusHandlers;

  function selectSuggestion({ address, coordinates }: AddressSuggestion): void {
    setQuery("");
    Keyboard.dismiss();
    // New coordinates clear an automatic address, so they are set first.
    if (coordinates) location.setCoordinates(coordinates);
    form.setValue("address", address, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Column gap="xs">
      <FormTextField
        control={form.control}
        name="address"
        label={t("callEditor.address")}
        placeholder={t("address.placeholder")}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={setQuery}
        onFocus={() => handleFocus(renderedAddress)}
        onBlur={handleBlur}
        onSubmitEditing={() => setQuery("")}
        testID="call-address-input"
      />
      {suggestions.length > 0 && (
        <Column role="group" aria-label={t("address.suggestions")} style={styles.suggestions}>
          <RuledList>
            {suggestions.map((suggestion, index) => (
              <ListRow
                key={index}
                icon={SOURCE_ICONS[suggestion.source]}
                title={suggestion.address}
                trailingIcon={null}
                onPress={() => selectSuggestion(suggestion)}
                testID="address-suggestion"
              />
            ))}
          </RuledList>
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  suggestions: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
  },
}));
