import type { FastifyServerOptions } from "fastify";

export interface LogStream {
  write: (line: string) => void;
}

/** Returns logger options that record no IP address, URL, header or body. */
export function createLoggerOptions(stream: LogStream): FastifyServerOptions["logger"] {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      // PostgreSQL and SMTP errors quote values and recipients, so the message is replaced by the error code.
      err: (error) => ({
        type: error.name,
        message: error.code,
        stack: error.stack?.match(/^ {4}at .*$/gm)?.join("\n") ?? "",
      }),
    },
  };
}
