import type { TFunction } from "i18next";
import { z } from "zod";

import { emailSchema, SIGN_IN_CODE_LENGTH } from "@/schemas/backup-api";

const MIN_PASSWORD_LENGTH = 8;

type FormSchema<FieldName extends string> = z.ZodType<Record<FieldName, string>, Record<FieldName, string>>;

export function createEmailFormSchema(t: TFunction): FormSchema<"email"> {
  const textSchema = z.string().refine((text) => emailSchema.safeParse(text).success, t("backup.email.invalid"));
  return z.object({ email: textSchema.pipe(emailSchema) });
}

/** Returns the code in typed or pasted `text`, such as "1234 5678" or a whole sentence of the e-mail. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}

export function createCodeFormSchema(t: TFunction): FormSchema<"code"> {
  const message = t("backup.code.incomplete", { length: SIGN_IN_CODE_LENGTH });
  return z.object({ code: z.string().length(SIGN_IN_CODE_LENGTH, message) });
}

export function createNewPasswordFormSchema(t: TFunction): FormSchema<"password" | "repetition"> {
  return z
    .object({
      password: z.string().min(MIN_PASSWORD_LENGTH, t("backup.password.tooShort", { min: MIN_PASSWORD_LENGTH })),
      repetition: z.string(),
    })
    .refine(({ password, repetition }) => password === repetition, {
      path: ["repetition"],
      error: t("backup.password.mismatch"),
    });
}

export function createUnlockFormSchema(t: TFunction): FormSchema<"password"> {
  return z.object({ password: z.string().min(1, t("backup.password.required")) });
}
