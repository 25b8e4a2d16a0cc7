/** The outcome of an operation that can refuse its input. `error` is a code that the app translates. */
export type Result<Value, ErrorCode> = { ok: true; value: Value } | { ok: false; error: ErrorCode };
