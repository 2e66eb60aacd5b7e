import fc from "fast-check";
import { foldAttempts } from "../../src/domain/learning/fold";
import { connectProject, isAttemptUpload } from "./support/server";

const DAY_MS = 86_400_000;
/** Longer than any request's latency, within which an attempt counts as made after a reset. */
const PRE_RESET_MARGIN_MS = 50_000;
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 4);

const deviceIndex = fc.nat(2);
const createCommand = (type, weight, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }),
});

const scenario = fc.noBias(
  fc.record({
    clockOffsets: fc.array(fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS }), {
      minLength: 3,
      maxLength: 3,
    }),
    commands: fc.array(
      fc.oneof(
        createCommand("practice", 7, {
          // 150 is enough to move attempts from the journal to the archive.
          count: fc.integer({ min: 1, max: 13 }).map((count) => (count === 13 ? 150 : count)),
          skillId: fc.constantFrom("slope", "factoring"),
          correct: fc.boolean(),
        }),
        createCommand("sync", 3),
        createCommand("upload", 2),
        createCommand("loseAcknowledgement", 3),
        createCommand("relaunch", 1),
        createCommand("reset", 1),
      ),
      { minLength: 15, maxLength: 25 },
    ),
    finalSyncOrder: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
  }),
);

const OPERATIONS = {
  sync: (device) => device.sync(),
  upload: (device) => device.services.sync.upload(),
  relaunch: (device) => device.launch(),
  async loseAcknowledgement(device) {
    device.proxy.selectFault = (request) => isAttemptUpload(request) && "drop-response";
    await device.services.sync.upload();
    device.proxy.selectFault = undefined;
  },
  async reset(device) {
    // Reporting offline suppresses the automatic sync, which leaves the purge to a later command.
    device.online.set(false);
    await device.services.account.resetProgress();
    device.online.set(true);
  },
};

/** Returns the attempts made after the last reset. */
async function runCommands(devices, { commands, clockOffsets }) {
  for (const [index, device] of devices.entries()) {
    device.clockOffsetMs = clockOffsets[index];
    // Without a sync at the new offset, the device would detect a backward jump of its clock.
    await device.services.sync.upload();
  }
  const lastResetIndex = commands.findLastIndex(({ type }) => type === "reset");
  const attempts = [];
  for (const [index, { type, deviceIndex, count, ...fields }] of commands.entries()) {
    const device = devices[deviceIndex];
    if (type !== "practice") {
      await OPERATIONS[type](device);
    } else if (index > lastResetIndex) {
      attempts.push(...(await device.recordAttempts(count, fields)));
    } else {
      device.clockOffsetMs -= PRE_RESET_MARGIN_MS;
      await device.recordAttempts(count, fields);
      device.clockOffsetMs += PRE_RESET_MARGIN_MS;
    }
  }
  return attempts;
}

// Each simulated attempt has a unique questionId, which a carry-over preserves.
const getQuestionIds = (attempts) => attempts.map(({ questionId }) => questionId).sort();

test(
  "three devices converge on the attempts made since the last reset, each once",
  () =>
    fc.assert(
      fc.asyncProperty(scenario, async (input) => {
        const { launchAccountDevices, readCollection } = connectProject();
        const { devices, uid } = await launchAccountDevices(3);
        const expected = await runCommands(devices, input);
        for (const index of [...input.finalSyncOrder, ...input.finalSyncOrder]) {
          await devices[index].sync();
        }

        const stored = await readCollection(uid, "attempts");
        expect(getQuestionIds(stored)).toEqual(getQuestionIds(expected));
        for (const { snapshot } of devices) {
          expect(snapshot.fold).toEqual(foldAttempts(stored));
          expect(snapshot).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
        }
      }),
      { seed: 6, numRuns: RUN_COUNT, endOnFailure: true },
    ),
  RUN_COUNT * 60_000,
);
