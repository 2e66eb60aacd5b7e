import fc from "fast-check";
import * as v from "valibot";
import { launchDevice } from "../../../dev/simulator/simulated-device";
import { foldAttempts } from "../../../src/domain/learning/fold";
import { chunkSchema, encodeChunk } from "../../../src/services/record/chunk";
import { attempt, attempts } from "../../support/learning";

const DAY_MS = 86_400_000;

test("a chunk decodes to the attempts that were encoded", () => {
  const text = fc.string({ unit: "binary", minLength: 1 });
  const fields = fc.record(
    {
      questionId: text,
      answer: text,
      correct: fc.boolean(),
      usedSteps: fc.boolean(),
      hintsUsed: fc.nat(2),
      at: fc.maxSafeNat(),
      order: fc.maxSafeNat(),
      resetCount: fc.nat(),
      reviewOf: text,
      setId: text,
      timedSeconds: fc.nat(),
      placedSkillIds: fc.subarray(["slope", "factoring"]),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(fields.map(attempt)), (expected) => {
      const json = JSON.stringify(encodeChunk(expected));
      expect(v.parse(chunkSchema, JSON.parse(json))).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test("attempts merged in any order and grouping give the same fold", async () => {
  const history = attempts(400).map((item, index) => ({ ...item, correct: index % 7 > 0 }));
  const range = fc.tuple(fc.nat(400), fc.nat(200));
  await fc.assert(
    fc.asyncProperty(fc.array(range, { maxLength: 6 }), async (ranges) => {
      const device = await launchDevice();
      const groups = ranges.map(([start, length]) => history.slice(start, start + length));
      for (const group of groups) await device.enqueueAttempts(group);
      expect(device.snapshot.fold).toEqual(foldAttempts([...new Set(groups.flat())]));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test.each(["placement", "lessonCheck"])("a %s answer is not counted as practice", async (mode) => {
  const device = await launchDevice();
  await device.recordAttempt({ mode });
  expect(device.getPracticeCount()).toBe(0);
});

test("the practice count restarts on the next day", async () => {
  const device = await launchDevice();
  await device.recordAttempts(20);
  device.clockOffsetMs = 2 * DAY_MS;

  await device.recordAttempt();

  expect(device.getPracticeCount()).toBe(1);
});

test("an answer is ordered last after the clock moves back", async () => {
  const device = await launchDevice();
  const first = await device.recordAttempt();
  device.clockOffsetMs = -365 * DAY_MS;

  expect((await device.recordAttempt()).order).toBe(first.order + 1);
});

test("a reset before the first sign-in needs no connection", async () => {
  const device = await launchDevice();
  await device.recordAttempts(150);

  await device.services.account.resetProgress();

  await device.launch();
  expect(device.snapshot).toMatchObject({ fold: foldAttempts([]), pendingCount: 0 });
});

describe("with 20,000 stored attempts instead of 200", () => {
  const devices = {};
  beforeAll(async () => {
    for (const attemptCount of [200, 20_000]) {
      devices[attemptCount] = await launchDevice();
      await devices[attemptCount].enqueueAttempts(attempts(attemptCount));
    }
  });

  async function measureTraffic(device, operation) {
    Object.assign(device.storage, { readCharacterCount: 0, writeCount: 0 });
    await operation(device);
    await device.waitUntilIdle();
    const { readCharacterCount, writeCount } = device.storage;
    return { readCharacterCount, writeCount };
  }

  test("a launch reads under 10 kB more: the names of the chunks", async () => {
    const small = await measureTraffic(devices[200], (device) => device.launch());
    const large = await measureTraffic(devices[20_000], (device) => device.launch());
    expect(large.readCharacterCount - small.readCharacterCount).toBeLessThan(10_000);
  });

  test("an answer causes the same storage traffic", async () => {
    const small = await measureTraffic(devices[200], (device) => device.recordAttempt());
    const large = await measureTraffic(devices[20_000], (device) => device.recordAttempt());
    expect(large).toEqual(small);
  });

  test("an answer does not wait for a refold, and is included in its result", async () => {
    const device = devices[20_000];
    const initialCount = device.countFoldedAttempts();
    const refold = device.enqueueAttempts([attempt({ order: 0 })]);
    await device.waitUntilIdle();

    await device.recordAttempt();
    expect(device.countFoldedAttempts()).toBe(initialCount + 1);

    await refold;
    expect(device.countFoldedAttempts()).toBe(initialCount + 2);
  });
});
