import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import { DoorFields } from "@/components/territories/door-fields";
import { StreetNameField } from "@/components/territories/street-name-field";
import { useStreetEditor } from "@/components/territories/use-street-editor";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card, RuledPage } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip-group";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { EditorHeader } from "@/components/ui/screen-headers";
import { SectionHeader } from "@/components/ui/section-header";
import { useConfirm } from "@/components/ui/use-confirm";
import { useTerritory } from "@/hooks/use-territory";
import { useTranslator } from "@/hooks/use-translator";
import { STREET_KINDS, type Street, type StreetKind } from "@/schemas/territory";
import type { StackScreenProps } from "@/types/navigation";
import { describeNewDoors } from "@/utils/territories/territory-text";

export function StreetEditorScreen({ route: { params } }: StackScreenProps<"StreetEditor">): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const confirm = useConfirm();
  const view = useTerritory(params.territoryId);
  const [street] = useState(view?.streets.find(({ id }) => id === params.streetId));
  const { form, lookup, retryLookup, newDoors, saveForm, removeStreet } = useStreetEditor(params.territoryId, street);
  const { value: kind, onChange: setKind } = useController({ control: form.control, name: "kind" }).field;

  function changeKind(nextKind: StreetKind): void {
    setKind(nextKind);
    form.setValue("location", null);
  }

  async function confirmDelete(storedStreet: Street): Promise<void> {
    const isConfirmed = await confirm({
      title: t("territories.delete.title", { name: storedStreet.name }),
      message: t("territories.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await removeStreet(storedStreet);
  }

  return (
    <Screen
      testID="street-editor-screen"
      header={<EditorHeader title={t(`territories.editor.kind.${kind}`)} onSave={saveForm} />}
    >
      <ScreenScrollView>
        <RuledPage>
          {!street && (
            <ChipGroup
              label={t("territories.addStreet")}
              options={STREET_KINDS.map((value) => ({
                value,
                label: t(`territories.editor.kind.${value}`),
                icon: value === "building" ? "office-building-outline" : "road-variant",
              }))}
              selectedValue={kind}
              onSelect={changeKind}
              columnCount={2}
              testID="street-kind"
            />
          )}
          <StreetNameField form={form} />
        </RuledPage>
        <Card>
          <SectionHeader title={t("territories.street.addDoors")} isInsideCard />
          <DoorFields control={form.control} lookup={lookup} onRetryLookup={retryLookup} />
          <Banner
            tone={newDoors.ok ? "accent" : "error"}
            icon={newDoors.ok ? "door" : undefined}
            message={
              lookup.status === "loading"
                ? t("territories.editor.loadingHouses")
                : describeNewDoors(translator, newDoors)
            }
            testID="new-doors"
          />
        </Card>
        {street && (
          <Button
            label={t(`territories.editor.delete.${kind}`)}
            variant="destructiveText"
            onPress={() => confirmDelete(street)}
            testID="street-delete"
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
