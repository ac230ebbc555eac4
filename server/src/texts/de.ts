import type { Texts } from "./en";

export const GERMAN_TEXTS: Texts = {
  languageName: "Deutsch",
  mail: {
    formatSubject: (code) => `${code} ist dein Doorleaf-Code`,
    signIn: "Gib diesen Code in Doorleaf ein, um dich anzumelden:",
    deleteAccount: "Gib diesen Code auf der Webseite ein, um dein Doorleaf-Konto und alle Backups zu löschen:",
    formatLifetime: (minutes) => `Er gilt nur einmal und läuft in ${minutes} Minuten ab. Gib ihn an niemanden weiter.`,
    unrequested: "Wenn du ihn nicht angefordert hast, kannst du diese Nachricht ignorieren.",
  },
  deletionPage: {
    title: "Dein Konto löschen",
    introduction:
      "Gib die E-Mail-Adresse ein, die du für Backups verwendest. Zur Bestätigung senden wir dir einen Code.",
    emailLabel: "E-Mail-Adresse",
    sendCode: "Code senden",
    deletedHeading: "Wird endgültig gelöscht",
    deletedItems: "Dein Konto und alle Backups darin. Alle Handys werden abgemeldet.",
    keptHeading: "Bleibt erhalten",
    keptItems: "Die Einträge auf deinem Handy und Backups, die du als Datei gespeichert hast.",
    codeTitle: "Sieh in dein Postfach",
    codeSentTo: "Der Code ging an",
    codeLabel: "8-stelliger Code",
    deleteAccount: "Konto und Backups löschen",
    warning: "Das lässt sich nicht rückgängig machen.",
    resendCode: "Neuen Code senden",
    changeEmail: "Andere Adresse verwenden",
    doneTitle: "Dein Konto ist gelöscht",
    doneMessage: "Die Backups sind nicht mehr auf dem Server. Die Einträge auf deinem Handy sind unverändert.",
    noAccountTitle: "Kein Konto gefunden",
    noAccountMessage: "Für diese Adresse gibt es nichts zu löschen. Vielleicht hast du eine andere verwendet.",
    languages: "Sprache",
  },
  errors: {
    invalidEmail: "Gib eine Adresse wie name@example.org ein.",
    wrongCode: "Der Code stimmt nicht. Sieh in der neuesten E-Mail nach und versuch es noch einmal.",
    expiredCode: "Dieser Code gilt nicht mehr. Fordere einen neuen an.",
    tooManyRequests: "Zu viele Versuche. Versuch es später noch einmal.",
    serverError: "Bei uns ist etwas schiefgelaufen. Versuch es in ein paar Minuten noch einmal.",
  },
};
