/* Where each record lives in Firestore, for the app and the functions alike. */

export const LEARNERS = "learners";
export const DELETIONS = "deletions";

export type Subcollection =
  | "attempts"
  | "skillProgress"
  | "reviewItems"
  | "dailyUsage"
  | "streak"
  | "tutorThreads"
  | "weeklyReports"
  | "entitlement";

/** The id of the only document in `streak` and in `entitlement`. */
export const CURRENT = "current";

export function learnerPath(uid: string): string {
  return `${LEARNERS}/${uid}`;
}

export function collectionPath(uid: string, collection: Subcollection): string {
  return `${learnerPath(uid)}/${collection}`;
}

export function documentPath(uid: string, collection: Subcollection, id = CURRENT): string {
  return `${collectionPath(uid, collection)}/${id}`;
}

/** While this marker exists, nothing may be written for the uid: its tokens outlive a deletion. */
export function deletionPath(uid: string): string {
  return `${DELETIONS}/${uid}`;
}

/** The weekly report's checkpoint, which no client can read or write. */
export function reportFoldPath(uid: string): string {
  return `${learnerPath(uid)}/server/reportFold`;
}

/** The tutor's allowance day and model-call counter, which no client can read or write. */
export function getTutorStatePath(uid: string): string {
  return `${learnerPath(uid)}/server/tutor`;
}
