import { createServer } from "./create-server";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { openDatabase } from "./postgres/database";
import { createPostgresRepositories } from "./postgres/postgres-repositories";
import { closeOnSignal, runMain } from "./process-lifecycle";
import { readSettings, serverSettingsSchema } from "./settings";

runMain(async () => {
  const settings = readSettings(serverSettingsSchema, process.env);
  const database = await openDatabase(settings.DATABASE_URL);
  const server = await createServer({
    repositories: createPostgresRepositories(database),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: { getNow: () => new Date() },
    secretKey: settings.SECRET_KEY,
    trustedProxies: settings.TRUSTED_PROXIES,
    logStream: process.stdout,
  });
  server.addHook("onClose", () => database.destroy());
  closeOnSignal(server);
  await server.listen({ host: settings.HOST, port: settings.PORT });
});
