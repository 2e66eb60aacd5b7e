import { MemoryStorage } from "../../../dev/simulator/memory-storage";
import { launchDevice } from "../../../dev/simulator/simulated-device";
import { foldAttempts } from "../../../src/domain/learning/fold";

/** Answers across the journal's first archiving, and relaunches from the storage after each write. */
async function relaunchAfterEachWrite() {
  const device = await launchDevice();
  let feedbackCount = (await device.recordAttempts(137)).length;
  await device.waitUntilIdle();
  const killPoints = [];
  device.storage.onChange = () =>
    killPoints.push({ feedbackCount, storage: new MemoryStorage(device.storage.values) });
  while (feedbackCount < 143) {
    await device.recordAttempt();
    feedbackCount++;
    await device.waitUntilIdle();
  }
  return Promise.all(
    killPoints.map(async ({ feedbackCount, storage }) => ({
      feedbackCount,
      device: await launchDevice({ storage }),
    })),
  );
}

describe("a kill between any two writes", () => {
  let relaunches;
  beforeAll(async () => {
    relaunches = await relaunchAfterEachWrite();
  });

  test("fault 4: every answer that got feedback survives, once", () => {
    const extraCounts = relaunches.map(
      ({ device, feedbackCount }) => device.countFoldedAttempts() - feedbackCount,
    );
    expect(relaunches.length).toBeGreaterThan(100);
    // 1 is the answer that was stored just before its feedback.
    expect(new Set(extraCounts)).toEqual(new Set([0, 1]));
  });

  test("fault 4: the practice count equals the number of stored answers", () => {
    for (const { device } of relaunches) {
      expect(device.getPracticeCount()).toBe(device.countFoldedAttempts());
    }
  });

  test("fault 4: each stored answer is queued once", () => {
    for (const { device } of relaunches) {
      expect(device.snapshot.pendingCount).toBe(device.countFoldedAttempts());
    }
  });
});

test("fault 8: answers buffered while the storage is full are stored once it has room", async () => {
  const device = await launchDevice();
  device.storage.isFull = true;
  await device.recordAttempts(150);
  device.storage.isFull = false;

  await device.recordAttempt();

  expect(device.snapshot.isStorageFull).toBe(false);
  expect((await device.launch()).countFoldedAttempts()).toBe(151);
});

test("fault 8: an answer is counted once in the queue if the storage fills while archiving", async () => {
  const device = await launchDevice();
  device.storage.onChange = () => {
    device.storage.isFull = device.storage.findKeys("/pending/").length > 0;
  };

  await device.recordAttempts(150);
  await device.waitUntilIdle();

  expect(device.snapshot).toMatchObject({ isStorageFull: true, pendingCount: 150 });
});

test("fault 9: two tabs that answer and archive concurrently keep every attempt", async () => {
  const firstTab = await launchDevice();
  const secondTab = await launchDevice({ storage: firstTab.storage });

  const attempts = await Promise.all([firstTab.recordAttempts(160), secondTab.recordAttempts(160)]);

  await firstTab.launch();
  expect(firstTab.snapshot.fold).toEqual(foldAttempts(attempts.flat()));
});

test("fault 9: a tab's change of one setting keeps the other tab's change of another", async () => {
  const firstTab = await launchDevice();
  const secondTab = await launchDevice({ storage: firstTab.storage });

  await firstTab.services.record.updateSettings({ sound: false });
  await secondTab.services.record.updateSettings({ timedSeconds: 120 });

  await firstTab.launch();
  expect(firstTab.snapshot.settings).toMatchObject({ sound: false, timedSeconds: 120 });
});

test("a failed read reports an unreadable record, and a retry loads it", async () => {
  const device = await launchDevice();
  await device.recordAttempts(3);
  device.storage.isUnreadable = true;

  await device.launch();
  expect(device.snapshot.status).toBe("unreadable");

  device.storage.isUnreadable = false;
  await device.services.record.open();
  expect(device.countFoldedAttempts()).toBe(3);
});

test.each(["", "{", "null", '{"version":0}'])(
  "the checkpoint %j is rebuilt without a warning",
  async (corruptValue) => {
    const device = await launchDevice();
    const attempts = await device.recordAttempts(150);
    device.storage.values.set(device.storage.findKeys("checkpoint")[0], corruptValue);

    await device.launch();

    expect(device.snapshot).toMatchObject({
      fold: foldAttempts(attempts),
      isStorageCorrupt: false,
    });
  },
);

test("a corrupt profile keeps the attempts and does not return to Welcome", async () => {
  const device = await launchDevice();
  await device.recordAttempts(3);
  await device.waitUntilIdle();
  device.storage.values.set(device.storage.findKeys("profile")[0], "{");

  await device.launch();

  expect(device.snapshot).toMatchObject({
    pendingCount: 3,
    isStorageCorrupt: true,
    settings: { hasStarted: true },
  });
});
