import { randomUUID } from "node:crypto";
import { inMemoryPersistence } from "firebase/auth";
import type { Credentials } from "../../src/domain/models/credentials";
import { createBackend } from "../../src/firebase/backend";
import type { Backend } from "../../src/services/backend";
import { getEmulatorSettings } from "../services/emulators";
import { EmulatorProxy, LOOPBACK_HOST } from "./emulator-proxy";
import type { MemoryStorage } from "./memory-storage";
import { SimulatedDevice } from "./simulated-device";

/** Longer than the app's, because the emulators are slow on a loaded computer. */
const TIMEOUT_MS = 50_000;

const openProxies: EmulatorProxy[] = [];

/** A simulated device that reaches the emulators through the real SDK and its own proxy. */
export class ConnectedDevice extends SimulatedDevice {
  constructor(
    readonly proxy: EmulatorProxy,
    readonly backend: Backend,
    storage?: MemoryStorage,
  ) {
    super({ backend, storage });
  }

  get uid(): string {
    const { user } = this.snapshot;
    if (!user) throw new Error("The record has no user.");
    return user.uid;
  }

  /** Runs a full sync, and rejects if it fails. */
  async sync(): Promise<void> {
    const { sync } = this.services;
    if (!(await sync.run())) throw new Error(`Sync ended with activity "${sync.activity.get()}".`);
  }

  async linkNewAccount(): Promise<Credentials> {
    const credentials = createCredentials();
    await this.services.account.link(credentials);
    await this.sync();
    return credentials;
  }

  async signIn(credentials: Credentials, keepGuestProgress = false): Promise<void> {
    await this.services.account.signIn(credentials, keepGuestProgress);
    await this.sync();
  }
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: "like-terms-1" };
}

export async function launchConnectedDevice({
  storage,
  projectId,
}: { storage?: MemoryStorage; projectId?: string } = {}): Promise<ConnectedDevice> {
  const proxy = new EmulatorProxy();
  openProxies.push(proxy);
  const address = { port: await proxy.listen() };
  const ports = { auth: address, firestore: address, functions: address };
  const backend = createBackend({
    ...getEmulatorSettings(LOOPBACK_HOST, ports, projectId),
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    timeoutMs: TIMEOUT_MS,
  });
  return new ConnectedDevice(proxy, backend, storage).launch();
}

export function disconnectDevices(): void {
  openProxies.splice(0).forEach((proxy) => proxy.close());
}
