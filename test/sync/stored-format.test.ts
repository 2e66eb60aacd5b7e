import { existsSync, readFileSync } from "node:fs";
import { getAuth } from "firebase-admin/auth";
import { Timestamp } from "firebase-admin/firestore";
import { createCredentials } from "../../dev/simulator/connected-device";
import { MemoryStorage } from "../../dev/simulator/memory-storage";
import { launchDevice } from "../../dev/simulator/simulated-device";
import { foldAttempts } from "../../src/domain/learning/fold";
import { FORMAT_VERSION } from "../../src/domain/models/learner";
import { listExchanges } from "../../src/domain/models/tutor";
import { connectProject } from "./support/server";

const { db, launchConnectedDevice, readAttemptIds } = connectProject();

const getFixtureDirectory = (version) => `test/fixtures/format-${version}`;

const reviveTimestamp = (_, value) =>
  value?._seconds ? new Timestamp(value._seconds, value._nanoseconds) : value;

/** Loads the fixture's documents under a new account, and returns that account's storage. */
async function restoreFixture(version) {
  const [documentsJson, storageJson] = ["firestore", "device"].map((name) =>
    readFileSync(`${getFixtureDirectory(version)}/${name}.json`, "utf8"),
  );
  const credentials = createCredentials();
  const { uid } = await getAuth().createUser(credentials);
  const [, savedUid] = /learners\/(\w+)/.exec(documentsJson);
  const parseEntries = (json) =>
    Object.entries(JSON.parse(json.replaceAll(savedUid, uid), reviveTimestamp));
  const batch = db.batch();
  for (const [path, data] of parseEntries(documentsJson)) batch.set(db.doc(path), data);
  await batch.commit();
  return { uid, credentials, storage: new MemoryStorage(parseEntries(storageJson)) };
}

describe("format 1", () => {
  const expectedRecord = {
    status: "ready",
    isStorageCorrupt: false,
    learner: { gradeLevel: 9, startChapter: 2, exam: { date: "2026-06-01", chapterIds: [1] } },
    entitlement: { productId: "monthly", status: "active" },
    reports: [{ weekStart: "2026-03-02", questionsDone: 5 }],
    fold: { skills: { slope: { state: "placed" }, "number-operations": { attempts: 8 } } },
  };
  let fixture;
  beforeEach(async () => {
    fixture = await restoreFixture(1);
  });

  test("the device's record opens offline", async () => {
    const { snapshot } = await launchDevice({ storage: fixture.storage });

    expect(snapshot).toMatchObject({
      ...expectedRecord,
      settings: { hasStarted: true, timedSeconds: 120, sound: false },
      usage: [{ date: "2026-03-09", practiceCount: 138, tutorAsks: 1 }],
      pendingCount: 135,
    });
  });

  test("the fold equals a fresh one, or FOLD_VERSION must be raised", async () => {
    const device = await launchDevice({ storage: fixture.storage });

    expect(device.snapshot.fold).toEqual(foldAttempts(await device.readAttempts()));
  });

  test("the device's queue uploads", async () => {
    const device = await launchConnectedDevice({ storage: fixture.storage });

    await device.signIn(fixture.credentials);

    expect(await readAttemptIds(fixture.uid)).toHaveLength(145);
  });

  test("the Firestore documents open on a new device", async () => {
    const device = await launchConnectedDevice();

    await device.signIn(fixture.credentials);

    expect(device.snapshot).toMatchObject(expectedRecord);
    const [thread] = await device.services.record.loadThreads();
    expect(listExchanges(thread)).toMatchObject([{ reply: { check: expect.any(String) } }]);
  });
});

test("the current format has a fixture", () => {
  expect(existsSync(getFixtureDirectory(FORMAT_VERSION))).toBe(true);
});

test("a record in a later format is reported as unreadable and left unchanged", async () => {
  const entries = [
    ["like-terms/format-version", String(FORMAT_VERSION + 1)],
    ["like-terms/records/0/profile", '{"future":true}'],
  ];

  const device = await launchDevice({ storage: new MemoryStorage(entries) });

  expect(device.snapshot.status).toBe("unreadable");
  expect([...device.storage.values]).toEqual(entries);
});
