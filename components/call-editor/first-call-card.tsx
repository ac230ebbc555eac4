import type { ReactElement } from "react";
import { Controller, useController, useWatch, type Control } from "react-hook-form";

import { PlacementsField } from "@/components/publications/placements-field";
import { Card } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useTranslator } from "@/hooks/use-translator";
import type { CallFormValues } from "@/utils/call-editor/call-form";

export function FirstCallSwitch({ control }: { control: Control<CallFormValues> }): ReactElement {
  const { t } = useTranslator();
  const {
    field: { value: hasFirstCall, onChange },
  } = useController({ control, name: "hasFirstCall" });
  return (
    <SwitchRow
      title={t("callEditor.firstCall")}
      subtitle={t(hasFirstCall ? "callEditor.firstCallHint" : "callEditor.noFirstCallHint")}
      isOn={hasFirstCall}
      onChange={onChange}
      testID="first-call-switch"
    />
  );
}

/** What was left at the first call, while one is being recorded. */
export function FirstCallCard({ control }: { control: Control<CallFormValues> }): ReactElement | null {
  const hasFirstCall = useWatch({ control, name: "hasFirstCall" });
  if (!hasFirstCall) return null;
  return (
    <Card>
      <Controller
        control={control}
        name="placements"
        render={({ field }) => <PlacementsField placements={field.value} onChange={field.onChange} />}
      />
    </Card>
  );
}
