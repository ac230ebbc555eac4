/** An expected failure. `reason` discriminates it, and `Details` carries the values that the message needs. */
export type Failure<Reason extends string, Details = unknown> = { ok: false; reason: Reason } & Details;

export type Success<Value = unknown> = { ok: true } & Value;

/** The storage write was rejected and the user declined to retry. Memory and storage are unchanged. */
export type WriteFailure = Failure<"writeFailed">;

/** Reverses one committed change and leaves later changes intact. */
export type Undo = () => Promise<Success | Failure<string>>;
