import * as v from "valibot";
import { MONDAY } from "../../../test/support/learning";
import {
  appendItem,
  getCurrentItem,
  getHelpUsage,
  getSessionKey,
  sessionSchema,
  setSecondsLeft,
  updateCurrentItem,
} from "./session";

const RESULT = { answer: "1", correct: true, masteryBefore: 0, masteredBefore: false };

/** A timed session with one graded item and one ungraded item. */
function createSession() {
  const empty = {
    id: "session",
    day: MONDAY,
    plan: { mode: "timed", size: null, slots: [{ skillId: "slope", difficulty: 2 }], seed: 1 },
    items: [],
    isFinished: false,
    timer: { seconds: 60, secondsLeft: 60, previousBest: 0 },
  };
  const graded = updateCurrentItem(appendItem(empty, { question: { id: "a" } }), {
    result: RESULT,
  });
  return appendItem(graded, { question: { id: "b" } });
}

test.each([
  [{ set: "drill", skillId: "slope" }, "set.drill.slope"],
  [{ set: "drill", skillId: "slope", count: 3 }, "set.drill.slope"],
  [{ set: "timed", skillId: "slope" }, "set.timed.slope"],
  [{ set: "test", chapterId: 2 }, "set.test.2"],
  [{ set: "sample", chapterId: 2 }, "set.sample.2"],
  [{ set: "mistake", mistakeId: "sign" }, "set.mistake.sign"],
  [{ set: "review", count: 3 }, "set.review"],
])("getSessionKey(%j) is %s", (request, expected) => {
  expect(getSessionKey(request)).toBe(expected);
});

test.each([
  [{}, 0, false],
  [{ hintsShown: 1 }, 1, false],
  [{ workLines: ["2x=4"] }, 0, false],
  [{ workCountsAsHint: true }, 1, false],
  [{ hintsShown: 2, workCountsAsHint: true }, 2, false],
  [{ stepsShown: true }, 0, true],
  [{ tutorOpened: true }, 0, true],
])("an item with %j has hintsUsed %i and usedSteps %s", (changes, hintsUsed, usedSteps) => {
  const item = getCurrentItem(updateCurrentItem(createSession(), changes));
  expect(getHelpUsage(item)).toEqual({ hintsUsed, usedSteps });
});

test("updateCurrentItem changes only the last item", () => {
  const { items } = updateCurrentItem(createSession(), { hintsShown: 2 });
  expect(items.map(({ hintsShown }) => hintsShown)).toEqual([0, 2]);
});

test("a session continues while secondsLeft is positive", () => {
  const session = setSecondsLeft(createSession(), 1);
  expect(session).toMatchObject({ isFinished: false, timer: { secondsLeft: 1 } });
});

test("a timeout finishes the session and drops the ungraded item", () => {
  const session = setSecondsLeft(createSession(), 0);
  expect(session).toMatchObject({ isFinished: true, items: [{ questionId: "a" }] });
});

test("a result that arrives after the timeout changes nothing", () => {
  const finished = setSecondsLeft(createSession(), 0);
  expect(updateCurrentItem(finished, { result: { ...RESULT, correct: false } })).toEqual(finished);
});

test("a session survives a round trip through JSON and its schema", () => {
  const session = createSession();
  expect(v.parse(sessionSchema, JSON.parse(JSON.stringify(session)))).toEqual(session);
});
