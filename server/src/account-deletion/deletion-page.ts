import { escape } from "es-toolkit/string/escape";

import { LOGO_PATHS, LOGO_SIZE } from "@/constants/logo";
import { SIGN_IN_CODE_LENGTH } from "@/schemas/backup-api";
import { MAX_EMAIL_LENGTH } from "@/schemas/limits";

import { PAGE_STYLE } from "./page-style";
import type { Texts } from "../texts/en";
import { TEXTS, type Language } from "../texts/languages";

export type PageError = keyof Texts["errors"];

export interface PageState {
  step: "email" | "code" | "deleted" | "noAccount";
  /** As submitted, and therefore escaped wherever it is rendered. */
  email: string;
  error?: PageError;
}

const LOGO = `<svg viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" fill-rule="evenodd" aria-hidden="true">
  ${LOGO_PATHS.map((path) => `<path d="${path}"/>`).join("")}</svg>`;
const CHECK_MARK = `<svg class="success" viewBox="0 0 24 24" aria-hidden="true"><path d="M5 12.5l4.5 4.5L19 7.5"/></svg>`;

function renderField(name: string, label: string, attributes: string, errorText: string | undefined): string {
  const errorAttributes = errorText ? `aria-invalid="true" aria-describedby="error"` : "";
  return `<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" required ${attributes} ${errorAttributes}>
    ${errorText ? `<p id="error" class="error" role="alert">${errorText}</p>` : ""}`;
}

// A form has no `action`, so it posts to the page's own URL, with its language and any prefix of a reverse proxy.
function renderStep(language: Language, { step, email, error }: PageState): string {
  const { deletionPage: texts, errors } = TEXTS[language];
  const errorText = error && errors[error];
  const escapedEmail = escape(email);
  const hiddenEmail = `<input type="hidden" name="email" value="${escapedEmail}">`;
  const restartLink = `<a class="link" href="?lang=${language}">${texts.changeEmail}</a>`;
  const emailAttributes = `type="email" autocomplete="email" maxlength="${MAX_EMAIL_LENGTH}" value="${escapedEmail}"`;
  const codeAttributes = `inputmode="numeric" autocomplete="one-time-code" minlength="${SIGN_IN_CODE_LENGTH}" autofocus`;

  switch (step) {
    case "email":
      return `<h1>${texts.title}</h1>
        <dl>
          <dt>${texts.deletedHeading}</dt><dd>${texts.deletedItems}</dd>
          <dt>${texts.keptHeading}</dt><dd>${texts.keptItems}</dd>
        </dl>
        <p>${texts.introduction}</p>
        <form method="post">
          ${renderField("email", texts.emailLabel, emailAttributes, errorText)}
          <button>${texts.sendCode}</button>
        </form>`;
    case "code":
      return `<h1>${texts.codeTitle}</h1>
        <p>${texts.codeSentTo} <strong>${escapedEmail}</strong></p>
        <form method="post">
          ${hiddenEmail}
          ${renderField("code", texts.codeLabel, codeAttributes, errorText)}
          <button class="destructive">${texts.deleteAccount}</button>
          <p class="note">${texts.warning}</p>
        </form>
        <div class="alternatives">
          <form method="post">${hiddenEmail}<button class="link" name="resend">${texts.resendCode}</button></form>
          ${restartLink}
        </div>`;
    case "deleted":
      return `${CHECK_MARK}<h1>${texts.doneTitle}</h1><p><strong>${escapedEmail}</strong> ${texts.doneMessage}</p>`;
    case "noAccount":
      return `<h1>${texts.noAccountTitle}</h1>
        <p><strong>${escapedEmail}</strong> ${texts.noAccountMessage}</p>
        <div class="alternatives">${restartLink}</div>`;
  }
}

function renderLanguageLinks(currentLanguage: Language): string {
  const links = Object.entries(TEXTS).map(([language, { languageName }]) => {
    const currentAttribute = language === currentLanguage ? `aria-current="true"` : "";
    return `<a href="?lang=${language}" lang="${language}" ${currentAttribute}>${languageName}</a>`;
  });
  return `<nav aria-label="${TEXTS[currentLanguage].deletionPage.languages}">${links.join("")}</nav>`;
}

/** Returns a document that needs no script and no further request. */
export function renderDeletionPage(language: Language, state: PageState): string {
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${TEXTS[language].deletionPage.title} · Doorleaf</title>
    <style>${PAGE_STYLE}</style>
  </head>
  <body>
    <header>${LOGO}Doorleaf</header>
    <main>${renderStep(language, state)}</main>
    ${state.step === "email" ? renderLanguageLinks(language) : ""}
  </body>
</html>`;
}
