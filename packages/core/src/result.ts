export interface Success<Value> {
  ok: true;
  value: Value;
}

export interface Failure<Code extends string> {
  ok: false;
  code: Code;
}

/** An expected failure is returned with a `code`. An unexpected failure is thrown. */
export type Result<Value, Code extends string> = Success<Value> | Failure<Code>;

export function createSuccess(): Success<void>;
export function createSuccess<Value>(value: Value): Success<Value>;
export function createSuccess(value?: unknown): Success<unknown> {
  return { ok: true, value };
}

export function createFailure<Code extends string>(code: Code): Failure<Code> {
  return { ok: false, code };
}
