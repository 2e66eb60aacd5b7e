import { randomUUID } from "node:crypto";
import { deleteApp, getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { disconnectDevices, launchConnectedDevice } from "../../../dev/simulator/connected-device";

// The Auth emulator keeps every client's users in the default project.
initializeApp();
const setTimeoutSpy = jest.spyOn(globalThis, "setTimeout");

afterAll(async () => {
  disconnectDevices();
  await Promise.all(getApps().map(deleteApp));
  // After a failed request the Auth SDK leaves its timeout running, which delays Jest's exit.
  setTimeoutSpy.mock.results.forEach(({ value }) => clearTimeout(value));
});

export const getSortedIds = (items) => items.map(({ id }) => id).sort();

export const hasAuthUser = async (uid) => (await getAuth().getUsers([{ uid }])).users.length > 0;

export const isAttemptUpload = ({ path, body }) =>
  path.includes(":commit") && body.includes("/attempts/") && body.includes('"update"');

/**
 * The devices and documents of one Firestore project. The default is a new one, because the
 * emulator's queries slow down with every document in theirs. Functions run only in `PROJECT_ID`.
 */
export function connectProject(projectId = `demo-sync-${randomUUID().slice(0, 8)}`) {
  const db = getFirestore(initializeApp({ projectId }, projectId));

  async function readCollection(uid, name) {
    const { docs } = await db.collection(`learners/${uid}/${name}`).get();
    return docs.map((document) => document.data());
  }

  return {
    projectId,
    db,
    readCollection,
    readDocument: async (path) => (await db.doc(path).get()).data(),
    readAttemptIds: async (uid) => getSortedIds(await readCollection(uid, "attempts")),
    launchConnectedDevice: (options) => launchConnectedDevice({ ...options, projectId }),

    /** The Learner's path if it exists, and the paths of its non-empty subcollections. */
    async listStoredPaths(uid) {
      const learner = db.doc(`learners/${uid}`);
      const paths = (await learner.listCollections()).map(({ path }) => path);
      return (await learner.get()).exists ? [learner.path, ...paths] : paths;
    },

    /** Launches devices that are signed in to one new account and synced. */
    async launchAccountDevices(deviceCount) {
      const devices = await Promise.all(
        Array.from({ length: deviceCount }, () => launchConnectedDevice({ projectId })),
      );
      const credentials = await devices[0].linkNewAccount();
      await Promise.all(devices.slice(1).map((device) => device.signIn(credentials)));
      return { devices, credentials, uid: devices[0].uid };
    },
  };
}
