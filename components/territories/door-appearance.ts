import type { IconName } from "@/components/ui/icon";
import type { ColorName } from "@/constants/theme";
import type { DoorStatus } from "@/utils/territories/door-status";

interface DoorAppearance {
  foreground: ColorName;
  background: ColorName;
  /** The icon, which tells the status without its colour. */
  icon?: IconName;
}

export const DOOR_APPEARANCES: Record<DoorStatus, DoorAppearance> = {
  untried: { foreground: "text", background: "surface" },
  spoke: { foreground: "text", background: "accentTint2", icon: "check" },
  notAtHome: { foreground: "warning", background: "warningTint", icon: "door" },
  tryLater: { foreground: "warning", background: "warningTint", icon: "clock-outline" },
  call: { foreground: "onAccent", background: "accent", icon: "account" },
  doNotCall: { foreground: "error", background: "errorTint", icon: "cancel" },
};
