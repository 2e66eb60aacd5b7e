import { deleteApp, initializeApp, type FirebaseApp, type FirebaseOptions } from "firebase/app";
import {
  deleteUser,
  initializeAuth,
  inMemoryPersistence,
  updateCurrentUser,
  type Auth,
  type Persistence,
  type User,
} from "firebase/auth";
import { initializeFirestore, setLogLevel, type Firestore } from "firebase/firestore/lite";
import { getFunctions, httpsCallable, type Functions } from "firebase/functions";
import type { Backend } from "../services/backend";
import { authBackend } from "./auth";
import { remoteRecord } from "./remote-record";
import { request, requests } from "./request";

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

  const connect = (app: FirebaseApp, persistence: Persistence): Clients => {
    const clients = {
      auth: initializeAuth(app, { persistence }),
      db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
      functions: getFunctions(app),
    };
    configure?.(clients);
    return clients;
  };

  /** Someone else is signed in by now, so this acts as the guest on a connection of its own. */
  const removeGuest = async (guest: User): Promise<void> => {
    const app = initializeApp(options, guest.uid);
    try {
      const { auth, functions } = connect(app, inMemoryPersistence);
      await updateCurrentUser(auth, guest);
      await httpsCallable(functions, "deleteLearner")();
      if (auth.currentUser) await deleteUser(auth.currentUser);
    } finally {
      await deleteApp(app);
    }
  };

  const { auth, db, functions } = connect(initializeApp(options, appName), settings.persistence);
  return {
    auth: requests(authBackend(auth, removeGuest), timeoutMs),
    recordOf: (uid) => remoteRecord(db, uid, timeoutMs),
    call: (name, data, timeout = timeoutMs) =>
      request(async () => (await httpsCallable(functions, name, { timeout })(data)).data, timeout),
  };
}
