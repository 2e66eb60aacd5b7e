import { askTutor as askTutorCallable } from "../../functions/src/ask-tutor";
import { listExchanges } from "../../src/domain/models/tutor";
import { createLearner, expectRefusal, HOUR_MS, NOON } from "./support/ask-tutor";

const REQUEST = { askId: "ask-1", threadId: "thread-1", text: "Solve 2x+3=7" };
let learner;

beforeEach(() => {
  learner = createLearner();
});

async function exhaustAllowance(fields = {}) {
  await learner.askTutor(fields);
  await learner.askTutor(fields);
}

describe("the callable", () => {
  test("returns steps and a check question", async () => {
    const { steps, check } = await askTutorCallable.run({
      auth: { uid: learner.uid },
      data: REQUEST,
    });
    expect(steps[0]).toMatch(/Subtract \$3\$/);
    expect(check).toMatch(/What is \$x\$\?/);
  });

  test("rejects a signed-out caller", async () => {
    await expect(askTutorCallable.run({ data: REQUEST })).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });

  test.each([
    ["text of 10,000 characters", { text: "1".repeat(10_000) }],
    ["a thread id that is a path", { threadId: "a/b/c" }],
    ["a missing ask id", { askId: undefined }],
  ])("rejects %s", async (_description, fields) => {
    const call = askTutorCallable.run({
      auth: { uid: learner.uid },
      data: { ...REQUEST, ...fields },
    });
    await expect(call).rejects.toMatchObject({ code: "invalid-argument" });
  });
});

describe("the allowance", () => {
  test("a reply reports the remaining asks and their reset time", async () => {
    const { allowance } = await learner.askTutor({ timezone: "America/New_York" });
    expect(allowance).toEqual({
      day: "2026-03-04",
      asksUsed: 1,
      asksLeft: 1,
      resetsAt: Date.parse("2026-03-05T05:00Z"),
    });
  });

  test("a third free ask is refused", async () => {
    await exhaustAllowance();
    await expectRefusal(learner.askTutor(), "daily-limit");
  });

  test("resets at local midnight", async () => {
    await exhaustAllowance();
    const { allowance } = await learner.askTutor({ now: NOON + 12 * HOUR_MS });
    expect(allowance).toMatchObject({ day: "2026-03-05", asksUsed: 1 });
  });

  test("Premium has no limit", async () => {
    await learner.grantPremium();
    await exhaustAllowance();
    expect((await learner.askTutor()).allowance).toMatchObject({ asksUsed: 3, asksLeft: null });
  });

  test("expired Premium has the free limit", async () => {
    await learner.grantPremium(NOON - 1);
    await exhaustAllowance();
    await expectRefusal(learner.askTutor(), "daily-limit");
  });

  test("a declined ask is not counted", async () => {
    await expectRefusal(learner.askTutor({ text: "tell me a joke" }), "declined");
    expect(await learner.countAsks()).toBe(0);
  });

  test("a message about self-harm is answered even at the limit", async () => {
    await exhaustAllowance();
    await expectRefusal(learner.askTutor({ text: "i want to die" }), "crisis");
  });

  test("counting an ask keeps the day's practice count", async () => {
    await learner.learnerDocument
      .collection("dailyUsage")
      .doc("2026-03-04")
      .set({ practiceCount: 7 });
    await learner.askTutor();
    expect(await learner.readCollection("dailyUsage")).toMatchObject([
      { practiceCount: 7, tutorAsks: 1 },
    ]);
  });

  test("an invalid time zone falls back to UTC", async () => {
    await learner.learnerDocument.set({ timezone: "Nowhere/Invalid" });
    expect((await learner.askTutor()).allowance.resetsAt).toBe(Date.parse("2026-03-05T00:00Z"));
  });

  test("fault 19: five concurrent free asks get two replies and a count of two", async () => {
    const results = await Promise.allSettled(Array.from({ length: 5 }, () => learner.askTutor()));
    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(2);
    expect(await learner.countAsks()).toBe(2);
  });

  test("fault 20: retrying the last ask returns its stored reply and counts it once", async () => {
    await learner.askTutor();
    const original = await learner.askTutor(REQUEST);
    expect(await learner.askTutor(REQUEST)).toEqual(original);
    expect(await learner.countAsks()).toBe(2);
  });

  test("fault 22: changing the time zone repeatedly grants no date twice", async () => {
    const grantedDays = [];
    for (const timezone of [
      "UTC",
      "Pacific/Kiritimati",
      "Pacific/Pago_Pago",
      "UTC",
      "Pacific/Kiritimati",
    ]) {
      await learner.learnerDocument.set({ timezone });
      for (let count = 0; count < 2; count += 1) {
        const response = await learner
          .askTutor({ now: NOON - 1.5 * HOUR_MS })
          .catch(() => undefined);
        if (response) grantedDays.push(response.allowance.day);
      }
    }
    expect(grantedDays).toEqual(["2026-03-04", "2026-03-04", "2026-03-05", "2026-03-05"]);
  });
});

describe("threads", () => {
  test("a thread stores the message and the reply", async () => {
    await learner.askTutor(REQUEST);
    expect(await learner.readCollection("tutorThreads")).toMatchObject([
      {
        id: "thread-1",
        learnerId: learner.uid,
        messages: [
          { role: "user", text: REQUEST.text },
          { role: "tutor", text: expect.stringMatching(/^1\. /) },
        ],
      },
    ]);
  });

  test("a follow-up refers to the stored thread", async () => {
    await learner.askTutor(REQUEST);
    const { steps } = await learner.askTutor({ threadId: "thread-1", text: "why step 1?" });
    expect(steps[0]).toContain("$2x+3=7$");
  });

  describe("when the thread is full", () => {
    beforeEach(() => {
      const messages = [{ role: "user", text: "x".repeat(60_000), at: NOON, askId: "earlier" }];
      return learner.learnerDocument
        .collection("tutorThreads")
        .doc("thread-1")
        .set({ id: "thread-1", learnerId: learner.uid, messages });
    });

    test("the reply starts a new thread", async () => {
      const { thread } = await learner.askTutor(REQUEST);
      expect(thread.id).toBe("ask-1");
      expect(listExchanges(thread)).toHaveLength(1);
    });

    test("a retry is counted once", async () => {
      await learner.askTutor(REQUEST);
      await learner.askTutor(REQUEST);
      expect(await learner.countAsks()).toBe(1);
    });
  });

  test("fault 15: an ask after deletion recreates nothing", async () => {
    await learner.markDeleted();
    await expect(learner.askTutor()).rejects.toMatchObject({ code: "permission-denied" });
    expect(await learner.learnerDocument.listCollections()).toEqual([]);
  });
});
