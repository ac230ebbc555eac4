import { createServer } from "./create-server";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { createRenderPool } from "./map/render/render-pool";
import { openDatabase } from "./postgres/database";
import { createPostgresAreaRenderer } from "./postgres/postgres-area-renderer";
import { createPostgresRepositories } from "./postgres/postgres-repositories";
import { closeOnSignal, runMain } from "./process-lifecycle";
import { readSettings, serverSettingsSchema } from "./settings";

runMain(async () => {
  const settings = readSettings(serverSettingsSchema, process.env);
  const database = await openDatabase(settings.DATABASE_URL);
  const renderPool = createRenderPool();
  const server = await createServer({
    repositories: createPostgresRepositories(database),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    areaRenderer: createPostgresAreaRenderer(database, renderPool),
    clock: { getNow: () => new Date() },
    secretKey: settings.SECRET_KEY,
    trustedProxies: settings.TRUSTED_PROXIES,
    quotas: {
      accountMegabytes: settings.ACCOUNT_QUOTA_MB,
      newAccountMegabytesPerIp: settings.NEW_ACCOUNT_QUOTA_MB_PER_IP,
      newAccountsPerIp: settings.NEW_ACCOUNTS_PER_IP,
    },
    logStream: process.stdout,
  });
  server.addHook("onClose", () => Promise.all([renderPool.close(), database.destroy()]));
  closeOnSignal(server);
  await server.listen({ host: settings.HOST, port: settings.PORT });
});
