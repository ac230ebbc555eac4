import type { TFunction } from "i18next";
import { z } from "zod";

/** Returns a schema that trims typed text and rejects a negative number. */
export function createUnsignedTextSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !/^[-−]\s*\d/.test(text), { error: t("validation.negative"), abort: true });
}

/** Returns a schema that parses typed text as an integer in `[min, max]`. Empty text is 0. */
export function createIntegerFieldSchema(
  t: TFunction,
  { min = 0, max, rangeMessage }: { min?: number; max: number; rangeMessage: string },
): z.ZodType<number, string> {
  return createUnsignedTextSchema(t)
    .regex(/^\d*$/, t("validation.wholeNumber"))
    .transform(Number)
    .pipe(z.number(rangeMessage).min(min, rangeMessage).max(max, rangeMessage));
}

/** Returns a schema that trims typed text and rejects more than `maxLength` characters. */
export function createTextFieldSchema(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t("validation.tooLong", { max: maxLength }));
}
