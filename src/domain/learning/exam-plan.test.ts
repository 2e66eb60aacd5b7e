import { median, range } from "es-toolkit/math";
import {
  attempt,
  attempts,
  MONDAY,
  placed,
  premium,
  progressAfter,
} from "../../../test/support/learning";
import { SKILL_IDS } from "../models/course";
import { Random } from "../random";
import { shiftDay } from "./days";
import { buildExamPlan } from "./exam-plan";
import { applyAttempt, emptyFold } from "./fold";
import { progressOn } from "./progress";
import { allowancesFor, FREE } from "./tier";

const PREMIUM = allowancesFor(premium(MONDAY, "2027-01-01"), 0);
const EXAM = { date: "2026-03-23", chapterIds: [1, 2] };
const FINAL = { date: "2026-03-09", chapterIds: [1, 2, 3, 4, 5, 6, 7] };

const getPlan = (day, history, exam = EXAM, allowances = FREE) =>
  buildExamPlan(exam, progressAfter(history, day), allowances);
const summarizeItems = ({ items }) =>
  items.map(({ kind, reason, skillId, questions }) =>
    [reason ?? kind, skillId, questions].filter(Boolean).join(" "),
  );

/** The attempts that complete `item`. `isCorrect` receives each question's index. */
function completeItem({ kind, skillId, questions }, { today: day, dueReviews }, isCorrect) {
  if (kind === "lesson") return [attempt({ mode: "lessonCheck", skillId, day })];
  return range(questions).map((index) => {
    const review = kind === "review" && dueReviews[index];
    const fields = review
      ? { mode: "review", reviewOf: review.questionId, skillId: review.skillId }
      : { skillId };
    return attempt({ ...fields, day, correct: isCorrect(index) });
  });
}

test("a new learner starts with lessons, each followed by its drill", () => {
  const plan = getPlan(MONDAY, []);
  expect(plan).toMatchObject({ daysLeft: 21, skillsLeft: 6, tooShort: false });
  expect(summarizeItems(plan)).toEqual([
    "lesson number-operations",
    "new number-operations 8",
    "lesson expressions",
    "new expressions 8",
  ]);
});

test("reviews come first, then the weakest skills, then the next lesson", () => {
  const history = [...attempts(6), ...attempts(2, { correct: false })];
  expect(summarizeItems(getPlan("2026-03-03", history))).toEqual([
    "review 2",
    "weak number-operations 4",
    "lesson expressions",
    "new expressions 8",
  ]);
});

test("placed skills are confirmed, from the day of the placement", () => {
  const exam = { ...EXAM, chapterIds: [3] };
  expect(summarizeItems(getPlan(MONDAY, [attempt(), placed(SKILL_IDS)], exam))).toEqual([
    "confirm linear-inequalities 4",
    "confirm compound-inequalities 4",
  ]);
});

test("each day's plan fits 20 questions, keeps its order as items complete, and passes every skill", () => {
  const history = [];
  for (let day = MONDAY; day < EXAM.date; day = shiftDay(day, 1)) {
    const initialPlan = getPlan(day, history);
    expect(
      initialPlan.items.reduce((total, item) => total + (item.questions ?? 0), 0),
    ).toBeLessThanOrEqual(20);
    initialPlan.items.forEach((item, index) => {
      const isCorrect = (offset) => (history.length + offset) % 5 > 0;
      history.push(...completeItem(item, progressAfter(history, day), isCorrect));
      const currentPlan = getPlan(day, history);
      expect(summarizeItems(currentPlan)).toEqual(summarizeItems(initialPlan));
      expect(currentPlan.items.map(({ done }) => done)).toEqual(
        initialPlan.items.map((_, other) => other <= index),
      );
    });
  }
  const { skills } = progressAfter(history);
  expect(SKILL_IDS.filter((id) => skills[id].everPassed)).toEqual(SKILL_IDS.slice(0, 6));
});

test.each([
  ["free", MONDAY, { questionsPerDay: 20, daysNeeded: 23, tooShort: true }],
  ["free", "2026-02-14", { daysLeft: 23, daysNeeded: 23, tooShort: false }],
  ["free", "2026-02-15", { daysLeft: 22, daysNeeded: 23, tooShort: true }],
  ["premium", MONDAY, { questionsPerDay: 60, daysNeeded: 8, tooShort: true }],
  ["premium", "2026-02-27", { questionsPerDay: 46, daysNeeded: 10, tooShort: false }],
])("the %s plan for the whole course on %s is %j", (tier, day, expected) => {
  expect(getPlan(day, [], FINAL, tier === "free" ? FREE : PREMIUM)).toMatchObject(expected);
});

test.each([
  ["the start of daylight saving", "2026-03-07", "2026-03-09"],
  ["the end of daylight saving", "2026-10-31", "2026-11-02"],
  ["the year's end", "2026-12-31", "2027-01-02"],
])("fault 18: daysLeft counts calendar days across %s", (_, today, date) => {
  expect(getPlan(today, [], { ...EXAM, date }).daysLeft).toBe(2);
});

test("a due question that is missed again in a drill leaves the plan", () => {
  const miss = { questionId: "number-operations.1a:0", correct: false };
  const history = [attempt(miss), attempt({ ...miss, day: "2026-03-03" })];
  expect(summarizeItems(getPlan("2026-03-03", history))).not.toContain("review 1");
});

test("exam day has only a warm-up", () => {
  expect(summarizeItems(getPlan(EXAM.date, attempts(8)))).toEqual(["refresh number-operations 4"]);
});

test("the plan is empty after the exam", () => {
  expect(getPlan("2026-03-24", attempts(8))).toMatchObject({
    daysLeft: -1,
    items: [],
    tooShort: false,
  });
});

/** Days until a free learner with 85% accuracy who follows the plan has passed every skill. */
function simulateDaysNeeded(exam, seed) {
  const random = new Random(seed);
  const isCorrect = () => random.int(1, 100) <= 85;
  let state = emptyFold();
  for (let dayCount = 0; ; dayCount++) {
    const progress = progressOn(state, shiftDay(MONDAY, dayCount));
    const { items, skillsLeft, daysLeft } = buildExamPlan(exam, progress, FREE);
    if (skillsLeft === 0 || daysLeft === 0) return dayCount;
    state = items
      .flatMap((item) => completeItem(item, progress, isCorrect))
      .reduce(applyAttempt, state);
  }
}

test.each([[[1, 2]], [FINAL.chapterIds]])(
  "daysNeeded for chapters %j is within 25%% of the simulated median",
  (chapterIds) => {
    const exam = { date: "2026-06-01", chapterIds };
    const simulated = median(range(1, 16).map((seed) => simulateDaysNeeded(exam, seed)));
    const { daysNeeded } = getPlan(MONDAY, [], exam);
    expect(Math.abs(daysNeeded - simulated) / simulated).toBeLessThanOrEqual(0.25);
  },
);
