import type { Backend } from "../services/backend";
import { createBackend, type BackendSettings } from "./backend";
import { persistence } from "./persistence";

/** Connects with this platform's store for the sign-in. It brings the SDK, so load it lazily. */
export function connectFirebase(settings: Omit<BackendSettings, "persistence">): Backend {
  return createBackend({ ...settings, persistence });
}
