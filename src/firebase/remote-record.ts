import { chunk } from "es-toolkit/array";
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
  type DocumentReference,
  type DocumentSnapshot,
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
import { dailyUsageSchema, type DailyUsage } from "../domain/models/usage";
import { BATCH_SIZE, type Changes, type RemoteRecord } from "../services/backend";
import { createLearnerDocument, timestampSchema } from "./learner-document";
import { runRequest, wrapRequests } from "./request";

const PAGE_SIZE = 300;

type Page = QueryDocumentSnapshot[];

function filterSyncedAfter(since: number): QueryConstraint {
  return where("syncedAt", ">", Timestamp.fromMillis(since));
}

/** Skips the documents that fail `schema`, so that they cannot block a sync. */
function parsePage<T>(page: Page, schema: v.GenericSchema<unknown, T>): Changes<T> {
  const results = page.map((document) => v.safeParse(schema, document.data()));
  const timestamps = page.map((document) => v.parse(timestampSchema, document.get("syncedAt")));
  return {
    items: results.flatMap((result) => (result.success ? [result.output] : [])),
    maxSyncedAt: Math.max(0, ...timestamps),
  };
}

function parseUsage(document: DocumentSnapshot): DailyUsage {
  return v.parse(dailyUsageSchema, { ...document.data(), date: document.id });
}

export function createRemoteRecord(
  db: Firestore,
  learnerId: string,
  timeoutMs: number,
): RemoteRecord {
  const getReference = (name: Subcollection, id?: string): DocumentReference =>
    doc(db, documentPath(learnerId, name, id));

  const readDocument = (name: Subcollection, id?: string): Promise<DocumentSnapshot> =>
    runRequest(() => getDoc(getReference(name, id)), timeoutMs);

  const readPage = (name: Subcollection, ...constraints: QueryConstraint[]): Promise<Page> =>
    runRequest(async () => {
      const documents = collection(db, collectionPath(learnerId, name));
      return (await getDocs(query(documents, ...constraints))).docs;
    }, timeoutMs);

  const readNewest = (name: Subcollection, since: number, maxCount: number): Promise<Page> =>
    readPage(name, filterSyncedAfter(since), orderBy("syncedAt", "desc"), limit(maxCount));

  const commitBatch = <T>(
    items: readonly T[],
    addWrite: (batch: WriteBatch, item: T) => void,
  ): Promise<void> =>
    runRequest(() => {
      const batch = writeBatch(db);
      items.forEach((item) => addWrite(batch, item));
      return batch.commit();
    }, timeoutMs);

  const deleteDocuments = (documents: Page): Promise<void> =>
    commitBatch(documents, (batch, document) => batch.delete(document.ref));

  return {
    ...wrapRequests(createLearnerDocument(db, learnerId), timeoutMs),

    uploadAttempts: (attempts) =>
      commitBatch(attempts, (batch, attempt) => {
        const fields = { ...attempt, learnerId, syncedAt: serverTimestamp() };
        batch.set(getReference("attempts", attempt.id), fields);
      }),

    writeSummaries: (summaries) =>
      commitBatch(summaries, (batch, { path, fields }) => {
        const reference = doc(db, learnerPath(learnerId), path);
        batch.set(reference, { ...fields, learnerId }, { merge: true });
      }),

    async purgeBefore(resetCount) {
      for (const name of ["skillProgress", "reviewItems", "attempts"] as const) {
        let page: Page;
        do {
          page = await readPage(name, where("resetCount", "<", resetCount), limit(PAGE_SIZE));
          await Promise.all(chunk(page, BATCH_SIZE).map(deleteDocuments));
        } while (page.length === PAGE_SIZE);
      }
    },

    readUsage: async (date) => parseUsage(await readDocument("dailyUsage", date)),

    raisePracticeCount: (date, practiceCount) =>
      runRequest(() => {
        const reference = getReference("dailyUsage", date);
        return runTransaction(db, async (transaction) => {
          const usage = parseUsage(await transaction.get(reference));
          if (usage.practiceCount >= practiceCount) return usage;
          transaction.set(reference, { learnerId, date, practiceCount }, { merge: true });
          return { ...usage, practiceCount };
        });
      }, timeoutMs),

    async readEntitlement() {
      const data = (await readDocument("entitlement")).data();
      return data ? v.parse(entitlementSchema, data) : null;
    },

    async readAttemptsSince(since, onPage) {
      const constraints = [filterSyncedAfter(since), orderBy("syncedAt"), limit(PAGE_SIZE)];
      let page: Page = [];
      do {
        const pageCursor = page.slice(-1).map((last) => startAfter(last));
        page = await readPage("attempts", ...constraints, ...pageCursor);
        onPage(parsePage(page, attemptSchema));
      } while (page.length === PAGE_SIZE);
    },

    readThreadsSince: async (since, maxCount) =>
      parsePage(await readNewest("tutorThreads", since, maxCount), tutorThreadSchema),

    readReportsSince: async (since, maxCount) =>
      parsePage(await readNewest("weeklyReports", since, maxCount), weeklyReportSchema),
  };
}
