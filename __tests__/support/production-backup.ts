import { randomUUID } from "node:crypto";

import { createHttpClient } from "@/lib/http-client";
import { startProductionServer } from "@/server/__tests__/support/production-server";
import { backUpToServer } from "@/services/backup/manual-backup";

import { createBackupContext, RECORDS } from "./backup-context";
import { PASSWORD } from "./backup-server";

/** Runs the production server for the calling test file. The phones of one test share an account of their own. */
export function setUpProductionServer() {
  let server;
  let email;
  beforeAll(async () => {
    server = await startProductionServer();
  });
  beforeEach(() => {
    email = `${randomUUID()}@example.com`;
  });
  afterAll(() => server.stop());

  function createPhone(contextOptions = {}) {
    const connection = {
      createHttpClient: () => createHttpClient(server.url),
      getSignInCode: server.smtp.getSignInCode,
    };
    return createBackupContext(connection, { email, ...contextOptions });
  }

  async function createBackedUpPhone({ hasPassword = false, ...contextOptions } = {}) {
    const phone = await createPhone({ records: RECORDS, ...contextOptions });
    if (hasPassword) phone.prompts.offerPassword.mockResolvedValueOnce(PASSWORD);
    expect(await backUpToServer(phone)).toEqual({ ok: true, outcome: "backedUp" });
    for (const prompt of Object.values(phone.prompts)) prompt.mockClear();
    phone.adapters.network.requests.length = 0;
    return phone;
  }

  /** Makes the next sign-in of `phone` go to a new account. */
  async function switchAccount(phone) {
    const otherPhone = await createPhone({ email: `${randomUUID()}@example.com` });
    phone.prompts.signIn = otherPhone.prompts.signIn;
  }

  return { createPhone, createBackedUpPhone, switchAccount };
}

export function advanceDays({ adapters }, dayCount = 1) {
  adapters.clock.advanceMinutes(dayCount * 24 * 60);
}

export function countUploads({ adapters }) {
  return adapters.network.requests.filter((request) => request === "POST /backups").length;
}
