import { finished } from "node:stream";

import type { onRequestHookHandler } from "fastify";

import { createBusyError } from "../http/api-error";

/** A download holds about 2 MB, whatever the size of its backup. */
export const MAX_ACCOUNT_DOWNLOADS = 16;
const MAX_INSTANCE_DOWNLOADS = 128;

/** Returns an `onRequest` hook that bounds the number of concurrent downloads. It must follow authentication. */
export function createDownloadLimitHook(): onRequestHookHandler {
  const activeDownloads = new Set<{ accountId: string }>();
  return ({ accountId }, response, done) => {
    const accountDownloadCount = [...activeDownloads].filter((other) => other.accountId === accountId).length;
    if (activeDownloads.size >= MAX_INSTANCE_DOWNLOADS || accountDownloadCount >= MAX_ACCOUNT_DOWNLOADS) {
      done(createBusyError());
      return;
    }
    const download = { accountId };
    activeDownloads.add(download);
    finished(response.raw, () => activeDownloads.delete(download));
    done();
  };
}
