export type MathFault =
  | "empty"
  | "too-long"
  | "too-deep"
  | "too-large"
  | "syntax"
  | "ambiguous"
  | "undefined"
  | "not-real"
  | "unsupported";

/** Input that the engine refuses. The message is written for the student. */
export class MathError extends Error {
  readonly fault: MathFault;

  constructor(fault: MathFault, message: string) {
    super(message);
    this.fault = fault;
  }
}

export interface Refusal {
  readonly ok: false;
  readonly fault: MathFault;
  readonly message: string;
}

export type Outcome<T> = { readonly ok: true; readonly value: T } | Refusal;

/** Turns a refusal into a value. Any other error is a bug and is thrown on. */
export function tryMath<T>(work: () => T): Outcome<T> {
  try {
    return { ok: true, value: work() };
  } catch (error) {
    if (!(error instanceof MathError)) throw error;
    return { ok: false, fault: error.fault, message: error.message };
  }
}
