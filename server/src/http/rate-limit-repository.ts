export interface RateLimitCounter {
  count: number;
  expiresAt: Date;
}

/** Fixed-window counters. Every method is atomic, and `amount` defaults to 1. */
export interface RateLimitRepository {
  /** Starts a new window of `windowMs` when `key` has none or it has expired. */
  incrementCounter: (key: string, now: Date, windowMs: number, amount?: number) => Promise<RateLimitCounter>;
  decrementCounter: (key: string, amount?: number) => Promise<void>;
  deleteExpired: (now: Date) => Promise<void>;
}
