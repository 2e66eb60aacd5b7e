import { fakeQuestions, MONDAY, progressAfter } from "../../../test/support/learning";
import { shiftDay } from "../learning/days";
import { planSet } from "../learning/set-plan";
import { updateCurrentItem } from "./session";
import { advanceSession, openSession } from "./session-flow";

const TUESDAY = shiftDay(MONDAY, 1);
const DRILL = { set: "drill", skillId: "slope" };
const CHAPTER_TEST = { set: "test", chapterId: 1 };
const RESULT = { answer: "1", correct: true, masteryBefore: 0, masteredBefore: false };

const progress = progressAfter([]);
const questions = fakeQuestions();

function startSession(request, { stored, day = MONDAY, source = questions } = {}) {
  const fresh = { id: stored ? "fresh" : "stored", day, plan: planSet(request, progress, 1) };
  return openSession(fresh, stored, progress.skills, source);
}

const gradeItem = (session) => updateCurrentItem(session, { result: RESULT });

function answerItems(session, count) {
  if (count === 0) return session;
  return answerItems(advanceSession(gradeItem(session), progress.skills, questions), count - 1);
}

describe("advanceSession", () => {
  test("does not skip an ungraded item", () => {
    const session = startSession(DRILL);
    expect(advanceSession(session, progress.skills, questions)).toBe(session);
  });

  test.each([
    [7, false],
    [8, true],
  ])("after %i answers of a drill, isFinished is %s", (count, isFinished) => {
    expect(answerItems(startSession(DRILL), count).isFinished).toBe(isFinished);
  });
});

describe("openSession", () => {
  test("finishes at once when the plan has no questions", () => {
    expect(startSession({ set: "review" })).toMatchObject({ isFinished: true, items: [] });
  });

  test("resumes the same day's drill at its open item", () => {
    const stored = answerItems(startSession(DRILL), 3);
    expect(startSession(DRILL, { stored })).toBe(stored);
  });

  test("moves past a graded item, so it cannot be answered twice", () => {
    const { items } = startSession(DRILL, { stored: gradeItem(startSession(DRILL)) });
    expect(items.map(({ result }) => result)).toEqual([RESULT, undefined]);
  });

  test("restarts a drill on a later day", () => {
    const stored = answerItems(startSession(DRILL), 3);
    expect(startSession(DRILL, { stored, day: TUESDAY }).id).toBe("fresh");
  });

  test("restarts a drill whose last item is graded", () => {
    const stored = gradeItem(answerItems(startSession(DRILL), 7));
    expect(startSession(DRILL, { stored }).id).toBe("fresh");
  });

  test("restarts a drill when the requested count differs", () => {
    expect(startSession({ ...DRILL, count: 3 }, { stored: startSession(DRILL) }).plan.size).toBe(3);
  });

  test.each([{ hintsShown: 1 }, { stepsShown: true }, { workLines: ["2x=4"] }])(
    "keeps an item with %j on a later day",
    (changes) => {
      const stored = updateCurrentItem(startSession(DRILL), changes);
      expect(startSession(DRILL, { stored, day: TUESDAY })).toBe(stored);
    },
  );

  test("resumes a chapter test on a later day", () => {
    const stored = answerItems(startSession(CHAPTER_TEST), 3);
    expect(startSession(CHAPTER_TEST, { stored, day: TUESDAY })).toBe(stored);
  });

  test("finishes a chapter test that was left at its last feedback", () => {
    const stored = gradeItem(answerItems(startSession(CHAPTER_TEST), 9));
    expect(startSession(CHAPTER_TEST, { stored })).toMatchObject({
      id: "stored",
      isFinished: true,
    });
  });

  test("restarts when a stored question's template no longer exists", () => {
    const source = { ...questions, questionById: () => undefined };
    const stored = startSession(CHAPTER_TEST);
    expect(startSession(CHAPTER_TEST, { stored, source }).id).toBe("fresh");
  });
});
