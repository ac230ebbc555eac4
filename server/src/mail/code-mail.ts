import type { MailMessage } from "./mailer";
import { TEXTS, type Language } from "../texts/languages";

export interface CodeMailOptions {
  purpose: "signIn" | "deleteAccount";
  language: Language;
}

export function composeCodeMail(
  code: string,
  lifetimeMinutes: number,
  { purpose, language }: CodeMailOptions,
): Omit<MailMessage, "to"> {
  const { mail } = TEXTS[language];
  const paragraphs = [mail[purpose], code, mail.formatLifetime(lifetimeMinutes), mail.unrequested];
  return { subject: mail.formatSubject(code), text: `${paragraphs.join("\n\n")}\n` };
}
