export interface SignInCode {
  /** The HMAC of the e-mail address. The account need not exist yet. */
  accountId: string;
  codeHash: string;
  /** The HMAC of the e-mail address and the IP address that requested the code. */
  clientHash: string;
  expiresAt: Date;
}

export interface CodeAttempt {
  codeHash: string;
  attemptCount: number;
}

export interface Session {
  tokenHash: string;
  accountId: string;
  expiresAt: Date;
}

/** Accounts, sign-in codes and sessions. Every method is atomic. */
export interface AuthRepository {
  saveCode: (code: SignInCode) => Promise<void>;
  /** Deletes the codes that the same client requested before `code`. */
  deleteEarlierCodes: (code: SignInCode) => Promise<void>;
  /**
   * Counts an attempt against each unexpired code of the account, and returns the new counts.
   * A code has two counts: one for the client that requested it, and one that all other clients share.
   */
  incrementCodeAttempts: (accountId: string, clientHash: string, now: Date) => Promise<CodeAttempt[]>;
  /** Returns whether the code existed. Of concurrent calls, at most one returns true. */
  deleteCode: (accountId: string, codeHash: string) => Promise<boolean>;
  /** Also creates the account, at `now`, if it does not exist. */
  createSession: (session: Session, now: Date) => Promise<void>;
  findAccount: (accountId: string) => Promise<{ createdAt: Date } | undefined>;
  /** Returns the account of an unexpired session. */
  findAccountId: (tokenHash: string, now: Date) => Promise<string | undefined>;
  deleteSession: (tokenHash: string) => Promise<void>;
  /** Deletes every session of the account except the one with `keptTokenHash`. */
  deleteOtherSessions: (accountId: string, keptTokenHash: string) => Promise<void>;
  /** Also deletes the account's sessions and backups. */
  deleteAccount: (accountId: string) => Promise<void>;
  /** Deletes expired codes and sessions. */
  deleteExpired: (now: Date) => Promise<void>;
}
