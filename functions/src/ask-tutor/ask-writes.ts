import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { documentPath, getTutorStatePath } from "../../../src/domain/models/paths";
import type { TutorReply, TutorResponse } from "../../../src/domain/models/tutor";
import { getAllowance, type Ask, type AskState } from "./ask-state";
import { appendExchange } from "./thread";

export const MAX_MODEL_CALLS_PER_HOUR = 30;
const HOUR_MS = 3_600_000;

/** Stores the exchange and counts the ask. */
export function storeReply(
  transaction: Transaction,
  ask: Ask,
  state: AskState,
  reply: TutorReply,
): TutorResponse {
  const { db, uid } = ask;
  const thread = appendExchange(state.thread, { ...ask, reply });
  const asksUsed = state.asksUsed + 1;
  transaction.set(db.doc(documentPath(uid, "tutorThreads", thread.id)), {
    ...thread,
    syncedAt: FieldValue.serverTimestamp(),
  });
  transaction.set(
    db.doc(documentPath(uid, "dailyUsage", state.day)),
    { learnerId: uid, date: state.day, tutorAsks: asksUsed },
    { merge: true },
  );
  transaction.set(db.doc(getTutorStatePath(uid)), { lastAskDay: state.day }, { merge: true });
  return {
    steps: reply.steps,
    check: reply.check,
    thread,
    allowance: getAllowance({ ...state, asksUsed }),
  };
}

/** Counts a model call against the hourly limit. Returns false if the limit has been reached. */
export function reserveModelCall(
  transaction: Transaction,
  { db, uid, now }: Ask,
  state: AskState,
): boolean {
  const recentTimes = state.modelCallTimes.filter((time) => time > now - HOUR_MS);
  if (recentTimes.length >= MAX_MODEL_CALLS_PER_HOUR) return false;
  transaction.set(
    db.doc(getTutorStatePath(uid)),
    { modelCallTimes: [...recentTimes, now] },
    { merge: true },
  );
  return true;
}
