export interface MailMessage {
  /** One address. */
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `message`. */
  sendMail: (message: MailMessage) => Promise<void>;
}
