import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";

import type { ApiErrorCode } from "@/schemas/backup-api";
import type { MapAreaErrorCode } from "@/schemas/map-areas-api";

export type ErrorCode = ApiErrorCode | MapAreaErrorCode;

const BUSY_RETRY_SECONDS = 60;

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  wrongCode: 400,
  expiredCode: 400,
  unauthorized: 401,
  notFound: 404,
  tooLarge: 413,
  quotaExceeded: 413,
  tooManyAttempts: 429,
  tooManyRequests: 429,
  serverError: 500,
  serverBusy: 503,
};

/** An expected rejection. Its response is `{ error: code }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(code);
  }
}

/** Rejects a transfer for which this instance has no capacity at present. */
export function createBusyError(): ApiError {
  return new ApiError("tooManyRequests", { "retry-after": BUSY_RETRY_SECONDS });
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError("invalidRequest");
  return result.data;
}

function convertError({ statusCode = 500 }: FastifyError): ApiError {
  if (statusCode === STATUS_BY_CODE.tooLarge) return new ApiError("tooLarge");
  return new ApiError(statusCode < 500 ? "invalidRequest" : "serverError");
}

/** Sets the status and the headers of the response to `error`, and returns its code. Logs an unexpected error. */
export function prepareErrorResponse(error: FastifyError, request: FastifyRequest, response: FastifyReply): ErrorCode {
  const { code, headers } = error instanceof ApiError ? error : convertError(error);
  if (code === "serverError") request.log.error({ err: error }, "request failed");
  response.code(STATUS_BY_CODE[code]).headers(headers);
  return code;
}

export function handleError(error: FastifyError, request: FastifyRequest, response: FastifyReply): void {
  response.send({ error: prepareErrorResponse(error, request, response) });
}
