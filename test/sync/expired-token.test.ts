import { connectProject, getSortedIds } from "./support/server";

const { launchConnectedDevice, readAttemptIds } = connectProject();

let device;

beforeEach(async () => {
  device = await launchConnectedDevice();
  await device.sync();
});

const hasRefreshedToken = () =>
  device.proxy.exchanges.some(({ path }) => path.startsWith("/securetoken."));

/** The emulators accept an expired ID token, so the proxy rejects it in their place. */
function expireToken(httpStatus, status) {
  const response = { status: httpStatus, body: JSON.stringify({ error: { status } }) };
  device.proxy.selectFault = ({ service }) =>
    service !== "auth" && !hasRefreshedToken() && response;
}

describe("fault 17: after the clock moves back, the SDK keeps an expired ID token", () => {
  test.each([
    [401, "UNAUTHENTICATED"],
    [403, "PERMISSION_DENIED"],
  ])("an upload that gets HTTP %i succeeds on its retry", async (httpStatus, status) => {
    const attempts = await device.recordAttempts(3);
    expireToken(httpStatus, status);
    await device.services.sync.upload();

    await device.services.sync.upload();

    expect(await readAttemptIds(device.uid)).toEqual(getSortedIds(attempts));
  });

  test("a rejected function call refreshes the token", async () => {
    expireToken(401, "UNAUTHENTICATED");

    await expect(device.services.account.callFunction("askTutor")).rejects.toThrow();

    expect(hasRefreshedToken()).toBe(true);
  });
});
