import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { Column, Row } from "@/components/ui/layout";
import { FormTextField } from "@/components/ui/text-field";
import { useTranslator } from "@/hooks/use-translator";
import { SIDES } from "@/utils/territories/door-labels";
import type { StreetFormValues } from "@/utils/territories/street-form";

import type { HouseLookup } from "./use-street-lookup";

interface DoorFieldsProps {
  control: Control<StreetFormValues>;
  lookup: HouseLookup;
  onRetryLookup: () => void;
}

/** The fields that add doors: a range of numbers, or floors and flats, and single doors. */
export function DoorFields({ control, lookup, onRetryLookup }: DoorFieldsProps): ReactElement {
  const { t } = useTranslator();
  const kind = useWatch({ control, name: "kind" });
  const { value: side, onChange: setSide } = useController({ control, name: "side" }).field;
  return (
    <>
      {lookup.status === "found" && (
        <AppText variant="secondary" color="textSecondary">
          {t("territories.editor.realNumbers")}
        </AppText>
      )}
      {lookup.status === "failed" && (
        <Banner
          tone="neutral"
          message={`${t(`territories.editor.lookup.${lookup.problem}`)} ${t("territories.editor.countedNumbers")}`}
          actions={lookup.problem === "noData" ? [] : [{ label: t("common.retry"), onPress: onRetryLookup }]}
          testID="house-lookup-failure"
        />
      )}
      <Row gap="md" style={{ alignItems: "flex-end" }}>
        {(["first", "last"] as const).map((name) => (
          <Column key={name} isFlexible>
            <FormTextField
              control={control}
              name={name}
              label={t(`territories.editor.${name}.${kind}`)}
              inputMode="numeric"
              testID={`door-${name}-input`}
            />
          </Column>
        ))}
      </Row>
      {kind === "street" ? (
        <ChipGroup
          label={t("territories.editor.side")}
          options={SIDES.map((value) => ({ value, label: t(`territories.side.${value}`) }))}
          selectedValue={side}
          onSelect={setSide}
          testID="door-side"
        />
      ) : (
        <FormTextField
          control={control}
          name="flats"
          label={t("territories.editor.flats")}
          placeholder={t("territories.editor.flatsPlaceholder")}
          autoCorrect={false}
          testID="door-flats-input"
        />
      )}
      <FormTextField
        control={control}
        name="otherLabels"
        label={t("territories.editor.otherLabels")}
        placeholder={t("territories.editor.otherLabelsPlaceholder")}
        autoCapitalize="none"
        autoCorrect={false}
        testID="door-labels-input"
      />
    </>
  );
}
