import type { ReportChannel } from "@/schemas/report-settings";
import type { Settings } from "@/schemas/settings";
import type { Translator } from "@/utils/common/translator";

export interface ReportDestination {
  channel: ReportChannel;
  /** The recipient's name, or else the address. It can be empty for the share sheet. */
  name: string;
  /** The e-mail address or the phone number. It is empty for the share sheet. */
  address: string;
}

/** Returns undefined until the user has chosen. An e-mail address saved by version 1.0 counts as a choice. */
export function getReportDestination(settings: Settings): ReportDestination | undefined {
  const { reportChannel, reportRecipient, reportRecipientName, reportRecipientPhone } = settings;
  const channel = reportChannel ?? (reportRecipient ? "mail" : undefined);
  if (!channel) return undefined;
  const address = { mail: reportRecipient, text: reportRecipientPhone, share: "" }[channel];
  return { channel, name: reportRecipientName || address, address };
}

/** Returns a phrase such as "Text to Daniel Lee". */
export function describeDestination({ t }: Translator, destination: ReportDestination | undefined): string {
  if (!destination) return t("goals.notSet");
  const { channel, name } = destination;
  return name
    ? t(`submission.destination.summary.${channel}`, { name })
    : t(`submission.destination.channel.${channel}`);
}
