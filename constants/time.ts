export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** The duration for which a snackbar offers Undo. */
export const UNDO_TIMEOUT_MS = 5000;
