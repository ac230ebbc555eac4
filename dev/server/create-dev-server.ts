import { setTimeout } from "node:timers/promises";

import { fastifyCors } from "@fastify/cors";
import type { FastifyInstance } from "fastify";

import { createServer } from "@/server/src/create-server";
import { ApiError, parseInput } from "@/server/src/http/api-error";
import { KEY_BYTES } from "@/server/src/keys";
import type { MailMessage } from "@/server/src/mail/mailer";
import type { AreaRenderer } from "@/server/src/map/area-packs";
import type { Clock, Repositories } from "@/server/src/server-context";

import { serverModeBodySchema, type ServerMode } from "./dev-api";
import { createInMemoryRepositories } from "./in-memory-repositories";
import { createSampleAreaRenderer } from "./sample-area-renderer";

/** Fixed, so that a development database stays readable across restarts. */
const DEV_SECRET_KEY = Buffer.alloc(KEY_BYTES, "development");
const DEFAULT_DELAY_MS = 20_000;
const MAX_MESSAGE_COUNT = 50;

interface DevServerOptions {
  repositories?: Repositories;
  /** Renders the squares outside the sample town. */
  importedAreas?: AreaRenderer;
  clock?: Clock;
  /** The latency of the "delay" mode. */
  delayMs?: number;
  onMail?: (message: MailMessage) => void;
}

/** Returns the production routes plus CORS, `/dev/mail` and `/dev/mode`. It is not listening, so tests can `inject`. */
export async function createDevServer({
  repositories = createInMemoryRepositories(),
  importedAreas,
  clock = { getNow: () => new Date() },
  delayMs = DEFAULT_DELAY_MS,
  onMail,
}: DevServerOptions = {}): Promise<FastifyInstance> {
  let messages: MailMessage[] = [];
  let mode: ServerMode = "normal";

  async function sendMail(message: MailMessage): Promise<void> {
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
    onMail?.(message);
  }

  const server = await createServer({
    repositories,
    mailer: { sendMail },
    areaRenderer: createSampleAreaRenderer(importedAreas),
    clock,
    secretKey: DEV_SECRET_KEY,
  });
  await server.register(fastifyCors, { methods: ["GET", "POST", "PUT", "DELETE"], exposedHeaders: ["retry-after"] });

  server.addHook("onRequest", async (request) => {
    if (request.url.startsWith("/dev/")) return;
    if (mode === "fail") throw new ApiError("serverError");
    if (mode === "refuse" && request.headers.authorization) throw new ApiError("unauthorized");
    if (mode === "delay") await setTimeout(delayMs);
  });

  server.get("/dev/mail", async () => messages);
  server.get("/dev/mode", async () => ({ mode }));
  server.put("/dev/mode", async (request) => {
    mode = parseInput(serverModeBodySchema, request.body).mode;
    return { mode };
  });
  return server;
}
