import { randomUUID } from "node:crypto";
import { range } from "es-toolkit/math";
import { Timestamp, Transaction, type Firestore } from "firebase-admin/firestore";
import { handleAsk } from "../../functions/src/ask-tutor/handle-ask";
import { SET_SIZE } from "../../src/domain/learning/set-plan";
import { documentPath } from "../../src/domain/models/paths";
import { storeAttempts } from "../functions/src/store-attempts";
import { makeHistory } from "../tools/history";
import { launchConnectedDevice, type ConnectedDevice } from "./connected-device";
import { getFirestoreCost, type FirestoreCost } from "./firestore-cost";

const ANSWER_COUNT = 20;
const ANSWER_DURATION_MS = 30_000;
const WRONG_ANSWER_INTERVAL = 5;
const HISTORY_ATTEMPTS_PER_DAY = 50;

/** Runs the function's handler in this process, so that its Firestore calls can be counted. */
async function measureAskCost(db: Firestore, uid: string): Promise<FirestoreCost> {
  const cost = { readCount: 0, writeCount: 0 };
  const { getAll, set } = Transaction.prototype;
  Object.assign(Transaction.prototype, {
    getAll(...references: unknown[]): unknown {
      cost.readCount += references.length;
      return Reflect.apply(getAll, this, references);
    },
    set(...args: unknown[]): unknown {
      cost.writeCount++;
      return Reflect.apply(set, this, args);
    },
  });
  try {
    const request = { askId: randomUUID(), threadId: randomUUID(), text: "2x + 3 = 11" };
    await handleAsk({ db, uid, request, now: Date.now() });
  } finally {
    Object.assign(Transaction.prototype, { getAll, set });
  }
  return cost;
}

/** Gives `device` a fully synced history of `attemptCount` attempts. */
async function syncHistory(
  db: Firestore,
  device: ConnectedDevice,
  attemptCount: number,
): Promise<void> {
  await device.sync();
  const today = device.services.today.get().day;
  const days = Math.ceil(attemptCount / HISTORY_ATTEMPTS_PER_DAY);
  await storeAttempts(db, device.uid, makeHistory({ today, days, attempts: attemptCount }));
  await device.sync();
  device.clockOffsetMs += ANSWER_DURATION_MS;
  await device.sync();
}

/** Measures a launch, 20 answers in sets, a tutor ask and a return to Home. */
export async function measureStudyDayCost(
  db: Firestore,
  storedAttemptCount: number,
  projectId?: string,
): Promise<FirestoreCost> {
  const device = await launchConnectedDevice({ projectId });
  await syncHistory(db, device, storedAttemptCount);
  const firstExchangeIndex = device.proxy.exchanges.length;

  await device.launch();
  await device.sync();
  for (const answerNumber of range(1, ANSWER_COUNT + 1)) {
    device.clockOffsetMs += ANSWER_DURATION_MS;
    const { id, at } = await device.recordAttempt({
      correct: answerNumber % WRONG_ANSWER_INTERVAL > 0,
    });
    await device.services.sync.upload();
    // The emulator's clock cannot be advanced, so the attempt is given the simulated time.
    const syncedAt = Timestamp.fromMillis(at);
    await db.doc(documentPath(device.uid, "attempts", id)).update({ syncedAt });
    if (answerNumber % SET_SIZE === 0 || answerNumber === ANSWER_COUNT) await device.sync();
  }
  const serverCost = await measureAskCost(db, device.uid);
  device.clockOffsetMs += 4 * ANSWER_DURATION_MS;
  await device.services.sync.runIfStale();

  const deviceCost = getFirestoreCost(device.proxy.exchanges.slice(firstExchangeIndex));
  return {
    readCount: deviceCost.readCount + serverCost.readCount,
    writeCount: deviceCost.writeCount + serverCost.writeCount,
  };
}
