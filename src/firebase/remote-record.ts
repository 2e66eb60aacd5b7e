import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from "firebase/firestore/lite";
import * as v from "valibot";
import { attemptSchema } from "../domain/models/attempt";
import { entitlementSchema } from "../domain/models/entitlement";
import {
  collectionPath,
  documentPath,
  learnerPath,
  type Subcollection,
} from "../domain/models/paths";
import { weeklyReportSchema } from "../domain/models/report";
import { tutorThreadSchema } from "../domain/models/tutor";
import { dailyUsageSchema } from "../domain/models/usage";
import { BATCH_SIZE, type Changes, type RemoteRecord } from "../services/backend";
import { learnerDocument, timestampSchema } from "./learner-document";
import { request, requests } from "./request";

const PAGE_SIZE = 300;

type Page = QueryDocumentSnapshot[];

const stampedAfter = (time: number): QueryConstraint =>
  where("syncedAt", ">", Timestamp.fromMillis(time));

/** A document that this release cannot read is passed over, so that it holds up no other. */
function changesIn<T>(page: Page, schema: v.GenericSchema<unknown, T>): Changes<T> {
  const results = page.map((document) => v.safeParse(schema, document.data()));
  const stamps = page.map((document) => v.parse(timestampSchema, document.get("syncedAt")));
  return {
    items: results.flatMap((result) => (result.success ? [result.output] : [])),
    newest: Math.max(0, ...stamps),
  };
}

export function remoteRecord(db: Firestore, learnerId: string, timeoutMs: number): RemoteRecord {
  const find = (name: Subcollection, ...constraints: QueryConstraint[]): Promise<Page> =>
    request(async () => {
      const documents = collection(db, collectionPath(learnerId, name));
      return (await getDocs(query(documents, ...constraints))).docs;
    }, timeoutMs);

  const newest = (name: Subcollection, time: number, most: number): Promise<Page> =>
    find(name, stampedAfter(time), orderBy("syncedAt", "desc"), limit(most));

  const commit = <T>(
    items: readonly T[],
    add: (batch: WriteBatch, item: T) => void,
  ): Promise<void> =>
    request(() => {
      const batch = writeBatch(db);
      items.forEach((item) => add(batch, item));
      return batch.commit();
    }, timeoutMs);

  return {
    ...requests(learnerDocument(db, learnerId), timeoutMs),

    uploadAttempts: (attempts) =>
      commit(attempts, (batch, attempt) => {
        const target = doc(db, documentPath(learnerId, "attempts", attempt.id));
        batch.set(target, { ...attempt, learnerId, syncedAt: serverTimestamp() });
      }),

    writeSummaries: (summaries) =>
      commit(summaries, (batch, { path, fields }) => {
        const target = doc(db, learnerPath(learnerId), path);
        if (fields) batch.set(target, { ...fields, learnerId }, { merge: true });
        else batch.delete(target);
      }),

    async purgeBefore(resetCount) {
      for (const name of ["skillProgress", "reviewItems", "attempts"] as const) {
        let page: Page;
        do {
          page = await find(name, where("resetCount", "<", resetCount), limit(BATCH_SIZE));
          await commit(page, (batch, document) => batch.delete(document.ref));
        } while (page.length === BATCH_SIZE);
      }
    },

    reconcileUsage: (date, practiceCount) =>
      request(() => {
        const target = doc(db, documentPath(learnerId, "dailyUsage", date));
        return runTransaction(db, async (transaction) => {
          const usage = v.parse(
            dailyUsageSchema,
            (await transaction.get(target)).data() ?? { date },
          );
          if (usage.practiceCount >= practiceCount) return usage;
          transaction.set(target, { learnerId, date, practiceCount }, { merge: true });
          return { ...usage, practiceCount };
        });
      }, timeoutMs),

    readEntitlement: () =>
      request(async () => {
        const data = (await getDoc(doc(db, documentPath(learnerId, "entitlement")))).data();
        return data ? v.parse(entitlementSchema, data) : null;
      }, timeoutMs),

    async attemptsSince(time, onPage) {
      const inOrder = [stampedAfter(time), orderBy("syncedAt"), limit(PAGE_SIZE)];
      let page: Page = [];
      do {
        const afterLastPage = page.slice(-1).map((last) => startAfter(last));
        page = await find("attempts", ...inOrder, ...afterLastPage);
        onPage(changesIn(page, attemptSchema));
      } while (page.length === PAGE_SIZE);
    },

    threadsSince: async (time, most) =>
      changesIn(await newest("tutorThreads", time, most), tutorThreadSchema),

    reportsSince: async (time, most) =>
      changesIn(await newest("weeklyReports", time, most), weeklyReportSchema),
  };
}
