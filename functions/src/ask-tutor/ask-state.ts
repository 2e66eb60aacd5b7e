import type { DocumentSnapshot, Firestore, Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import * as v from "valibot";
import { allowancesFor } from "../../../src/domain/learning/tier";
import { entitlementSchema } from "../../../src/domain/models/entitlement";
import {
  deletionPath,
  documentPath,
  getTutorStatePath,
  learnerPath,
} from "../../../src/domain/models/paths";
import {
  tutorThreadSchema,
  type TutorAllowance,
  type TutorRequest,
  type TutorThread,
} from "../../../src/domain/models/tutor";
import { dayInZone, startOfDayInZone, validZone } from "../zones";
import type { ModelConfig } from "./model-client";
import { isThreadFull } from "./thread";

export interface Ask {
  readonly db: Firestore;
  readonly uid: string;
  readonly request: TutorRequest;
  readonly now: number;
  readonly model?: ModelConfig;
}

/** What Firestore holds about the learner at the start of a transaction. */
export interface AskState {
  readonly thread?: TutorThread;
  /** The date that this ask counts toward. */
  readonly day: string;
  readonly timezone: string;
  readonly asksUsed: number;
  readonly askLimit: number;
  /** The times of the latest calls to the language model. */
  readonly modelCallTimes: readonly number[];
}

function parseDocument<Schema extends v.GenericSchema>(
  schema: Schema,
  snapshot: DocumentSnapshot | undefined,
): v.InferOutput<Schema> | undefined {
  return snapshot?.exists ? v.parse(schema, snapshot.data()) : undefined;
}

export async function readAskState(
  transaction: Transaction,
  { db, uid, request, now }: Ask,
): Promise<AskState> {
  const readAll = (...paths: string[]): Promise<DocumentSnapshot[]> =>
    transaction.getAll(...paths.map((path) => db.doc(path)));

  const [deletion, learner, entitlement, tutorState, threadDocument] = await readAll(
    deletionPath(uid),
    learnerPath(uid),
    documentPath(uid, "entitlement"),
    getTutorStatePath(uid),
    documentPath(uid, "tutorThreads", request.threadId),
  );
  if (deletion?.exists)
    throw new HttpsError("permission-denied", "The caller's account has been deleted.");

  const timezone = validZone(learner?.get("timezone"), request.timezone);
  const today = dayInZone(now, timezone);
  const lastAskDay: string = tutorState?.get("lastAskDay") ?? today;
  // The day never moves backward, so changing the time zone cannot reopen an earlier date.
  const day = lastAskDay > today ? lastAskDay : today;

  const thread = parseDocument(tutorThreadSchema, threadDocument);
  const rolloverPaths =
    thread && isThreadFull(thread) ? [documentPath(uid, "tutorThreads", request.askId)] : [];
  const [usage, rolloverDocument] = await readAll(
    documentPath(uid, "dailyUsage", day),
    ...rolloverPaths,
  );
  return {
    thread: parseDocument(tutorThreadSchema, rolloverDocument) ?? thread,
    day,
    timezone,
    asksUsed: usage?.get("tutorAsks") ?? 0,
    askLimit: allowancesFor(parseDocument(entitlementSchema, entitlement), now).tutorAsksPerDay,
    modelCallTimes: tutorState?.get("modelCallTimes") ?? [],
  };
}

export function getAllowance({ day, timezone, asksUsed, askLimit }: AskState): TutorAllowance {
  return {
    day,
    asksUsed,
    asksLeft: Number.isFinite(askLimit) ? Math.max(0, askLimit - asksUsed) : null,
    resetsAt: startOfDayInZone(day, timezone, 1),
  };
}
