import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { deleteApp, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
} from "firebase/firestore/lite";
import { DOCUMENTS } from "./documents";

const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const apps = [];
let environment, serverDb;

/** Uses the Lite SDK, as the app does. The emulator exempts the token "owner" from the rules. */
function connectWithToken(mockUserToken) {
  const app = initializeApp({ projectId }, randomUUID());
  apps.push(app);
  const db = getFirestore(app);
  const { host, port } = environment.emulators.firestore;
  connectFirestoreEmulator(db, host, port, { mockUserToken });
  return db;
}

beforeAll(async () => {
  setLogLevel("silent");
  const rules = readFileSync("firestore.rules", "utf8");
  environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  serverDb = connectWithToken("owner");
});

afterAll(async () => {
  await Promise.all(apps.map(deleteApp));
  await environment.cleanup();
});

/** A client that is signed in as `uid`, or signed out if there is none. */
export const connectAs = (uid) => connectWithToken(uid && { sub: uid });

/** Writes the collection's valid document, with `fields` overriding its own. */
export function writeDocument(db, uid, name, fields = {}) {
  const { getPath, createData } = DOCUMENTS[name];
  return setDoc(doc(db, getPath(uid)), { ...createData(uid), ...fields });
}

/** Creates a uid whose documents, given as fields by collection, are written by the server. */
export async function createLearner(fieldsByCollection = { learners: {} }) {
  const uid = randomUUID();
  await Promise.all(
    Object.entries(fieldsByCollection).map(([name, fields]) =>
      writeDocument(serverDb, uid, name, fields),
    ),
  );
  return { uid, db: connectAs(uid) };
}

/** Resolves to false on "permission-denied", and rejects on any other error. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );
}
