import * as v from "valibot";
import { launchDevice } from "../../../dev/simulator/simulated-device";
import { BackendError } from "../../../src/services/backend";
import { askTutor } from "../../../src/services/tutor.service";

const GUEST = { uid: "guest", email: null };
const ACCOUNT = { uid: "account", email: "learner@example.com" };
const REQUEST = { askId: "ask", threadId: "thread", text: "2x + 3 = 11" };

let device, record;

beforeEach(async () => {
  device = await launchDevice();
  ({ record } = device.services);
  await record.records.setOwner(GUEST);
});

describe("a guest's unfinished work", () => {
  beforeEach(() => record.drafts.write("check-work", "2x = 8"));

  test.each([
    { keepProgressOnSignIn: true, expected: "2x = 8" },
    { keepProgressOnSignIn: false, expected: undefined },
  ])(
    "is $expected after a sign-in with keepProgressOnSignIn $keepProgressOnSignIn",
    async ({ keepProgressOnSignIn, expected }) => {
      await record.records.current.patchProfile({ keepProgressOnSignIn });

      await record.records.setOwner(ACCOUNT);

      expect(await record.drafts.read("check-work", v.string())).toBe(expected);
    },
  );

  test("is not shown to the next learner after a sign-out", async () => {
    await record.records.setOwner(ACCOUNT);

    await record.records.setOwner(null);

    expect(await record.drafts.read("check-work", v.string())).toBeUndefined();
  });
});

describe.each([
  ["reply", (allowance) => ({ thread: { id: "t", learnerId: "guest", messages: [] }, allowance })],
  [
    "daily-limit refusal",
    (allowance) => {
      throw new BackendError("unreachable", { details: { reason: "daily-limit", allowance } });
    },
  ],
])("the count in the tutor's %s", (_, createResponse) => {
  async function askWhileSettingOwner(user) {
    const { account, clock, today } = device.services;
    const allowance = { day: today.get().day, asksUsed: 2, resetsAt: clock.now() + 60_000 };
    jest.spyOn(account, "callFunction").mockImplementation(async () => {
      await record.records.setOwner(user);
      return createResponse(allowance);
    });
    await askTutor(device.services, REQUEST);
    return today.get().usage.tutorAsks;
  }

  test("applies to the learner who asked", async () => {
    expect(await askWhileSettingOwner(GUEST)).toBe(2);
  });

  test("does not apply to a learner who signed in during the ask", async () => {
    expect(await askWhileSettingOwner(ACCOUNT)).toBe(0);
  });
});
