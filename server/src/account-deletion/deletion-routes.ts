import { createHash } from "node:crypto";

import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";

import { createCodeVerification } from "../auth/code-verification";
import { parseInput, prepareErrorResponse, type ErrorCode } from "../http/api-error";
import type { ServerContext } from "../server-context";
import { renderDeletionPage, type PageError, type PageState } from "./deletion-page";
import { PAGE_STYLE } from "./page-style";
import { selectLanguage, type Language } from "../texts/languages";

const PAGE_PATH = "/delete-account";
const MAX_FORM_BYTES = 4096;
const STYLE_HASH = createHash("sha256").update(PAGE_STYLE).digest("base64");
const PAGE_HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "content-security-policy": `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; frame-ancestors 'none'`,
};

const querySchema = z.object({ lang: z.string().catch("") });
/** Without `code`, the form asks for one. */
const formSchema = z.object({ email: z.string(), code: z.string().optional(), isResend: z.boolean() });

function getLanguage({ query, headers }: FastifyRequest): Language {
  return selectLanguage([querySchema.parse(query).lang, ...(headers["accept-language"]?.split(",") ?? [])]);
}

function sendPage(response: FastifyReply, state: PageState): FastifyReply {
  return response.headers(PAGE_HEADERS).send(renderDeletionPage(getLanguage(response.request), state));
}

function parseForm(body: string): z.infer<typeof formSchema> {
  const fields = new URLSearchParams(body);
  // A code that is pasted from the mail can contain spaces.
  return {
    email: fields.get("email") ?? "",
    code: fields.get("code")?.replace(/\s/g, ""),
    isResend: fields.has("resend"),
  };
}

function selectPageError(errorCode: ErrorCode, step: "email" | "code"): PageError {
  switch (errorCode) {
    case "invalidRequest":
    case "tooLarge":
      return step === "email" ? "invalidEmail" : "wrongCode";
    case "tooManyAttempts":
      return "expiredCode";
    case "wrongCode":
    case "expiredCode":
    case "tooManyRequests":
      return errorCode;
    default:
      return "serverError";
  }
}

/** Shows the submitted form again, with its error. */
function handleFormError(error: FastifyError, request: FastifyRequest, response: FastifyReply): void {
  const form = formSchema.safeParse(request.body).data;
  // When a new code cannot be sent, the previous one may still be valid.
  const step = form?.code !== undefined || form?.isResend ? "code" : "email";
  const errorCode = prepareErrorResponse(error, request, response);
  sendPage(response, { step, email: form?.email ?? "", error: selectPageError(errorCode, step) });
}

/** Serves the page on which a user deletes an account without the app. */
export function registerDeletionRoutes(server: FastifyInstance, context: ServerContext): void {
  const { auth } = context.repositories;
  const { sendCode, verifyCode } = createCodeVerification(server, context);

  server.register((scope, _options, done) => {
    scope.setErrorHandler(handleFormError);
    scope.addContentTypeParser<string>(
      "application/x-www-form-urlencoded",
      { parseAs: "string" },
      (_request, body, onParsed) => onParsed(null, parseForm(body)),
    );

    scope.get(PAGE_PATH, async (_request, response) => sendPage(response, { step: "email", email: "" }));

    scope.post(PAGE_PATH, { bodyLimit: MAX_FORM_BYTES }, async (request, response) => {
      const { email, code } = parseInput(formSchema, request.body);
      if (code === undefined) {
        await sendCode(request, { purpose: "deleteAccount", language: getLanguage(request) });
        return sendPage(response, { step: "code", email });
      }
      const accountId = await verifyCode(request);
      if (!(await auth.findAccount(accountId))) return sendPage(response, { step: "noAccount", email });
      await auth.deleteAccount(accountId);
      return sendPage(response, { step: "deleted", email });
    });
    done();
  });
}
