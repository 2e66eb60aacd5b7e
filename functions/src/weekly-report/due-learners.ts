import type { Firestore, QueryDocumentSnapshot } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { LEARNERS } from "../../../src/domain/models/paths";

/** A page is worked on at once, and each learner on it may need a whole history in memory. */
const PAGE_SIZE = 25;

/** Resolves to the number of documents that it read. */
type Visit = (learner: QueryDocumentSnapshot, now: number) => Promise<number>;

export interface RunSummary {
  done: number;
  failed: number;
  reads: number;
}

/** A learner whose visit fails, or is never reached, stays due for the next run. */
export async function visitDueLearners(
  db: Firestore,
  now: number,
  visit: Visit,
): Promise<RunSummary> {
  const due = db
    .collection(LEARNERS)
    .where("reportDueAt", "<=", now)
    .orderBy("reportDueAt")
    .limit(PAGE_SIZE);
  const summary = { done: 0, failed: 0, reads: 0 };

  async function visitOne(learner: QueryDocumentSnapshot): Promise<void> {
    try {
      const reads = await visit(learner, now);
      summary.reads += reads;
      summary.done++;
    } catch (error) {
      summary.failed++;
      logger.warn(`The report of ${learner.id} is put off`, error);
    }
  }

  let page = await due.get();
  while (!page.empty) {
    summary.reads += page.size;
    await Promise.all(page.docs.map(visitOne));
    page = await due.startAfter(page.docs.at(-1)).get();
  }
  return summary;
}
