import type { ReactElement } from "react";

import { SettingsSection } from "@/components/settings/settings-section";
import { DestinationRow } from "@/components/submission/destination-row";
import { ReportReminderSwitch } from "@/components/submission/report-reminder-switch";
import { SwitchRow } from "@/components/ui/switch-row";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { DEFAULT_CREDIT_CAP_HOURS } from "@/schemas/report-settings";
import { setCreditCapEnabled } from "@/services/roles";
import { createNameSchema } from "@/utils/reports/destination-form";
import { createCreditCapSchema } from "@/utils/reports/report-forms";

import { TextSettingRow } from "./text-setting-row";

export function SenderSettings(): ReactElement {
  const { t } = useTranslator();
  const [name] = useSetting("publisherName");
  const [isReminderEnabled, setIsReminderEnabled] = useSetting("isReportReminderEnabled");
  return (
    <SettingsSection title={t("goals.section.report")}>
      <TextSettingRow
        icon="account-outline"
        title={t("goals.name.label")}
        hint={t("goals.name.hint")}
        value={name || t("goals.notSet")}
        initialText={name}
        schema={createNameSchema(t).transform((publisherName) => ({ publisherName }))}
        inputProps={{ label: t("goals.name.label"), autoCapitalize: "words", autoComplete: "name" }}
        testID="publisher-name-row"
      />
      <DestinationRow icon="send-outline" title={t("submission.destination.row")} testID="report-recipient-row" />
      <ReportReminderSwitch isOn={isReminderEnabled} onChange={setIsReminderEnabled} />
    </SettingsSection>
  );
}

export function CreditSettings(): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const [capHours] = useSetting("creditCapHours");
  return (
    <SettingsSection title={t("figures.name.creditMinutes")}>
      <SwitchRow
        icon="clock-plus-outline"
        title={t("goals.cap.switch")}
        isOn={capHours !== null}
        onChange={(isOn) => void setCreditCapEnabled(context, isOn)}
        testID="credit-cap-switch"
      />
      {capHours !== null && (
        <TextSettingRow
          icon="arrow-collapse-up"
          title={t("goals.cap.title")}
          hint={t("goals.cap.hint")}
          value={
            capHours === DEFAULT_CREDIT_CAP_HOURS
              ? t("goals.cap.default", { hours: capHours })
              : t("figures.hourCount", { count: capHours })
          }
          initialText={String(capHours)}
          schema={createCreditCapSchema(t).transform((creditCapHours) => ({ creditCapHours }))}
          inputProps={{ label: t("goals.goalHours"), inputMode: "numeric" }}
          testID="credit-cap-row"
        />
      )}
    </SettingsSection>
  );
}
