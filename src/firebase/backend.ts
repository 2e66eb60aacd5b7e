import { deleteApp, initializeApp, type FirebaseApp, type FirebaseOptions } from "firebase/app";
import {
  deleteUser,
  initializeAuth,
  inMemoryPersistence,
  reload,
  updateCurrentUser,
  type Auth,
  type Persistence,
  type User,
} from "firebase/auth";
import { initializeFirestore, setLogLevel, type Firestore } from "firebase/firestore/lite";
import { getFunctions, httpsCallable, type Functions } from "firebase/functions";
import type { Backend } from "../services/backend";
import { createAuthBackend } from "./auth";
import { createRemoteRecord } from "./remote-record";
import { runRequest, wrapRequests } from "./request";

export interface Clients {
  readonly auth: Auth;
  readonly db: Firestore;
  readonly functions: Functions;
}

export interface BackendSettings {
  readonly options: FirebaseOptions;
  readonly persistence: Persistence;
  /** Tells apart several connections in one process. */
  readonly appName?: string;
  readonly timeoutMs?: number;
  /** Runs on each set of clients before its first use. */
  readonly configure?: (clients: Clients) => void;
}

export function createBackend(settings: BackendSettings): Backend {
  const { options, appName, timeoutMs = 15_000, configure } = settings;
  // Being offline is normal here, and every failure reaches its caller as an error.
  setLogLevel("silent");

  const createClients = (app: FirebaseApp, persistence: Persistence): Clients => {
    const clients = {
      auth: initializeAuth(app, { persistence }),
      db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
      functions: getFunctions(app),
    };
    configure?.(clients);
    return clients;
  };

  /** Uses a second Firebase app, because the first is already signed in as another user. */
  const deleteGuest = async (guest: User): Promise<void> => {
    const app = initializeApp(options, guest.uid);
    try {
      const { auth, functions } = createClients(app, inMemoryPersistence);
      await updateCurrentUser(auth, guest);
      const user = auth.currentUser ?? guest;
      // After a link whose response was lost, `guest` is an account, which must not be deleted.
      await reload(user);
      if (user.email) return;
      await httpsCallable(functions, "deleteLearner")();
      await deleteUser(user);
    } finally {
      await deleteApp(app);
    }
  };

  const { auth, db, functions } = createClients(
    initializeApp(options, appName),
    settings.persistence,
  );
  return {
    auth: wrapRequests(createAuthBackend(auth, deleteGuest), timeoutMs),
    getRecord: (uid) => createRemoteRecord(db, uid, timeoutMs),
    callFunction: (name, data, timeout = timeoutMs) =>
      runRequest(
        async () => (await httpsCallable(functions, name, { timeout })(data)).data,
        timeout,
      ),
  };
}
