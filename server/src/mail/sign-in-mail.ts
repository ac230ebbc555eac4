import type { MailMessage } from "./mailer";

type Template = (code: string, minutes: number) => { subject: string; paragraphs: string[] };

const ENGLISH_TEMPLATE: Template = (code, minutes) => ({
  subject: `${code} is your Doorleaf code`,
  paragraphs: [
    "Enter this code in Doorleaf to sign in:",
    code,
    `It works once and expires in ${minutes} minutes. Don’t share it with anyone.`,
    "If you didn’t ask for it, you can ignore this message.",
  ],
});

const SPANISH_TEMPLATE: Template = (code, minutes) => ({
  subject: `${code} es tu código de Doorleaf`,
  paragraphs: [
    "Escribe este código en Doorleaf para iniciar sesión:",
    code,
    `Solo sirve una vez y caduca en ${minutes} minutos. No lo compartas con nadie.`,
    "Si no lo has pedido, puedes ignorar este mensaje.",
  ],
});

const FRENCH_TEMPLATE: Template = (code, minutes) => ({
  subject: `${code} est votre code Doorleaf`,
  paragraphs: [
    "Saisissez ce code dans Doorleaf pour vous connecter\u00a0:",
    code,
    `Il ne sert qu’une fois et expire dans ${minutes} minutes. Ne le communiquez à personne.`,
    "Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.",
  ],
});

const ITALIAN_TEMPLATE: Template = (code, minutes) => ({
  subject: `${code} è il tuo codice Doorleaf`,
  paragraphs: [
    "Inserisci questo codice in Doorleaf per accedere:",
    code,
    `Vale una sola volta e scade tra ${minutes} minuti. Non condividerlo con nessuno.`,
    "Se non l’hai richiesto, puoi ignorare questo messaggio.",
  ],
});

const TRANSLATED_TEMPLATES = new Map([
  ["es", SPANISH_TEMPLATE],
  ["fr", FRENCH_TEMPLATE],
  ["it", ITALIAN_TEMPLATE],
]);

/** `language` is a tag such as "fr" or "fr-CA". One without a translation gets English. */
export function composeSignInMail(code: string, lifetimeMinutes: number, language = "en"): Omit<MailMessage, "to"> {
  const primaryLanguage = language.toLowerCase().replace(/-.*/, "");
  const renderTemplate = TRANSLATED_TEMPLATES.get(primaryLanguage) ?? ENGLISH_TEMPLATE;
  const { subject, paragraphs } = renderTemplate(code, lifetimeMinutes);
  return { subject, text: `${paragraphs.join("\n\n")}\n` };
}
