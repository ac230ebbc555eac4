import { createTransport, type SMTPTransportOptions } from "nodemailer";

import { MINUTE_MS, SECOND_MS } from "../durations";
import { UnconfirmedDeliveryError, type Mailer } from "./mailer";

/** An unreachable server must fail while the client still waits for the response. */
const CONNECTION_TIMEOUT_MS = 8 * SECOND_MS;
/** A server that has greeted can be slow to accept a message, and still delivers it. */
const SOCKET_TIMEOUT_MS = 2 * MINUTE_MS;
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
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  };
}

function isSmtpRejection(error: unknown): boolean {
  return typeof error === "object" && error !== null && "responseCode" in error;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return {
    async sendMail({ to, subject, text }) {
      let isTransferStarted = false;
      const transport = createTransport(getTransportOptions(smtpUrl));
      // nodemailer creates the message's stream once it has connected and authenticated.
      transport.use("stream", ({ message }, done) => {
        message.processFunc((stream) => {
          isTransferStarted = true;
          return stream;
        });
        done();
      });
      try {
        // An address object is never split at commas.
        await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
      } catch (error) {
        if (!isTransferStarted || isSmtpRejection(error)) throw error;
        throw new UnconfirmedDeliveryError("the SMTP connection failed before the final response", { cause: error });
      }
    },
  };
}
