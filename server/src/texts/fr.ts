import type { Texts } from "./en";

export const FRENCH_TEXTS: Texts = {
  languageName: "Français",
  mail: {
    formatSubject: (code) => `${code} est votre code Doorleaf`,
    signIn: "Saisissez ce code dans Doorleaf pour vous connecter\u00a0:",
    deleteAccount:
      "Saisissez ce code sur la page web pour supprimer votre compte Doorleaf et toutes ses sauvegardes\u00a0:",
    formatLifetime: (minutes) =>
      `Il ne sert qu’une fois et expire dans ${minutes} minutes. Ne le communiquez à personne.`,
    unrequested: "Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.",
  },
  deletionPage: {
    title: "Supprimer votre compte",
    introduction:
      "Saisissez l’adresse e-mail de vos sauvegardes. Nous vous enverrons un code pour confirmer qu’elle est bien à vous.",
    emailLabel: "Adresse e-mail",
    sendCode: "Envoyer le code",
    deletedHeading: "Supprimé définitivement",
    deletedItems: "Votre compte et toutes ses sauvegardes. Tous les téléphones sont déconnectés.",
    keptHeading: "Conservé",
    keptItems: "Les données de votre téléphone et les sauvegardes enregistrées dans un fichier.",
    codeTitle: "Consultez votre messagerie",
    codeSentTo: "Saisissez le code envoyé à",
    codeLabel: "Code à 8 chiffres",
    deleteAccount: "Supprimer le compte et les sauvegardes",
    warning: "Cette action est irréversible.",
    resendCode: "Envoyer un nouveau code",
    changeEmail: "Utiliser une autre adresse",
    doneTitle: "Votre compte est supprimé",
    doneMessage: "Ses sauvegardes ne sont plus sur le serveur. Les données de votre téléphone n’ont pas changé.",
    noAccountTitle: "Aucun compte trouvé",
    noAccountMessage: "Il n’y a rien à supprimer pour cette adresse. Vous en avez peut-être utilisé une autre.",
    languages: "Langue",
  },
  errors: {
    invalidEmail: "Saisissez une adresse comme nom@example.org.",
    wrongCode: "Ce code est incorrect. Vérifiez le dernier e-mail et réessayez.",
    expiredCode: "Ce code n’est plus valable. Demandez-en un nouveau.",
    tooManyRequests: "Trop de tentatives. Réessayez plus tard.",
    serverError: "Un problème est survenu de notre côté. Réessayez dans quelques minutes.",
  },
};
