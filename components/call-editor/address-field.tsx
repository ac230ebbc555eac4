import { useState, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";

import { DoNotCallBanner } from "@/components/do-not-call/do-not-call-warning";
import { AppText } from "@/components/ui/app-text";
import { RuledList } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { FormTextField } from "@/components/ui/text-field";
import { RADII, SPACING } from "@/constants/theme";
import { useAddressSuggestions } from "@/hooks/use-address-suggestions";
import { useDevicePosition } from "@/hooks/use-position";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_NEAR_DISTANCE_METERS } from "@/utils/call-editor/address-match";
import type { AddressSuggestion } from "@/utils/call-editor/address-suggestions";
import type { CallFormValues } from "@/utils/call-editor/call-form";
import { calculateDistanceMeters } from "@/utils/common/distance";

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
  const { t, formatDistance } = useTranslator();
  const { position } = useDevicePosition();
  // Only typed text is a query. It outlives a blur, so the first tap on a suggestion reaches it.
  const [query, setQuery] = useState("");
  const { suggestions, failureReason: suggestionFailureReason } = useAddressSuggestions(query.trim());
  const renderedAddress = useWatch({ control: form.control, name: "address" });
  const { handleFocus, handleBlur } = location.automaticAddress.focusHandlers;
  const failureReason = query === "" ? location.automaticAddress.failureReason : suggestionFailureReason;

  function selectSuggestion(suggestion: AddressSuggestion): void {
    setQuery("");
    Keyboard.dismiss();
    location.applySuggestion(suggestion);
  }

  function describeSuggestion({ pin }: AddressSuggestion): string {
    const distanceMeters = pin && position ? calculateDistanceMeters(position, pin) : 0;
    return [
      pin?.isApproximate && t("address.approximate"),
      distanceMeters > MAX_NEAR_DISTANCE_METERS && t("address.distance", { distance: formatDistance(distanceMeters) }),
    ]
      .filter(Boolean)
      .join(" · ");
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
      <DoNotCallBanner locations={[{ address: renderedAddress }]} />
      {failureReason && (
        <AppText variant="secondary" color="textSecondary" aria-live="polite" testID="address-lookup-failure">
          {t(`address.failure.${failureReason}`)}
        </AppText>
      )}
      {suggestions.length > 0 && (
        <Column role="group" aria-label={t("address.suggestions")} style={styles.suggestions}>
          <RuledList>
            {suggestions.map((suggestion, index) => (
              <ListRow
                key={index}
                icon={SOURCE_ICONS[suggestion.source]}
                title={suggestion.address}
                subtitle={describeSuggestion(suggestion)}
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
