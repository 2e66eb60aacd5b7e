import { mapValues } from "es-toolkit/object";
import { BackendError, type FailureReason } from "../services/backend";

/** Keyed by the SDK's error code. Any other error may be transient, and maps to "unreachable". */
const REASONS: Readonly<Record<string, FailureReason>> = {
  "permission-denied": "refused",
  unauthenticated: "refused",
  "invalid-argument": "refused",
  "auth/operation-not-allowed": "refused",
  "auth/admin-restricted-operation": "refused",
  "auth/email-already-in-use": "email-taken",
  "auth/credential-already-in-use": "email-taken",
  "auth/invalid-email": "invalid-email",
  "auth/weak-password": "weak-password",
  "auth/password-does-not-meet-requirements": "weak-password",
  "auth/invalid-credential": "wrong-password",
  "auth/wrong-password": "wrong-password",
  "auth/user-not-found": "wrong-password",
  "auth/too-many-requests": "too-many-tries",
  "auth/quota-exceeded": "too-many-tries",
  "auth/user-disabled": "disabled",
  "auth/user-token-expired": "signed-out",
  "auth/invalid-user-token": "signed-out",
  "auth/requires-recent-login": "signed-out",
  "functions/unauthenticated": "signed-out",
};

/** Runs an SDK call with a timeout, and converts its rejection to a `BackendError`. */
export function runRequest<T>(call: () => Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BackendError("unreachable")), timeoutMs);
    const fail = (cause: { code?: string; details?: unknown }): void => {
      const reason = REASONS[cause.code ?? ""] ?? "unreachable";
      const { details } = cause;
      reject(cause instanceof BackendError ? cause : new BackendError(reason, { cause, details }));
    };
    Promise.resolve()
      .then(call)
      .then(resolve, fail)
      .finally(() => clearTimeout(timer));
  });
}

type Calls<T> = Record<keyof T, (...args: never[]) => Promise<unknown>>;

/** Wraps each method of `calls` in `runRequest`. */
export function wrapRequests<T extends Calls<T>>(calls: T, timeoutMs: number): T {
  const wrapCall =
    (call: Calls<T>[keyof T]) =>
    (...args: never[]) =>
      runRequest(() => call(...args), timeoutMs);
  return mapValues(calls, wrapCall) as T;
}
