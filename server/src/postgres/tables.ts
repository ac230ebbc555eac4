import type { Generated, Kysely } from "kysely";

import type { MapTables } from "./map-tables";
import type { Session, SignInCode } from "../auth/auth-repository";
import type { RateLimitCounter } from "../http/rate-limit-repository";
import type { Address, Street } from "../places/place-repository";

/** The result of the migrations. Kysely converts these names to snake case. */
export interface Tables extends MapTables {
  accounts: { id: string; createdAt: Date };
  signInCodes: SignInCode & {
    id: Generated<string>;
    attemptCount: Generated<number>;
    otherAttemptCount: Generated<number>;
  };
  sessions: Session;
  backups: {
    accountId: string;
    id: string;
    sequenceNumber: Generated<string>;
    metaJson: string;
    content: Buffer;
    uploadBytes: number | null;
    contentHash: string | null;
    receivedAt: Date;
    isBeforeDrop: boolean;
  };
  rateLimits: RateLimitCounter & { key: string };
  streets: Street & { regionId: string; tokens: string };
  addresses: Address;
  vocabulary: { word: string; regionId: string };
}

export type Database = Kysely<Tables>;
