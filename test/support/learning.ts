import { shiftDay } from "../../src/domain/learning/days";
import { foldAttempts } from "../../src/domain/learning/fold";
import { progressOn } from "../../src/domain/learning/progress";

export const MONDAY = "2026-03-02";

let made = 0;

/** A right, unaided drill answer that comes after every one made before it. */
export function attempt(fields = {}) {
  made += 1;
  const skillId = fields.skillId ?? "number-operations";
  return {
    id: `attempt-${made}`,
    questionId: `${skillId}.1a:${made}`,
    skillId,
    mode: "drill",
    answer: "1",
    correct: true,
    hintsUsed: 0,
    usedSteps: false,
    ms: 5000,
    at: made,
    day: MONDAY,
    order: made,
    resetCount: 0,
    ...fields,
  };
}

export const attempts = (count, fields) => Array.from({ length: count }, () => attempt(fields));

export const placed = (placedSkillIds, fields) =>
  attempt({ mode: "placement", placedSkillIds, ...fields });

/** Five answers on each of some consecutive days. */
export const activeDays = (first, days) =>
  Array.from({ length: days }, (_, index) => attempts(5, { day: shiftDay(first, index) })).flat();

export const progressAfter = (history, today = MONDAY, entitlement = null) =>
  progressOn(foldAttempts(history), today, entitlement);

/** An entitlement from noon on one local day to noon on another. */
export function premium(from, to, status = "active") {
  const noon = (day) => new Date(`${day}T12:00`).getTime();
  const premiumPeriods = [{ from: noon(from), to: noon(to) }];
  return { productId: "monthly", period: "month", status, expiresAt: noon(to), premiumPeriods };
}

/** Each skill has a typed template "a" and a choice template "b" at each difficulty. */
export function fakeQuestions({ variants = 1000 } = {}) {
  const templatesOf = (skillId) =>
    [1, 2, 3].flatMap((difficulty) =>
      ["a", "b"].map((name) => ({
        id: `${skillId}.${difficulty}${name}`,
        skillId,
        difficulty,
        kind: name === "a" ? "numeric" : "choice",
        placement: difficulty > 1,
        chapterTest: difficulty > 1,
        timed: difficulty === 1,
        mistakes: difficulty === 3 && name === "b" ? ["sign-slip"] : [],
      })),
    );
  const makeQuestion = (templateId, seed) => {
    const info = templatesOf(templateId.split(".")[0]).find(({ id }) => id === templateId);
    const stem = `${templateId} number ${seed % variants}`;
    return info && { ...info, id: `${templateId}:${seed}`, template: templateId, stem };
  };
  const questionById = (id) => makeQuestion(id.split(":")[0], Number(id.split(":")[1]));
  return { templatesOf, makeQuestion, questionById };
}
