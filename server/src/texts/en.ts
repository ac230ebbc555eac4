export const ENGLISH_TEXTS = {
  languageName: "English",
  mail: {
    formatSubject: (code: string): string => `${code} is your Doorleaf code`,
    signIn: "Enter this code in Doorleaf to sign in:",
    deleteAccount: "Enter this code on the web page to delete your Doorleaf account and all its backups:",
    formatLifetime: (minutes: number): string =>
      `It works once and expires in ${minutes} minutes. Don’t share it with anyone.`,
    unrequested: "If you didn’t ask for it, you can ignore this message.",
  },
  deletionPage: {
    title: "Delete your account",
    introduction: "Enter the e-mail address you use for backups. We’ll send you a code to confirm that it’s yours.",
    emailLabel: "E-mail address",
    sendCode: "Send code",
    deletedHeading: "Deleted for good",
    deletedItems: "Your account and all its backups. Every phone is signed out.",
    keptHeading: "Not deleted",
    keptItems: "The records on your phone, and backups you saved to a file.",
    codeTitle: "Check your inbox",
    codeSentTo: "Enter the code we sent to",
    codeLabel: "8-digit code",
    deleteAccount: "Delete account and backups",
    warning: "This can’t be undone.",
    resendCode: "Send a new code",
    changeEmail: "Use another address",
    doneTitle: "Your account is deleted",
    doneMessage: "Its backups are gone from the server. The records on your phone haven’t changed.",
    noAccountTitle: "No account found",
    noAccountMessage: "There is nothing to delete for this address. You may have backed up with another one.",
    languages: "Language",
  },
  errors: {
    invalidEmail: "Enter an address like name@example.org.",
    wrongCode: "That code isn’t right. Check the latest e-mail and try again.",
    expiredCode: "That code no longer works. Ask for a new one.",
    tooManyRequests: "Too many tries. Please try again later.",
    serverError: "Something went wrong on our side. Please try again in a few minutes.",
  },
};

export type Texts = typeof ENGLISH_TEXTS;
