import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

const HOST = "127.0.0.1";

interface ReceivedMail {
  recipients: string[];
  /** The message as transmitted, headers included. */
  source: string;
}

export interface SmtpReceiver {
  url: string;
  /** Newest first. */
  messages: ReceivedMail[];
  /** Returns the code in the newest message to `email`. */
  getSignInCode: (email: string) => string;
  /** With false, rejects every connection. */
  setAvailable: (isAvailable: boolean) => void;
  /** Delays the confirmation of each message to `email`. The message is in `messages` at once. */
  delayConfirmation: (email: string, delayMs: number) => void;
  stop: () => Promise<void>;
}

/** Starts an SMTP server without TLS on a free loopback port. */
export async function startSmtpReceiver(): Promise<SmtpReceiver> {
  const messages: ReceivedMail[] = [];
  const delaysMsByEmail = new Map<string, number>();
  let isAccepting = true;
  const receiver = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(isAccepting ? undefined : new Error("Service unavailable")),
    onData(stream, { envelope }, done) {
      text(stream).then((source) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        messages.unshift({ recipients, source });
        setTimeout(() => done(), delaysMsByEmail.get(recipients.join()) ?? 0);
      }, done);
    },
  });
  await new Promise<void>((resolve) => receiver.listen(0, HOST, resolve));

  return {
    url: `smtp://${HOST}:${(receiver.server.address() as AddressInfo).port}`,
    messages,
    getSignInCode(email) {
      const code = messages.find(({ recipients }) => recipients.includes(email))?.source.match(/^\d{8}$/m)?.[0];
      if (!code) throw new Error(`no sign-in code was received for email ${email}`);
      return code;
    },
    setAvailable(isAvailable) {
      isAccepting = isAvailable;
    },
    delayConfirmation(email, delayMs) {
      delaysMsByEmail.set(email, delayMs);
    },
    stop: () => new Promise((resolve) => receiver.close(resolve)),
  };
}
