import { createTransport, type SMTPTransportOptions } from "nodemailer";

import type { Mailer } from "./mailer";

/** The app abandons a request after 15 s, and nodemailer's defaults are minutes. */
const SMTP_TIMEOUT_MS = 5000;
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Returns options that require TLS unless `smtpUrl` is on loopback. */
export function getTransportOptions(smtpUrl: string): SMTPTransportOptions {
  const url = new URL(smtpUrl);
  // nodemailer reads query parameters as options, and those could disable TLS.
  url.search = "";
  const isLoopback = LOOPBACK_HOSTNAMES.includes(url.hostname);
  return {
    url: url.href,
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate, which would fail verification.
    ignoreTLS: isLoopback,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(getTransportOptions(smtpUrl));
  return {
    async sendMail({ to, subject, text }) {
      // An address object is never split at commas.
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
