import { randomBytes } from "node:crypto";

import { startServerProcess, type ServerCommand, type ServerProcess } from "./server-process";
import { startSmtpReceiver, type SmtpReceiver } from "./smtp-receiver";
import { createTemporaryDatabase, type TemporaryDatabase } from "./temporary-database";

export interface ProductionServer {
  /** It sends no CORS headers, so a browser test forwards requests to it with `page.route`. */
  url: string;
  database: TemporaryDatabase;
  smtp: SmtpReceiver;
  /** Starts another process with the same settings, except for `overrides`. */
  startInstance: (overrides?: Record<string, string>) => Promise<ServerProcess>;
  /** Stops every process and the SMTP receiver, and drops the database. */
  stop: () => Promise<void>;
}

/** Starts the production entry point on a temporary database, with its mail going to a loopback SMTP receiver. */
export async function startProductionServer(
  command?: ServerCommand,
  settings: Record<string, string> = {},
): Promise<ProductionServer> {
  const database = await createTemporaryDatabase();
  const smtp = await startSmtpReceiver();
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: "Doorleaf <backup@doorleaf.example>",
    SECRET_KEY: randomBytes(32).toString("base64"),
    ...settings,
  };
  const instances: ServerProcess[] = [];

  async function startInstance(overrides: Record<string, string> = {}): Promise<ServerProcess> {
    const instance = await startServerProcess({ ...environment, ...overrides }, command);
    instances.push(instance);
    return instance;
  }

  async function stopServer(): Promise<void> {
    await Promise.all(instances.map((instance) => instance.stop()));
    await Promise.all([smtp.stop(), database.drop()]);
  }

  try {
    const { url } = await startInstance();
    return { url, database, smtp, startInstance, stop: stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
