import type { TFunction } from "i18next";
import { z } from "zod";

import { parseDuration } from "./duration";
import { normalizeTypedNumber } from "./typed-number";

/** Returns a schema that normalizes a typed number and rejects a negative one. */
function createUnsignedTextSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .overwrite(normalizeTypedNumber)
    .refine((text) => !/^-\s*\d/.test(text), { error: t("validation.negative"), abort: true });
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

/** Returns a schema that parses typed hours as minutes in `[0, max]`. Empty text is 0. */
export function createHoursFieldSchema(
  t: TFunction,
  { max, rangeMessage }: { max: number; rangeMessage: string },
): z.ZodType<number, string> {
  return createUnsignedTextSchema(t)
    .refine((text) => text === "" || parseDuration(text) !== undefined, t("validation.hours"))
    .transform((text) => parseDuration(text) ?? 0)
    .pipe(z.number(rangeMessage).max(max, rangeMessage));
}

/** Returns a schema that trims typed text and rejects more than `maxLength` characters. */
export function createTextFieldSchema(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t("validation.tooLong", { max: maxLength }));
}
