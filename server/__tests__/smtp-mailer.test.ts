import { createTransport } from "nodemailer";
import { SMTPServer } from "smtp-server";

import { UnconfirmedDeliveryError } from "@/server/src/mail/mailer";
import { createSmtpMailer, getTransportOptions } from "@/server/src/mail/smtp-mailer";

import { startSmtpReceiver } from "./support/smtp-receiver";

const FROM = "backup@example.org";
const MESSAGE = { to: "ruth@example.org", subject: "Subject", text: "Text" };

let smtp;

beforeEach(async () => {
  smtp = await startSmtpReceiver();
});

afterEach(() => smtp.stop());

test("delivers without TLS to a loopback host", async () => {
  await createSmtpMailer(smtp.url, FROM).sendMail(MESSAGE);
  expect(smtp.messages.map(({ recipients }) => recipients)).toEqual([[MESSAGE.to]]);
});

test("sends nothing without TLS under the options for a remote host", async () => {
  const transport = createTransport({ ...getTransportOptions("smtp://mail.example.org"), url: smtp.url });
  await expect(transport.sendMail({ from: FROM, ...MESSAGE })).rejects.toMatchObject({ code: "ETLS" });
  expect(smtp.messages).toEqual([]);
});

test("drops URL parameters, which could disable TLS", () => {
  expect(getTransportOptions("smtp://mail.example.org?requireTLS=false").url).toBe("smtp://mail.example.org");
});

describe("a failed delivery", () => {
  /** Returns the error of a delivery to a server whose behavior `createHandlers` defines. */
  async function getDeliveryError(createHandlers) {
    let socket;
    const handlers = createHandlers(() => socket.destroy());
    const receiver = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      ...handlers,
    });
    receiver.server.on("connection", (connection) => (socket = connection));
    await new Promise((resolve) => receiver.listen(0, "127.0.0.1", resolve));
    const mailer = createSmtpMailer(`smtp://127.0.0.1:${receiver.server.address().port}`, FROM);
    const error = await mailer.sendMail(MESSAGE).catch((deliveryError) => deliveryError);
    await new Promise((resolve) => receiver.close(resolve));
    return error;
  }

  test("is unconfirmed when the connection ends after the message", async () => {
    const error = await getDeliveryError((disconnect) => ({
      onData: (stream) => stream.on("end", disconnect).resume(),
    }));
    expect(error).toBeInstanceOf(UnconfirmedDeliveryError);
  });

  test("is certain when the connection ends before the greeting", async () => {
    expect(await getDeliveryError((disconnect) => ({ onConnect: disconnect }))).toMatchObject({ code: "ECONNECTION" });
  });

  test("is certain when the recipient is rejected", async () => {
    const error = await getDeliveryError(() => ({
      onRcptTo: (_address, _session, done) => done(new Error("Unknown")),
    }));
    expect(error).toMatchObject({ code: "EENVELOPE" });
  });
});
