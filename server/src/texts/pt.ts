import type { Texts } from "./en";

/** Brazilian Portuguese. */
export const PORTUGUESE_TEXTS: Texts = {
  languageName: "Português",
  mail: {
    formatSubject: (code) => `${code} é o seu código do Doorleaf`,
    signIn: "Digite este código no Doorleaf para entrar:",
    deleteAccount: "Digite este código na página da web para excluir sua conta do Doorleaf e todos os backups dela:",
    formatLifetime: (minutes) =>
      `Ele só funciona uma vez e expira em ${minutes} minutos. Não o compartilhe com ninguém.`,
    unrequested: "Se você não pediu este código, pode ignorar esta mensagem.",
  },
  deletionPage: {
    title: "Excluir sua conta",
    introduction: "Digite o e-mail que você usa para os backups. Vamos enviar um código para confirmar que ele é seu.",
    emailLabel: "Endereço de e-mail",
    sendCode: "Enviar código",
    deletedHeading: "Excluído para sempre",
    deletedItems: "Sua conta e todos os backups dela. Todos os celulares são desconectados.",
    keptHeading: "Não é excluído",
    keptItems: "Os registros no seu celular e os backups que você salvou em arquivo.",
    codeTitle: "Digite o código",
    codeSentTo: "Enviamos o código para",
    codeLabel: "Código de 8 dígitos",
    deleteAccount: "Excluir conta e backups",
    warning: "Não é possível desfazer.",
    resendCode: "Enviar novo código",
    changeEmail: "Usar outro endereço",
    doneTitle: "Sua conta foi excluída",
    doneMessage: "Os backups dela não estão mais no servidor. Os registros no seu celular não mudaram.",
    noAccountTitle: "Nenhuma conta encontrada",
    noAccountMessage: "Não há nada para excluir neste endereço. Talvez você tenha feito backup com outro.",
    languages: "Idioma",
  },
  errors: {
    invalidEmail: "Digite um endereço como nome@example.org.",
    wrongCode: "O código não está certo. Confira o e-mail mais recente e tente de novo.",
    expiredCode: "Esse código não funciona mais. Peça um novo.",
    tooManyRequests: "Muitas tentativas. Tente de novo mais tarde.",
    serverError: "Algo deu errado do nosso lado. Tente de novo em alguns minutos.",
  },
};
