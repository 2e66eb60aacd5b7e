import { deleteDoc, doc, serverTimestamp, updateDoc } from "firebase/firestore/lite";
import { DOCUMENTS } from "./documents";

export const getReference = (db, uid, name) => doc(db, DOCUMENTS[name].getPath(uid));

/** Also renews `syncedAt` where the rules require it, so that only `fields` decides the outcome. */
export function updateDocument(db, uid, name, fields = {}) {
  const required = ["learners", "attempts"].includes(name)
    ? { syncedAt: serverTimestamp() }
    : { learnerId: uid };
  return updateDoc(getReference(db, uid, name), { ...required, ...fields });
}

export const deleteDocument = (db, uid, name) => deleteDoc(getReference(db, uid, name));

/** The documents that must exist before a client can create one in the collection `name`. */
export const getParentDocuments = (name) => (name === "learners" ? {} : { learners: {} });
