import type { Socket } from "node:net";

import type { FastifyInstance } from "fastify";

/** A connection to a host with several addresses fails with an `AggregateError`, whose own message is empty. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join("; ");
  return (error as Error).message;
}

/** Runs an entry point. A failure prints its message and exits with status 1. */
export function runMain(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}

/** On SIGINT or SIGTERM, stops accepting connections and lets the requests in progress finish. */
export function closeOnSignal(server: FastifyInstance): void {
  // `close` ends only the connections that are idle when it is called. The others would stay open for keep-alive.
  server.addHook("onResponse", (_request, _response, done) => {
    if (!server.server.listening) server.server.closeIdleConnections();
    done();
  });
  // A browser opens connections before it needs them, and Node.js does not count those as idle.
  const sockets = new Set<Socket>();
  server.server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  });
  server.addHook("preClose", (done) => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    done();
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => runMain(() => server.close()));
}
