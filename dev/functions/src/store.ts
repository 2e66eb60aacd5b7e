import { getFirestore } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import { allowancesFor } from "../../../src/domain/learning/tier";
import type { Entitlement } from "../../../src/domain/models/entitlement";
import { deletionPath, documentPath, learnerPath } from "../../../src/domain/models/paths";
import { entitlementAfter, type StoreChange } from "../../billing/store";

/** Writes the caller's entitlement with server rights, as a store's notification would. */
export const devStore = onCall<StoreChange | null>(({ auth, data: change }) => {
  if (!auth) throw new HttpsError("unauthenticated", "Sign in first.");
  const db = getFirestore();
  const ref = db.doc(documentPath(auth.uid, "entitlement"));

  return db.runTransaction(async (transaction) => {
    const [stored, learner, deletion] = await transaction.getAll(
      ref,
      db.doc(learnerPath(auth.uid)),
      db.doc(deletionPath(auth.uid)),
    );
    if (deletion?.exists) throw new HttpsError("permission-denied", "This account was deleted.");
    const held = (stored?.data() ?? null) as Entitlement | null;
    if (!change) return held;

    const entitlement = entitlementAfter(held, change);
    if (entitlement) transaction.set(ref, { ...entitlement, learnerId: auth.uid });
    else transaction.delete(ref);
    if (learner?.exists) {
      transaction.update(learner.ref, {
        isPremium: allowancesFor(entitlement, change.now).tier === "premium",
        premiumExpiresAt: entitlement?.expiresAt ?? null,
      });
    }
    return entitlement;
  });
});
