import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { disconnectDevices, launchConnectedDevice } from "../../../dev/simulator/connected-device";

const app = initializeApp();
const setTimeoutSpy = jest.spyOn(globalThis, "setTimeout");

afterAll(async () => {
  disconnectDevices();
  await deleteApp(app);
  // After a failed request the Auth SDK leaves its timeout running, which delays Jest's exit.
  setTimeoutSpy.mock.results.forEach(({ value }) => clearTimeout(value));
});

export const db = getFirestore(app);

export const getSortedIds = (items) => items.map(({ id }) => id).sort();

export const readDocument = async (path) => (await db.doc(path).get()).data();

export async function readCollection(uid, name) {
  const { docs } = await db.collection(`learners/${uid}/${name}`).get();
  return docs.map((document) => document.data());
}

export const readAttemptIds = async (uid) => getSortedIds(await readCollection(uid, "attempts"));

/** The Learner's path if it exists, and the paths of its non-empty subcollections. */
export async function listStoredPaths(uid) {
  const learner = db.doc(`learners/${uid}`);
  const paths = (await learner.listCollections()).map(({ path }) => path);
  return (await learner.get()).exists ? [learner.path, ...paths] : paths;
}

export const hasAuthUser = async (uid) => (await getAuth().getUsers([{ uid }])).users.length > 0;

export const isAttemptUpload = ({ path, body }) =>
  path.includes(":commit") && body.includes("/attempts/") && body.includes('"update"');

/** Launches devices that are signed in to one new account and synced. */
export async function launchAccountDevices(deviceCount) {
  const devices = await Promise.all(
    Array.from({ length: deviceCount }, () => launchConnectedDevice()),
  );
  const credentials = await devices[0].linkNewAccount();
  await Promise.all(devices.slice(1).map((device) => device.signIn(credentials)));
  return { devices, credentials, uid: devices[0].uid };
}
