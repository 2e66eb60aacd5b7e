import { getAuth } from "firebase-admin/auth";
import { createCredentials } from "../../dev/simulator/connected-device";
import { MemoryStorage } from "../../dev/simulator/memory-storage";
import { launchDevice } from "../../dev/simulator/simulated-device";
import { connectProject, getSortedIds } from "./support/server";

const { launchAccountDevices, launchConnectedDevice, readAttemptIds } = connectProject();

const isLinkRequest = ({ service, body }) => service === "auth" && body.includes('"password"');

async function launchGuest(attemptCount = 2) {
  const guest = await launchConnectedDevice();
  const attempts = await guest.recordAttempts(attemptCount);
  await guest.sync();
  return { guest, attempts };
}

test("fault 10: a first launch without Auth works locally and adopts a uid later", async () => {
  const device = await launchConnectedDevice();
  device.proxy.selectFault = () => "drop-request";
  await expect(device.sync()).rejects.toThrow("failed");
  const attempts = await device.recordAttempts(3);
  expect(device.snapshot.user).toBeNull();
  device.proxy.selectFault = undefined;

  await device.launch();
  await device.sync();

  expect(await readAttemptIds(device.uid)).toEqual(getSortedIds(attempts));
});

test("linking keeps the uid and the progress", async () => {
  const { guest } = await launchGuest();
  const { uid, snapshot } = guest;

  const { email } = await guest.linkNewAccount();

  expect(guest.snapshot).toMatchObject({ user: { uid, email }, fold: snapshot.fold });
});

test("a link whose response was lost succeeds when it is retried", async () => {
  const { guest } = await launchGuest();
  const { uid } = guest;
  const credentials = createCredentials();
  guest.proxy.selectFault = (request) => isLinkRequest(request) && "drop-response";
  await expect(guest.services.account.link(credentials)).rejects.toThrow("unreachable");
  guest.proxy.selectFault = undefined;

  await guest.services.account.link(credentials);

  expect(guest.snapshot.user).toEqual({ uid, email: credentials.email });
});

test("signing in after a link whose response was lost does not duplicate attempts", async () => {
  const { guest, attempts } = await launchGuest();
  const { uid } = guest;
  const credentials = createCredentials();
  await getAuth().updateUser(uid, credentials);
  // The guest's token is revoked, so the next sync moves the progress to a new guest.
  await guest.backend.auth.signOut();
  await guest.sync();

  await guest.signIn(credentials, true);

  expect(await readAttemptIds(uid)).toEqual(getSortedIds(attempts));
});

describe("an Auth refusal", () => {
  let guest, existing;
  beforeAll(async () => {
    existing = createCredentials();
    await getAuth().createUser(existing);
    ({ guest } = await launchGuest());
  });

  test.each([
    ["email-taken", (account) => account.link(existing)],
    ["weak-password", (account) => account.link({ ...createCredentials(), password: "a" })],
    ["wrong-password", (account) => account.signIn({ ...existing, password: "wrong-1" }, false)],
  ])("fault 12: %s leaves the guest unchanged", async (reason, operation) => {
    const { user, fold } = guest.snapshot;

    await expect(operation(guest.services.account)).rejects.toMatchObject({ reason });

    await guest.sync();
    expect(guest.snapshot).toMatchObject({ user, fold });
  });
});

describe("a guest who signs in", () => {
  let guest, guestAttempts, owner, credentials, uid;
  beforeEach(async () => {
    ({ guest, attempts: guestAttempts } = await launchGuest());
    const account = await launchAccountDevices(1);
    ({ credentials, uid } = account);
    [owner] = account.devices;
  });

  test("can add the device's progress, even to an account that has been reset", async () => {
    await owner.services.account.resetProgress();

    await guest.signIn(credentials, true);

    expect(await readAttemptIds(uid)).toEqual(getSortedIds(guestAttempts));
  });

  test("can discard the device's progress", async () => {
    await guest.signIn(credentials, false);

    expect(await guest.readAttempts()).toEqual([]);
    expect(await readAttemptIds(uid)).toEqual([]);
  });

  test.each([
    { keepProgress: true, expectedCount: 2 },
    { keepProgress: false, expectedCount: 0 },
  ])(
    "fault 4: keepProgress $keepProgress holds after a kill at any write of the sign-in",
    async ({ keepProgress, expectedCount }) => {
      const storages = [];
      guest.storage.onChange = () => storages.push(new MemoryStorage(guest.storage.values));
      guest.online.set(false);
      await guest.services.account.signIn(credentials, keepProgress);
      // Uploads fail, so each relaunch has only its own storage to restore from.
      guest.proxy.selectFault = ({ path }) => path.includes(":commit") && "drop-request";

      const counts = await Promise.all(
        storages.map(async (storage) => {
          const device = await launchDevice({ storage, backend: guest.backend });
          await device.services.sync.run();
          return device.countFoldedAttempts();
        }),
      );

      expect(new Set(counts)).toEqual(new Set([expectedCount]));
    },
  );
});

describe("after a sign-out with a queue, and another learner's sign-in", () => {
  let device, first, second, queuedAttempts;
  beforeEach(async () => {
    [first, second] = await Promise.all([launchAccountDevices(1), launchAccountDevices(1)]);
    [device] = first.devices;
    device.online.set(false);
    queuedAttempts = await device.recordAttempts(3);
    await device.services.account.signOut();
    device.online.set(true);
    await device.signIn(second.credentials, true);
  });

  test("fault 13: the second learner gets none of the queue", async () => {
    expect(await device.readAttempts()).toEqual([]);
    expect(await readAttemptIds(second.uid)).toEqual([]);
  });

  test("fault 13: the queue uploads when the first learner returns", async () => {
    device.online.set(false);
    await device.recordAttempt();
    await device.services.account.signOut();
    device.online.set(true);

    await device.signIn(first.credentials);

    expect(await readAttemptIds(first.uid)).toEqual(getSortedIds(queuedAttempts));
  });
});

test("a guest whose Auth session is lost keeps all progress under a new uid", async () => {
  const { guest, attempts } = await launchGuest();
  const previousUid = guest.uid;
  await guest.backend.auth.signOut();

  await guest.sync();

  expect(guest.uid).not.toBe(previousUid);
  expect(await readAttemptIds(guest.uid)).toEqual(getSortedIds(attempts));
});

test("an account whose Auth session is lost keeps its queue until it signs in again", async () => {
  const { devices, credentials, uid } = await launchAccountDevices(1);
  const [device] = devices;
  await device.backend.auth.signOut();
  const attempts = await device.recordAttempts(2);
  await expect(device.sync()).rejects.toThrow("signed-out");

  await device.signIn(credentials);

  expect(await readAttemptIds(uid)).toEqual(getSortedIds(attempts));
});

test("a sign-out in the middle of a set keeps the day's practice count", async () => {
  const { devices, credentials } = await launchAccountDevices(1);
  const [device] = devices;
  await device.recordAttempts(7);

  await device.services.account.signOut();
  await device.signIn(credentials);

  expect(device.getPracticeCount()).toBe(7);
});
