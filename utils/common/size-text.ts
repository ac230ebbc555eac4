import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from "@/schemas/limits";

import type { Translator } from "./translator";

export function describeSize({ t, formatNumber }: Translator, sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? t("common.size.kilobytes", { size: formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)) })
    : t("common.size.megabytes", { size: formatNumber(sizeBytes / BYTES_PER_MEGABYTE) });
}
