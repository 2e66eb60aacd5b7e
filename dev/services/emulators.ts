import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import { emulators } from "../../firebase.dev.json";
import type { BackendSettings } from "../../src/firebase/backend";

export const PROJECT_ID = "demo-like-terms";

type Ports = Record<"auth" | "firestore" | "functions", { readonly port: number }>;

export function getEmulatorSettings(
  host: string,
  ports: Ports = emulators,
  projectId = PROJECT_ID,
): Pick<BackendSettings, "options" | "configure"> {
  return {
    options: { projectId, apiKey: "demo", appId: "demo" },
    configure({ auth, db, functions }) {
      connectAuthEmulator(auth, `http://${host}:${ports.auth.port}`, { disableWarnings: true });
      connectFirestoreEmulator(db, host, ports.firestore.port);
      connectFunctionsEmulator(functions, host, ports.functions.port);
    },
  };
}
