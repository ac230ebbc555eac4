import type { ReactElement } from "react";
import { Controller, useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import { PlacementsField } from "@/components/publications/placements-field";
import { ListCard } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { SwitchRow } from "@/components/ui/switch-row";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { CallFormValues } from "@/utils/call-editor/call-form";

export function FirstCallCard({ control }: { control: Control<CallFormValues> }): ReactElement {
  const { t } = useTranslator();
  const {
    field: { value: hasFirstCall, onChange },
  } = useController({ control, name: "hasFirstCall" });
  return (
    <ListCard>
      <SwitchRow
        icon="door-open"
        title={t("callEditor.firstCall")}
        subtitle={t("callEditor.firstCallHint")}
        isOn={hasFirstCall}
        onChange={onChange}
        testID="first-call-switch"
      />
      {hasFirstCall && (
        <Column style={styles.placements}>
          <Controller
            control={control}
            name="placements"
            render={({ field }) => <PlacementsField placements={field.value} onChange={field.onChange} />}
          />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  placements: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
