import type { TFunction } from "i18next";

import type { Formatter } from "./formatter";

/** What a pure function needs to build text in the user's language. */
export interface Translator extends Formatter {
  t: TFunction;
}
