import { mkdirSync, writeFileSync } from "node:fs";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore, type Firestore } from "firebase-admin/firestore";
import { handleAsk } from "../../functions/src/ask-tutor/handle-ask";
import { writeReports } from "../../functions/src/weekly-report/write-reports";
import { FORMAT_VERSION } from "../../src/domain/models/learner";
import { documentPath, learnerPath, LEARNERS } from "../../src/domain/models/paths";
import { makeHistory } from "../tools/history";
import { disconnectDevices, launchConnectedDevice, type ConnectedDevice } from "./connected-device";

const OUTPUT_DIRECTORY = `test/fixtures/format-${FORMAT_VERSION}`;
const TODAY = "2026-03-09";
const NOW = Date.parse(`${TODAY}T12:00`);
const PREMIUM_EXPIRES_AT = Date.parse("2026-04-09T12:00Z");

/** Creates at least one document in every collection, and an attempt with each optional field. */
async function createSyncedLearner(db: Firestore): Promise<ConnectedDevice> {
  const device = await launchConnectedDevice();
  device.clockOffsetMs = NOW - device.services.clock.now();
  const { record } = device.services;
  await record.updateSettings({ hasStarted: true, timedSeconds: 120, sound: false });
  const exam = { date: "2026-06-01", chapterIds: [1 as const] };
  await record.updateLearner({ gradeLevel: 9, startChapter: 2, exam });
  await device.enqueueAttempts(makeHistory({ today: TODAY, days: 1, attempts: 6 }));
  await device.recordAttempt({ mode: "placement", placedSkillIds: ["slope"] });
  await device.recordAttempt({ mode: "timed", setId: "round", timedSeconds: 120 });
  const miss = await device.recordAttempt({
    mode: "test",
    testKind: "sample",
    correct: false,
    mistakeId: "sign",
  });
  await device.recordAttempt({ mode: "review", reviewOf: miss.questionId });
  await device.linkNewAccount();

  const { uid } = device;
  await db.doc(documentPath(uid, "entitlement")).set({
    learnerId: uid,
    productId: "monthly",
    period: "month",
    status: "active",
    expiresAt: PREMIUM_EXPIRES_AT,
    premiumPeriods: [{ from: NOW, to: PREMIUM_EXPIRES_AT }],
  });
  const request = { askId: "ask", threadId: "thread", text: "2x + 3 = 11" };
  await handleAsk({ db, uid, request, now: NOW });
  const learners = await db.collection(LEARNERS).where("id", "==", uid).get();
  for (const learner of learners.docs) await writeReports(learner, NOW);
  await device.launch();
  await device.sync();
  return device;
}

async function readDocuments(db: Firestore, uid: string): Promise<Record<string, unknown>> {
  const learner = db.doc(learnerPath(uid));
  const queries = (await learner.listCollections()).map((collection) => collection.get());
  const documents = [
    await learner.get(),
    ...(await Promise.all(queries)).flatMap(({ docs }) => docs),
  ];
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

function writeFixture(fileName: string, value: unknown): void {
  // The "wx" flag protects the fixture of a released format from being overwritten.
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, JSON.stringify(value), { flag: "wx" });
}

/** Saves one learner's Firestore documents and device storage in the current format. */
async function saveFormatFixture(): Promise<void> {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error("FIRESTORE_EMULATOR_HOST is not set.");
  const app = initializeApp();
  const db = getFirestore(app);
  const device = await createSyncedLearner(db);
  // Enough queued attempts to create archive chunks and a checkpoint.
  await device.recordAttempts(135, { skillId: "factoring" });
  await device.waitUntilIdle();

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFixture("firestore.json", await readDocuments(db, device.uid));
  writeFixture("device.json", Object.fromEntries(device.storage.values));
  disconnectDevices();
  await deleteApp(app);
}

void saveFormatFixture();
