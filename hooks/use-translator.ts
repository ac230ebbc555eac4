import type { AppLocale } from "@/utils/app-locale";
import type { Translator } from "@/utils/translator";

import { createRequiredContext } from "./create-required-context";

export const [TranslatorContext, useTranslator] = createRequiredContext<Translator & { locale: AppLocale }>(
  "TranslatorContext",
);
