import type { Texts } from "./en";

export const ITALIAN_TEXTS: Texts = {
  languageName: "Italiano",
  mail: {
    formatSubject: (code) => `${code} è il tuo codice Doorleaf`,
    signIn: "Inserisci questo codice in Doorleaf per accedere:",
    deleteAccount:
      "Inserisci questo codice nella pagina web per eliminare il tuo account Doorleaf e tutti i suoi backup:",
    formatLifetime: (minutes) => `Vale una sola volta e scade tra ${minutes} minuti. Non condividerlo con nessuno.`,
    unrequested: "Se non l’hai richiesto, puoi ignorare questo messaggio.",
  },
  deletionPage: {
    title: "Elimina il tuo account",
    introduction: "Inserisci l’indirizzo e-mail che usi per i backup. Ti invieremo un codice per confermare che è tuo.",
    emailLabel: "Indirizzo e-mail",
    sendCode: "Invia codice",
    deletedHeading: "Eliminato per sempre",
    deletedItems: "Il tuo account e tutti i suoi backup. Tutti i telefoni vengono disconnessi.",
    keptHeading: "Non eliminato",
    keptItems: "I dati sul tuo telefono e i backup che hai salvato in un file.",
    codeTitle: "Controlla la posta",
    codeSentTo: "Inserisci il codice inviato a",
    codeLabel: "Codice di 8 cifre",
    deleteAccount: "Elimina account e backup",
    warning: "Non si può annullare.",
    resendCode: "Invia un nuovo codice",
    changeEmail: "Usa un altro indirizzo",
    doneTitle: "Il tuo account è stato eliminato",
    doneMessage: "I suoi backup non sono più sul server. I dati sul tuo telefono non sono cambiati.",
    noAccountTitle: "Nessun account trovato",
    noAccountMessage: "Non c’è nulla da eliminare per questo indirizzo. Forse ne hai usato un altro.",
    languages: "Lingua",
  },
  errors: {
    invalidEmail: "Inserisci un indirizzo come nome@example.org.",
    wrongCode: "Il codice non è corretto. Controlla l’ultima e-mail e riprova.",
    expiredCode: "Questo codice non è più valido. Richiedine uno nuovo.",
    tooManyRequests: "Troppi tentativi. Riprova più tardi.",
    serverError: "Qualcosa è andato storto da parte nostra. Riprova tra qualche minuto.",
  },
};
