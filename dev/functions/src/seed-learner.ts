import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import type { Credentials } from "../../../src/domain/models/credentials";
import type { DayKey } from "../../../src/domain/models/day";
import { makeHistory } from "../../tools/history";
import { storeAttempts } from "./store-attempts";

const EIGHT_WEEKS = { days: 56, attempts: 448 };

/** Makes a new account with eight weeks of history, and returns the way into it. */
export const devSeedLearner = onCall<{ today: DayKey }, Promise<Credentials>>(async ({ data }) => {
  const credentials = {
    email: `learner-${randomUUID().slice(0, 8)}@example.com`,
    password: "like-terms-1",
  };
  const { uid } = await getAuth().createUser(credentials);
  await storeAttempts(getFirestore(), uid, makeHistory({ today: data.today, ...EIGHT_WEEKS }));
  return credentials;
});
