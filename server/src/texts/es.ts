import type { Texts } from "./en";

export const SPANISH_TEXTS: Texts = {
  languageName: "Español",
  mail: {
    formatSubject: (code) => `${code} es tu código de Doorleaf`,
    signIn: "Escribe este código en Doorleaf para iniciar sesión:",
    deleteAccount: "Escribe este código en la página web para eliminar tu cuenta de Doorleaf y todas sus copias:",
    formatLifetime: (minutes) => `Solo sirve una vez y caduca en ${minutes} minutos. No lo compartas con nadie.`,
    unrequested: "Si no lo has pedido, puedes ignorar este mensaje.",
  },
  deletionPage: {
    title: "Elimina tu cuenta",
    introduction:
      "Escribe el correo que usas para las copias de seguridad. Te enviaremos un código para confirmar que es tuyo.",
    emailLabel: "Correo electrónico",
    sendCode: "Enviar código",
    deletedHeading: "Se elimina para siempre",
    deletedItems: "Tu cuenta y todas sus copias. Se cierra la sesión en todos los teléfonos.",
    keptHeading: "No se elimina",
    keptItems: "Los registros de tu teléfono y las copias que guardaste en un archivo.",
    codeTitle: "Revisa tu correo",
    codeSentTo: "Escribe el código que enviamos a",
    codeLabel: "Código de 8 dígitos",
    deleteAccount: "Eliminar cuenta y copias",
    warning: "No se puede deshacer.",
    resendCode: "Enviar otro código",
    changeEmail: "Usar otra dirección",
    doneTitle: "Tu cuenta se ha eliminado",
    doneMessage: "Sus copias ya no están en el servidor. Los registros de tu teléfono no han cambiado.",
    noAccountTitle: "No hay ninguna cuenta",
    noAccountMessage: "No hay nada que eliminar con esta dirección. Puede que hicieras las copias con otra.",
    languages: "Idioma",
  },
  errors: {
    invalidEmail: "Escribe una dirección como nombre@example.org.",
    wrongCode: "El código no es correcto. Revisa el último correo e inténtalo de nuevo.",
    expiredCode: "Ese código ya no sirve. Pide uno nuevo.",
    tooManyRequests: "Demasiados intentos. Inténtalo más tarde.",
    serverError: "Algo ha fallado por nuestra parte. Inténtalo de nuevo en unos minutos.",
  },
};
