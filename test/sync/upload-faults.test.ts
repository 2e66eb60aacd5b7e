import { storeAttempts } from "../../dev/functions/src/store-attempts";
import { foldAttempts } from "../../src/domain/learning/fold";
import { attempts as createAttempts } from "../support/learning";
import { connectProject, getSortedIds, isAttemptUpload } from "./support/server";

const { db, launchConnectedDevice, readAttemptIds } = connectProject();

let device;

beforeEach(async () => {
  device = await launchConnectedDevice();
  await device.sync();
});

afterEach(() => jest.useRealTimers());

test("fault 3: after a lost acknowledgement each attempt is stored once", async () => {
  const attempts = await device.recordAttempts(5);
  device.proxy.selectFault = (request) => isAttemptUpload(request) && "drop-response";
  await expect(device.sync()).rejects.toThrow("failed");
  expect(await readAttemptIds(device.uid)).toHaveLength(5);
  device.proxy.selectFault = undefined;

  await device.sync();

  expect(await readAttemptIds(device.uid)).toEqual(getSortedIds(attempts));
  expect(device.snapshot).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
});

test("fault 5: of 2,000 queued attempts, 1,999 upload and the invalid one is kept", async () => {
  const attempts = createAttempts(2000);
  // The local schema accepts this, but the rules require the Learner's resetCount.
  attempts[1234].resetCount = 7;
  await device.enqueueAttempts(attempts);

  await device.services.sync.upload();

  const stored = await db.collection(`learners/${device.uid}/attempts`).count().get();
  expect(stored.data().count).toBe(1999);
  expect((await device.launch()).snapshot).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
}, 180_000);

test("a valid attempt that the server denied is uploaded at the next launch", async () => {
  const attempts = await device.recordAttempts(2);
  device.proxy.selectFault = (request) => isAttemptUpload(request) && { status: 403, body: "{}" };
  await device.sync();
  expect(device.snapshot.rejectedCount).toBe(2);
  device.proxy.selectFault = undefined;

  await device.launch();
  await device.sync();

  expect(await readAttemptIds(device.uid)).toEqual(getSortedIds(attempts));
  expect(device.snapshot.rejectedCount).toBe(0);
});

test.each([200, 400, 401, 403, 511])(
  "fault 6: a captive portal that responds %i leaves the queue intact",
  async (status) => {
    await device.recordAttempts(3);
    device.proxy.selectFault = () => ({ status, body: "<html>Sign in to the Wi-Fi</html>" });

    expect(await device.services.sync.upload()).toBe(false);

    expect(device.snapshot).toMatchObject({ pendingCount: 3, rejectedCount: 0 });
  },
);

test("fault 6: answers are recorded while an upload hangs, and the upload times out", async () => {
  await device.recordAttempts(2);
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "queueMicrotask"] });
  const requestReceived = new Promise((resolve) => {
    device.proxy.selectFault = (request) => {
      resolve(request);
      return "hang";
    };
  });
  const upload = device.services.sync.upload();
  await requestReceived;

  await device.recordAttempts(3);
  jest.advanceTimersByTime(60_000);

  expect(await upload).toBe(false);
  expect(device.snapshot).toMatchObject({ pendingCount: 5, rejectedCount: 0 });
});

test.each(["/chunks/", "/journal/"])(
  "fault 7: a corrupt value under %s is reported and restored from the server",
  async (keyPart) => {
    const attempts = createAttempts(150);
    await storeAttempts(db, device.uid, attempts);
    await device.sync();
    // This later sync moves the cursor past every attempt.
    device.clockOffsetMs = 60_000;
    await device.sync();
    const { storage } = device;
    storage.values.set(storage.findKeys(keyPart)[0], '{"rows":[[');
    // A chunk is read only when the checkpoint is rebuilt.
    await storage.multiRemove(storage.findKeys("checkpoint"));

    await device.launch();
    await device.sync();

    expect(device.snapshot).toMatchObject({ fold: foldAttempts(attempts), isStorageCorrupt: true });
  },
);

test("fault 8: full storage is reported, and uploads continue", async () => {
  device.storage.isFull = true;
  const attempts = await device.recordAttempts(3);

  await device.sync();

  expect(device.snapshot).toMatchObject({ isStorageFull: true, pendingCount: 0 });
  expect(await readAttemptIds(device.uid)).toEqual(getSortedIds(attempts));
});

test("fault 8: attempts that were uploaded but never stored return after a relaunch", async () => {
  device.storage.isFull = true;
  await device.recordAttempts(3);
  await device.sync();

  await device.launch();
  await device.sync();

  expect(device.countFoldedAttempts()).toBe(3);
});

test("a pull that fails on its second page keeps the first, and the next completes it", async () => {
  await storeAttempts(db, device.uid, createAttempts(310));
  device.proxy.selectFault = ({ body }) => body.includes("startAt") && "drop-request";
  await expect(device.sync()).rejects.toThrow("failed");
  expect(device.countFoldedAttempts()).toBe(300);
  device.proxy.selectFault = undefined;

  await device.sync();

  expect(device.countFoldedAttempts()).toBe(310);
});
