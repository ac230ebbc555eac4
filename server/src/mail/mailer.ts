export interface MailMessage {
  /** One address. */
  to: string;
  subject: string;
  text: string;
}

/** The connection failed while the mail server had the message, so it may still be delivered. */
export class UnconfirmedDeliveryError extends Error {
  override name = "UnconfirmedDeliveryError";
}

export interface Mailer {
  /** Resolves when the mail server has accepted `message`. Any error but `UnconfirmedDeliveryError` means no delivery. */
  sendMail: (message: MailMessage) => Promise<void>;
}
