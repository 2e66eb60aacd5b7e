import {
  attempt,
  attempts,
  MONDAY,
  placed,
  premium,
  progressAfter,
} from "../../../test/support/learning";
import { SKILL_IDS } from "../models/course";
import { shiftDay } from "./days";
import { buildExamPlan } from "./exam-plan";
import { allowancesFor, FREE } from "./tier";

const PREMIUM = allowancesFor(premium(MONDAY, "2027-01-01"), 0);
const EXAM = { date: "2026-03-23", chapterIds: [1, 2] };
const FINAL = { date: "2026-03-09", chapterIds: [1, 2, 3, 4, 5, 6, 7] };

const planOn = (day, history, exam = EXAM, allowances = FREE) =>
  buildExamPlan(exam, progressAfter(history, day), allowances);
const outline = ({ items }) =>
  items.map(({ kind, reason, skillId, questions }) =>
    [reason ?? kind, skillId, questions].filter(Boolean).join(" "),
  );

/** Does what an item asks, getting every fifth question wrong. */
function follow(item, day, history) {
  const { kind, skillId, questions } = item;
  if (kind === "lesson") return [attempt({ mode: "lessonCheck", skillId, day })];
  const due = progressAfter(history, day).dueReviews;
  return Array.from({ length: questions }, (_, index) => {
    const fields =
      kind === "review"
        ? { mode: "review", reviewOf: due[index].questionId, skillId: due[index].skillId }
        : { skillId };
    return attempt({ ...fields, day, correct: (history.length + index) % 5 > 0 });
  });
}

test("a new learner starts with lessons, each followed by its drill", () => {
  const plan = planOn(MONDAY, []);
  expect(plan).toMatchObject({ daysLeft: 21, skillsLeft: 6, tooShort: false });
  expect(outline(plan)).toEqual([
    "lesson number-operations",
    "new number-operations 8",
    "lesson expressions",
    "new expressions 8",
  ]);
});

test("reviews come first, then the weakest skills, then the next lesson", () => {
  const history = [...attempts(6), ...attempts(2, { correct: false })];
  expect(outline(planOn("2026-03-03", history))).toEqual([
    "review 2",
    "weak number-operations 4",
    "lesson expressions",
    "new expressions 8",
  ]);
});

test("placed skills are confirmed, from the day of the placement", () => {
  const exam = { ...EXAM, chapterIds: [3] };
  expect(outline(planOn(MONDAY, [attempt(), placed(SKILL_IDS)], exam))).toEqual([
    "confirm linear-inequalities 4",
    "confirm compound-inequalities 4",
  ]);
});

test("each day's plan fits 20 questions, holds still as it is ticked off, and gets her ready", () => {
  const history = [];
  for (let day = MONDAY; day < EXAM.date; day = shiftDay(day, 1)) {
    const morning = planOn(day, history);
    expect(
      morning.items.reduce((total, item) => total + (item.questions ?? 0), 0),
    ).toBeLessThanOrEqual(20);
    morning.items.forEach((item, index) => {
      history.push(...follow(item, day, history));
      const now = planOn(day, history);
      expect(outline(now)).toEqual(outline(morning));
      expect(now.items.map(({ done }) => done)).toEqual(
        morning.items.map((_, other) => other <= index),
      );
    });
  }
  const { skills } = progressAfter(history);
  expect(SKILL_IDS.filter((id) => skills[id].everPassed)).toEqual(SKILL_IDS.slice(0, 6));
});

test("a week is too short for the whole course at 20 a day, and Premium raises the pace", () => {
  expect(planOn(MONDAY, [], FINAL)).toMatchObject({
    questionsPerDay: 20,
    daysNeeded: 14,
    tooShort: true,
  });
  expect(planOn(MONDAY, [], FINAL, PREMIUM)).toMatchObject({
    questionsPerDay: 40,
    tooShort: false,
  });
  expect(planOn("2026-03-07", [], FINAL, PREMIUM)).toMatchObject({
    questionsPerDay: 60,
    tooShort: true,
  });
});

test("the day of the exam has only a warm-up, and the days after it nothing", () => {
  expect(outline(planOn(EXAM.date, attempts(8)))).toEqual(["refresh number-operations 4"]);
  expect(planOn("2026-03-24", attempts(8))).toMatchObject({
    daysLeft: -1,
    items: [],
    tooShort: false,
  });
});
