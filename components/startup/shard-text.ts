import type { Translator } from "@/utils/common/translator";

/** Returns what the stored value `name` holds, in the user's words. */
export function describeShard({ t, formatMonth }: Translator, name: string): string {
  const [prefix, month] = name.split("/");
  if (prefix === "month" && month) return t("startup.shard.month", { month: formatMonth(month, "monthYear") });
  return t(`startup.shard.${prefix}`, { defaultValue: t("startup.shard.other") });
}
