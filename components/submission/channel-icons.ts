import type { IconName } from "@/components/ui/icon";
import type { ReportChannel } from "@/schemas/report-settings";

export const CHANNEL_ICONS: Record<ReportChannel, IconName> = {
  mail: "email-outline",
  text: "message-text-outline",
  share: "share-variant-outline",
};
