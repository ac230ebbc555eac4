import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import {
  createCodeFormSchema,
  createEmailFormSchema,
  createNewPasswordFormSchema,
  createUnlockFormSchema,
  extractCode,
} from "@/utils/backup/backup-forms";

const { t } = ENGLISH_TRANSLATOR;

test("trims an e-mail address and converts it to lower case", () => {
  expect(createEmailFormSchema(t).parse({ email: " Ruth@Example.org " })).toEqual({ email: "ruth@example.org" });
});

test.each(["1234 5678", "Your code is 12345678. It works for 10 minutes."])("extracts the code from %j", (text) => {
  expect(extractCode(text)).toBe("12345678");
});

test("accepts a repeated password of 8 characters", () => {
  expect(createNewPasswordFormSchema(t).safeParse({ password: "fig tree", repetition: "fig tree" }).success).toBe(true);
});

test.each([
  [{ email: "ruth@" }, "email", "Enter an address like name@example.com.", createEmailFormSchema],
  [{ code: "1234567" }, "code", "The code has 8 digits.", createCodeFormSchema],
  [
    { password: "figtree", repetition: "figtree" },
    "password",
    "Use at least 8 characters.",
    createNewPasswordFormSchema,
  ],
  [
    { password: "fig tree", repetition: "fig-tree" },
    "repetition",
    "The two passwords aren't the same.",
    createNewPasswordFormSchema,
  ],
  [{ password: "" }, "password", "Enter the password.", createUnlockFormSchema],
])("rejects %j at the field %s", (values, fieldName, message, createSchema) => {
  expect(createSchema(t).safeParse(values).error.issues).toMatchObject([{ path: [fieldName], message }]);
});
