import { createTransport } from "nodemailer";

import type { Mailer } from "./mailer";

/** The app abandons a request after 15 s, and nodemailer's defaults are minutes. */
const SMTP_TIMEOUT_MS = 5000;
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Returns a mailer that requires TLS unless `smtpUrl` is on loopback. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // nodemailer reads query parameters as options, and those could disable TLS.
  url.search = "";
  const isLoopback = LOOPBACK_HOSTNAMES.includes(url.hostname);
  const transport = createTransport({
    url: url.href,
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate, which would fail verification.
    ignoreTLS: isLoopback,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // An address object is never split at commas.
      await transport.sendMail({
        from,
        to: { name: "", address: to },
        subject,
        text,
        textEncoding: "quoted-printable",
      });
    },
  };
}
