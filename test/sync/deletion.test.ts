import { retry } from "es-toolkit/function";
import { getAuth } from "firebase-admin/auth";
import { PROJECT_ID } from "../../dev/services/emulators";
import { createCredentials } from "../../dev/simulator/connected-device";
import { askTutor } from "../../src/services/tutor.service";
import { connectProject, hasAuthUser } from "./support/server";

const { launchAccountDevices, launchConnectedDevice, listStoredPaths, readAttemptIds } =
  connectProject(PROJECT_ID);

const TUTOR_REQUEST = { askId: "ask", threadId: "thread", text: "2x + 3 = 11" };

const injectFunctionsFault = (device, fault) => {
  device.proxy.selectFault = ({ service }) => service === "functions" && fault;
};

describe("an account on two devices", () => {
  let phone, tablet, credentials, uid;
  beforeEach(async () => {
    const account = await launchAccountDevices(2);
    ({ credentials, uid } = account);
    [phone, tablet] = account.devices;
    await phone.recordAttempt({ answer: "private answer", correct: false });
    await phone.sync();
  });

  const deleteAccount = () => phone.services.account.deleteAccount(credentials.password);

  test("deletion removes the server's records, the Auth user and the local record", async () => {
    await deleteAccount();

    expect(await listStoredPaths(uid)).toEqual([]);
    expect(await hasAuthUser(uid)).toBe(false);
    expect([...phone.storage.values].join()).not.toMatch(/private answer|@example/);
  });

  test("a wrong password deletes nothing", async () => {
    await expect(phone.services.account.deleteAccount("wrong-1")).rejects.toThrow("wrong-password");

    expect(await readAttemptIds(uid)).toHaveLength(1);
  });

  test("fault 15: the other device's upload recreates nothing, and erases that device", async () => {
    await tablet.recordAttempts(2);
    await deleteAccount();

    await tablet.services.sync.upload();

    expect(await listStoredPaths(uid)).toEqual([]);
    expect(tablet.snapshot).toMatchObject({ user: null, pendingCount: 0, rejectedCount: 0 });
  });

  test("fault 15: the other device's tutor ask recreates nothing", async () => {
    await tablet.services.account.callFunction("askTutor", TUTOR_REQUEST);
    // The Auth user remains, so only the marker can refuse the next ask.
    await phone.services.account.callFunction("deleteLearner");

    const request = { ...TUTOR_REQUEST, askId: "second" };
    await expect(tablet.services.account.callFunction("askTutor", request)).rejects.toThrow();

    expect(await listStoredPaths(uid)).toEqual([]);
  });

  test("fault 15: a tutor reply that arrives after the deletion is not stored", async () => {
    const { account } = phone.services;
    const response = await account.callFunction("askTutor", TUTOR_REQUEST);
    jest.spyOn(account, "callFunction").mockImplementation(async () => {
      await deleteAccount();
      return response;
    });

    expect(await askTutor(phone.services, TUTOR_REQUEST)).toMatchObject({ ok: true });

    expect(await phone.services.record.loadThreads()).toEqual([]);
  });
});

describe("a deletion whose response was lost", () => {
  let guest, uid;
  beforeEach(async () => {
    guest = await launchConnectedDevice();
    await guest.recordAttempts(2);
    await guest.sync();
    uid = guest.uid;
    injectFunctionsFault(guest, "drop-response");
    await expect(guest.services.account.deleteAccount()).rejects.toThrow("unreachable");
    injectFunctionsFault(guest, false);
    await guest.launch();
  });

  test.each([
    ["a retry", () => guest.services.account.deleteAccount()],
    ["the next sync", () => guest.sync()],
  ])("fault 16: is completed by %s", async (_, operation) => {
    await operation();

    expect(await hasAuthUser(uid)).toBe(false);
    expect(await guest.readAttempts()).toEqual([]);
  });

  test("fault 16: is not undone by a device that returns after the Auth user is gone", async () => {
    await getAuth().deleteUser(uid);
    await guest.backend.auth.signOut();

    await guest.sync();

    expect(await readAttemptIds(guest.uid)).toEqual([]);
  });
});

test("a deletion before the first sign-in needs no connection", async () => {
  const device = await launchConnectedDevice();
  device.proxy.selectFault = () => "drop-request";
  await device.recordAttempts(2);

  await device.services.account.deleteAccount();

  expect(await (await device.launch()).readAttempts()).toEqual([]);
});

test("a guest who signs in to an account is deleted from the server", async () => {
  const credentials = createCredentials();
  await getAuth().createUser(credentials);
  const guest = await launchConnectedDevice();
  await guest.recordAttempts(2);
  await guest.sync();
  const guestUid = guest.uid;

  await guest.signIn(credentials, true);

  const expectNoUser = async () => expect(await hasAuthUser(guestUid)).toBe(false);
  await retry(expectNoUser, { retries: 400, delay: 100 });
  expect(await listStoredPaths(guestUid)).toEqual([]);
});
