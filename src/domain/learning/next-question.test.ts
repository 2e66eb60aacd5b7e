import {
  attempt,
  attempts,
  fakeQuestions,
  placed,
  progressAfter,
} from "../../../test/support/learning";
import { SKILL_IDS } from "../models/course";
import { CHAPTERS, skillOutline, skillsOfChapter } from "../models/outline";
import { nextQuestion } from "./next-question";
import { planSet } from "./set-plan";
import { updateSkills } from "./skills";

/** Answers a whole set rightly, and returns what was asked. */
function play(request, { history = [], seed = 1, source = fakeQuestions(), most = 100 } = {}) {
  const progress = progressAfter(history, "2026-03-20");
  const plan = JSON.parse(JSON.stringify(planSet(request, progress, seed)));
  const asked = [];
  let { skills } = progress;
  for (let next; asked.length < most && (next = nextQuestion(plan, asked, skills, source));) {
    asked.push({ ...next.question, reviewOf: next.reviewOf });
    skills = updateSkills(skills, attempt({ skillId: next.question.skillId }));
  }
  return asked;
}

const each = (questions, field) => questions.map((question) => question[field]);
const distinct = (questions, field) => [...new Set(each(questions, field))];
const DRILL = { set: "drill", skillId: "slope" };

describe("a drill", () => {
  test("gets harder as mastery rises", () => {
    expect(each(play(DRILL), "difficulty")).toEqual([1, 1, 1, 2, 2, 3, 3, 3]);
  });

  test("never asks the same type twice running", () => {
    const types = each(play({ ...DRILL, count: 20 }), "template");
    expect(types).toHaveLength(20);
    expect(types.filter((type, index) => type === types[index - 1])).toEqual([]);
  });

  test("uses other types, and then ends, before it repeats a question", () => {
    const asked = play(DRILL, { source: fakeQuestions({ variants: 1 }) });
    expect([asked.length, distinct(asked, "stem").length]).toEqual([6, 6]);
  });
});

test("a timed round keeps to quick questions for as long as it lasts", () => {
  const asked = play({ set: "timed", skillId: "slope" }, { most: 60 });
  expect(distinct(asked, "stem")).toHaveLength(60);
  expect(distinct(asked, "timed")).toEqual([true]);
});

describe("a review", () => {
  const miss = (questionId, fields) =>
    attempt({ questionId, skillId: "slope", correct: false, ...fields });
  const review = (history) => play({ set: "review" }, { history });

  test("first repeats the missed question", () => {
    expect(review([miss("slope.3b:7")])).toMatchObject([
      { id: "slope.3b:7", reviewOf: "slope.3b:7" },
    ]);
  });

  test("later uses new numbers", () => {
    const [question] = review([
      miss("slope.3b:7"),
      attempt({ mode: "review", reviewOf: "slope.3b:7" }),
    ]);
    expect(question).toMatchObject({ template: "slope.3b", reviewOf: "slope.3b:7" });
    expect(question.id).not.toBe("slope.3b:7");
  });

  test("takes another question of the skill when the template is gone", () => {
    expect(review([miss("slope.gone:7")])).toMatchObject([
      { skillId: "slope", reviewOf: "slope.gone:7" },
    ]);
  });

  test("holds eight, the longest overdue first", () => {
    const asked = review([
      ...attempts(11, { correct: false }),
      miss("slope.1a:1", { day: "2026-02-01" }),
    ]);
    expect([asked.length, asked[0].id]).toEqual([8, "slope.1a:1"]);
  });

  test("is empty when nothing is due", () => {
    expect(review([])).toEqual([]);
  });
});

describe.each(CHAPTERS)("chapter $id", ({ id: chapterId }) => {
  test("has a test of ten questions that covers every skill", () => {
    const asked = play({ set: "test", chapterId });
    expect(distinct(asked, "stem")).toHaveLength(10);
    expect(distinct(asked, "skillId")).toEqual(each(skillsOfChapter(chapterId), "id"));
    expect(distinct(asked, "chapterTest")).toEqual([true]);
  });

  test("has one fixed sample question", () => {
    const sample = play({ set: "sample", chapterId });
    expect(sample).toHaveLength(1);
    expect(play({ set: "sample", chapterId }, { seed: 99, history: [placed(SKILL_IDS)] })).toEqual(
      sample,
    );
  });
});

describe("closing the gap", () => {
  test("mixes the three weakest unlocked skills, started ones first", () => {
    const history = [
      placed(["number-operations", "expressions"]),
      attempt({ skillId: "expressions", correct: false }),
      attempt({ skillId: "real-numbers" }),
    ];
    const asked = play({ set: "gap" }, { history });
    expect(asked).toHaveLength(12);
    expect(distinct(asked, "skillId")).toEqual([
      "real-numbers",
      "expressions",
      "two-step-equations",
    ]);
  });

  test("is limited to chapterIds, even when all of their skills are locked", () => {
    const asked = play({ set: "gap", chapterIds: [3] }, { history: [attempt()] });
    expect(distinct(asked, "skillId")).toEqual(["linear-inequalities", "compound-inequalities"]);
  });

  test("confirms placed skills when no gap is left", () => {
    const asked = play({ set: "gap" }, { history: [placed(SKILL_IDS), attempt()] });
    expect(distinct(asked, "skillId")).toEqual(SKILL_IDS.slice(1, 4));
  });
});

test("mixed practice keeps to the skills that she has met", () => {
  const met = ["expressions", "number-operations"];
  expect(distinct(play({ set: "mixed" }, { history: [placed(met)] }), "skillId").sort()).toEqual(
    met,
  );
  expect(distinct(play({ set: "mixed" }), "skillId")).toEqual(["number-operations"]);
});

test("a mistake's set mixes the type that she missed with those that invite the mistake", () => {
  const miss = attempt({
    questionId: "slope.2a:5",
    skillId: "slope",
    correct: false,
    mistakeId: "sign-slip",
  });
  const asked = play({ set: "mistake", mistakeId: "sign-slip" }, { history: [miss] });
  expect(distinct(asked, "stem")).toHaveLength(8);
  expect(distinct(asked, "template")).toEqual(["slope.2a", "slope.3b"]);
  expect(each(asked, "id")).not.toContain(miss.questionId);
});

describe("a practice exam", () => {
  const exams = Array.from({ length: 40 }, (_, seed) => play({ set: "exam" }, { seed }));

  test("has 30 questions and reaches every chapter", () => {
    for (const exam of exams) {
      expect(distinct(exam, "stem")).toHaveLength(30);
      expect(new Set(exam.map(({ skillId }) => skillOutline(skillId).chapterId)).size).toBe(7);
    }
  });

  test("gives about a quarter to quadratics and exponentials", () => {
    const heavy = ["solving-quadratics", "quadratic-graphs", "exponential-models"];
    const all = exams.flat();
    expect(all.filter(({ skillId }) => heavy.includes(skillId)).length / all.length).toBeCloseTo(
      0.26,
      1,
    );
    expect(distinct(all, "skillId")).toHaveLength(23);
  });

  test("keeps to the chapters of her exam", () => {
    const asked = play({ set: "exam", chapterIds: [3] });
    expect(asked).toHaveLength(30);
    expect(distinct(asked, "skillId").sort()).toEqual([
      "compound-inequalities",
      "linear-inequalities",
    ]);
  });
});
