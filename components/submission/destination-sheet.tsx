import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";

import { AppText } from "@/components/ui/app-text";
import { ChipGroup } from "@/components/ui/chip-group";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { REPORT_CHANNELS } from "@/schemas/report-settings";
import { updateSettings } from "@/services/settings";
import { createDestinationFormSchema } from "@/utils/reports/destination-form";
import { getReportDestination } from "@/utils/reports/report-destination";

import { CHANNEL_ICONS } from "./channel-icons";
import { OwnNameField } from "./own-name-field";

interface DestinationSheetProps {
  /** Makes the sheet a step of sending: it also asks for a missing own name, and calls this after saving. */
  onSend?: () => void;
}

/** Asks how, and to whom, reports are submitted. */
export function DestinationSheet({ onSend }: DestinationSheetProps): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const [{ settings }] = useState(context.recordStore.getState);
  const { publisherName, reportRecipient, reportRecipientName, reportRecipientPhone } = settings;
  const isNameRequired = onSend !== undefined && publisherName === "";
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDestinationFormSchema(t, isNameRequired)),
    defaultValues: {
      reportChannel: getReportDestination(settings)?.channel ?? "mail",
      publisherName,
      reportRecipient,
      reportRecipientName,
      reportRecipientPhone,
    },
  });
  const { value: channel, onChange: setChannel } = useController({ control, name: "reportChannel" }).field;

  const submitForm = handleSubmit(async (changes) => {
    const result = await updateSettings(context, changes);
    if (!result.ok) return;
    onSend?.();
    closeSheet();
  });

  return (
    <FormSheet
      title={t("submission.destination.title")}
      subtitle={t("submission.destination.subtitle")}
      saveLabel={onSend && t("submission.destination.saveAndSend")}
      hasUnsavedChanges={formState.isDirty}
      onSave={submitForm}
    >
      {isNameRequired && <OwnNameField control={control} name="publisherName" />}
      <ChipGroup
        label={t("submission.destination.row")}
        options={REPORT_CHANNELS.map((value) => ({
          value,
          label: t(`submission.destination.channel.${value}`),
          icon: CHANNEL_ICONS[value],
        }))}
        selectedValue={channel}
        onSelect={setChannel}
        testID="report-channel"
      />
      <FormTextField
        control={control}
        name="reportRecipientName"
        label={t("submission.destination.name")}
        autoCapitalize="words"
        autoCorrect={false}
        testID="recipient-name-input"
      />
      {channel === "mail" && (
        <FormTextField
          control={control}
          name="reportRecipient"
          label={t("goals.recipient.label")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          testID="setting-input"
        />
      )}
      {channel === "text" && (
        <FormTextField
          control={control}
          name="reportRecipientPhone"
          label={t("submission.destination.phone")}
          inputMode="tel"
          testID="recipient-phone-input"
        />
      )}
      <AppText variant="secondary" color="textSecondary">
        {channel === "share" ? t("submission.destination.shareHint") : t("goals.recipient.hint")}
      </AppText>
    </FormSheet>
  );
}
