import { createTransport } from "nodemailer";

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
