import type { Attempt } from "../domain/models/attempt";
import type { Credentials } from "../domain/models/credentials";
import type { DayKey } from "../domain/models/day";
import type { Entitlement } from "../domain/models/entitlement";
import type { Learner } from "../domain/models/learner";
import type { WeeklyReport } from "../domain/models/report";
import type { TutorThread } from "../domain/models/tutor";
import type { DailyUsage } from "../domain/models/usage";

/** The rules look up one document for each write, and may look up 20 for a batch. */
export const BATCH_SIZE = 20;

export type FailureReason =
  | "unreachable"
  | "refused"
  | "signed-out"
  | "email-taken"
  | "invalid-email"
  | "weak-password"
  | "wrong-password"
  | "too-many-tries"
  | "disabled";

/** What every call to the backend rejects with. */
export class BackendError extends Error {
  readonly reason: FailureReason;
  /** What a callable function attached to its refusal. */
  readonly details: unknown;

  constructor(reason: FailureReason, options: { cause?: unknown; details?: unknown } = {}) {
    super(`Backend request failed: ${reason}`, options);
    this.reason = reason;
    this.details = options.details;
  }
}

export function getFailureReason(error: unknown): FailureReason | undefined {
  return error instanceof BackendError ? error.reason : undefined;
}

export interface User {
  readonly uid: string;
  /** Null for a guest. */
  readonly email: string | null;
}

export interface AuthBackend {
  /** Null only when nobody is signed in, never because Auth is unreachable. */
  getCurrentUser(): Promise<User | null>;
  signInAsGuest(): Promise<User>;
  link(credentials: Credentials): Promise<User>;
  /** On success, the guest who was signed in is removed from the server. */
  signIn(credentials: Credentials): Promise<User>;
  confirmPassword(credentials: Credentials): Promise<void>;
  refreshToken(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  deleteUser(): Promise<void>;
}

export interface LearnerFields extends Learner {
  readonly timezone: string;
}

export interface RemoteLearner extends LearnerFields {
  readonly resetCount: number;
  /** By the server's clock; 0 before the first reset. */
  readonly resetAt: number;
  readonly reportDueAt: number | null;
}

/** Changed documents, and the greatest `syncedAt` among them. */
export interface Changes<T> {
  readonly items: readonly T[];
  readonly maxSyncedAt: number;
}

/** A document derived from the fold. */
export interface Summary {
  /** Below the Learner document, such as "skillProgress/slope". */
  readonly path: string;
  readonly fields: Readonly<Record<string, string | number | boolean | null>>;
}

export interface LearnerDocument {
  readLearner(): Promise<RemoteLearner | undefined>;
  createLearner(fields: LearnerFields): Promise<void>;
  updateLearner(changes: Partial<LearnerFields>): Promise<void>;
  /** Sets `reportDueAt` unless it is earlier already, and returns it. */
  scheduleReport(dueAt: number): Promise<number>;
  readServerTime(): Promise<number>;
  isDeleted(): Promise<boolean>;
  resetProgress(): Promise<void>;
}

/** One learner's documents on the server. */
export interface RemoteRecord extends LearnerDocument {
  /** Deletes the attempts and summaries of earlier resets. */
  purgeBefore(resetCount: number): Promise<void>;
  /** At most `BATCH_SIZE`, all or none. An attempt from before the last reset is refused. */
  uploadAttempts(attempts: readonly Attempt[]): Promise<void>;
  writeSummaries(summaries: readonly Summary[]): Promise<void>;
  readUsage(date: DayKey): Promise<DailyUsage>;
  /** Stores the maximum of `practiceCount` and the server's count, and returns the day's usage. */
  raisePracticeCount(date: DayKey, practiceCount: number): Promise<DailyUsage>;
  readEntitlement(): Promise<Entitlement | null>;
  /** In ascending `syncedAt`, so that a pull can resume after the last page received. */
  readAttemptsSince(since: number, onPage: (page: Changes<Attempt>) => void): Promise<void>;
  readThreadsSince(since: number, maxCount: number): Promise<Changes<TutorThread>>;
  readReportsSince(since: number, maxCount: number): Promise<Changes<WeeklyReport>>;
}

export interface Backend {
  readonly auth: AuthBackend;
  getRecord(uid: string): RemoteRecord;
  callFunction(name: string, data?: unknown, timeoutMs?: number): Promise<unknown>;
}
