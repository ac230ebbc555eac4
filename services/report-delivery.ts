import type { SharedText, TextMessageOutcome } from "@/types/adapters/sharing";
import type { Failure, Success } from "@/types/result";
import type { ReportDestination } from "@/utils/reports/report-destination";

import type { ServiceContext } from "./service-context";

type DeliveryResult = Success<{ outcome: TextMessageOutcome }> | Failure<"shareUnavailable">;
export type DeliveryTarget = Pick<ReportDestination, "channel" | "address">;

async function openMessage(
  { adapters }: ServiceContext,
  { channel, address }: DeliveryTarget,
  message: SharedText,
): Promise<TextMessageOutcome> {
  const recipients = address ? [address] : [];
  if (channel === "text") return adapters.textMessages.composeTextMessage({ recipients, body: message.body });
  if (channel === "mail") await adapters.mail.composeMail({ ...message, recipients, attachmentUris: [] });
  else await adapters.sharing.shareText(message);
  // Android reports a cancelled e-mail as sent, and a cancelled share resolves like a completed one.
  return "unknown";
}

/** Opens `message` in another app. When the phone cannot send e-mails or text messages, the share sheet opens. */
export async function deliverReport(
  context: ServiceContext,
  target: DeliveryTarget,
  message: SharedText,
): Promise<DeliveryResult> {
  try {
    return { ok: true, outcome: await openMessage(context, target, message) };
  } catch (error) {
    context.adapters.logError("deliverReport", error);
    if (target.channel === "share") return { ok: false, reason: "shareUnavailable" };
    return deliverReport(context, { channel: "share", address: "" }, message);
  }
}
