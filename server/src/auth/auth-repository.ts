export interface SignInCode {
  /** The HMAC of the e-mail address. The account need not exist yet. */
  accountId: string;
  codeHash: string;
  expiresAt: Date;
}

export interface Session {
  tokenHash: string;
  accountId: string;
  expiresAt: Date;
}

/** Accounts, sign-in codes and sessions. Every method is atomic. */
export interface AuthRepository {
  /** Replaces the account's previous code and resets its attempt count. */
  saveCode: (code: SignInCode) => Promise<void>;
  /** Returns the new attempt count, or undefined when the account has no unexpired code. */
  incrementCodeAttempts: (accountId: string, now: Date) => Promise<number | undefined>;
  /** Deletes the code if `codeHash` matches. Of concurrent calls, at most one returns true. */
  consumeCode: (accountId: string, codeHash: string) => Promise<boolean>;
  /** Also creates the account if it does not exist. */
  createSession: (session: Session) => Promise<void>;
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
