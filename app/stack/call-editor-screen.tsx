import type { ReactElement } from "react";
import { Controller } from "react-hook-form";

import { ScheduleFields } from "@/components/appointments/schedule-fields";
import { AddressField } from "@/components/call-editor/address-field";
import { AddressLookupPrompt } from "@/components/call-editor/address-lookup-consent";
import { FirstCallCard, FirstCallSwitch } from "@/components/call-editor/first-call-card";
import { LocationField } from "@/components/call-editor/location-field";
import { useCallEditor } from "@/components/call-editor/use-call-editor";
import { PriorityPicker } from "@/components/call-summary/priority";
import { Card, RuledPage } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { EditorHeader } from "@/components/ui/screen-headers";
import { SummarizedScrollView } from "@/components/ui/summarized-scroll-view";
import { SwitchRow } from "@/components/ui/switch-row";
import { FormTextField } from "@/components/ui/text-field";
import { useCallRecord } from "@/hooks/use-calls";
import { useTranslator } from "@/hooks/use-translator";
import type { StackScreenProps } from "@/types/navigation";

export function CallEditorScreen({ route }: StackScreenProps<"CallEditor">): ReactElement {
  const { t } = useTranslator();
  const callId = route.params?.callId;
  const isNewCall = callId === undefined;
  const { form, location, saveCall } = useCallEditor(callId, route.params?.door);
  const { control } = form;
  const call = useCallRecord(callId)?.call;

  return (
    <Screen
      header={
        <EditorHeader title={isNewCall ? t("callEditor.newTitle") : t("callEditor.editTitle")} onSave={saveCall} />
      }
      testID="call-editor-screen"
    >
      <SummarizedScrollView summary={isNewCall ? <FirstCallSwitch control={control} /> : null}>
        <RuledPage>
          <FormTextField
            control={control}
            name="name"
            label={t("callEditor.name")}
            placeholder={t("callEditor.namePlaceholder")}
            autoFocus={isNewCall}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("address")}
            testID="call-name-input"
          />
          <AddressField form={form} location={location} />
          <LocationField control={control} location={location} callId={callId} />
          {isNewCall && <AddressLookupPrompt />}
        </RuledPage>
        <Card>
          <Controller
            control={control}
            name="priority"
            render={({ field }) => <PriorityPicker priority={field.value} onChange={field.onChange} />}
          />
          <Controller
            control={control}
            name="schedule"
            render={({ field }) => (
              <ScheduleFields schedule={field.value} initialSchedule={call ?? {}} onChange={field.onChange} />
            )}
          />
          <Controller
            control={control}
            name="magazineRoute"
            render={({ field }) => (
              <SwitchRow
                icon="newspaper-variant-outline"
                title={t("calls.magazineRoute")}
                isOn={field.value}
                onChange={field.onChange}
                testID="magazine-route-switch"
              />
            )}
          />
        </Card>
        {isNewCall && <FirstCallCard control={control} />}
        <Card>
          <FormTextField
            control={control}
            name="phoneNote"
            label={t("callEditor.phoneNote")}
            placeholder={t("callEditor.phoneNotePlaceholder")}
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("notes")}
            testID="call-phone-input"
          />
          <FormTextField
            control={control}
            name="notes"
            label={t("notes.title")}
            placeholder={t("callEditor.notesPlaceholder")}
            multiline
            testID="call-notes-input"
          />
        </Card>
      </SummarizedScrollView>
    </Screen>
  );
}
