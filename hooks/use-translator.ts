import type { AppLocale } from "@/utils/common/app-locale";
import type { Translator } from "@/utils/common/translator";

import { createRequiredContext } from "./create-required-context";

export const [TranslatorContext, useTranslator] = createRequiredContext<Translator & { locale: AppLocale }>(
  "TranslatorContext",
);
