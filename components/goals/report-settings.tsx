import type { ReactElement } from "react";

import { SettingsSection } from "@/components/settings/settings-section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { MAX_NAME_LENGTH } from "@/schemas/limits";
import { DEFAULT_CREDIT_CAP_HOURS } from "@/schemas/report-settings";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { createCreditCapSchema, createRecipientSchema } from "@/utils/reports/report-forms";

import { TextSettingRow } from "./text-setting-row";

export function SenderSettings(): ReactElement {
  const { t } = useTranslator();
  const { isLargeText } = useWidthClass();
  const [name] = useSetting("publisherName");
  const [recipient] = useSetting("reportRecipient");
  // A zero-width space lets the address wrap after its "@" instead of inside a word.
  const recipientText = isLargeText ? recipient.replace("@", "@\u200B") : recipient;
  return (
    <SettingsSection title={t("goals.section.report")}>
      <TextSettingRow
        icon="account-outline"
        title={t("goals.name.label")}
        hint={t("goals.name.hint")}
        value={name || t("goals.notSet")}
        initialText={name}
        schema={createTextFieldSchema(t, MAX_NAME_LENGTH).transform((publisherName) => ({ publisherName }))}
        inputProps={{ label: t("goals.name.label"), autoCapitalize: "words", autoComplete: "name" }}
        testID="publisher-name-row"
      />
      <TextSettingRow
        icon="email-outline"
        title={t("goals.recipient.title")}
        hint={t("goals.recipient.hint")}
        value={recipientText || t("goals.notSet")}
        initialText={recipient}
        schema={createRecipientSchema(t).transform((reportRecipient) => ({ reportRecipient }))}
        inputProps={{ label: t("goals.recipient.label"), inputMode: "email", autoCapitalize: "none" }}
        testID="report-recipient-row"
      />
    </SettingsSection>
  );
}

export function CreditSettings(): ReactElement {
  const { t } = useTranslator();
  const [capHours, setCapHours] = useSetting("creditCapHours");
  return (
    <SettingsSection title={t("figures.name.creditMinutes")}>
      <SwitchRow
        icon="clock-plus-outline"
        title={t("goals.cap.switch")}
        isOn={capHours !== null}
        onChange={(isOn) => setCapHours(isOn ? DEFAULT_CREDIT_CAP_HOURS : null)}
        testID="credit-cap-switch"
      />
      {capHours !== null && (
        <TextSettingRow
          icon="arrow-collapse-up"
          title={t("goals.cap.title")}
          hint={t("goals.cap.hint")}
          value={t("figures.hourCount", { count: capHours })}
          initialText={String(capHours)}
          schema={createCreditCapSchema(t).transform((creditCapHours) => ({ creditCapHours }))}
          inputProps={{ label: t("goals.goalHours"), inputMode: "numeric" }}
          testID="credit-cap-row"
        />
      )}
    </SettingsSection>
  );
}
