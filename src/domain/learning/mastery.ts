import type { Attempt, AttemptMode } from "../models/attempt";
import type { SkillProgress } from "../models/progress";

export const MASTERED_FROM = 80;
const SLIPS_BELOW = 65;
const ATTEMPTS_TO_MASTER = 8;

type Graded = Pick<Attempt, "correct" | "hintsUsed" | "usedSteps">;

/** Only graded attempts touch mastery, the daily limit, the streak and Smart Review. */
export function isGraded(mode: AttemptMode): boolean {
  return mode !== "placement" && mode !== "lessonCheck";
}

export function isPassed({ state }: Pick<SkillProgress, "state">): boolean {
  return state === "mastered" || state === "placed";
}

function scoreInQuarters({ correct, hintsUsed, usedSteps }: Graded): number {
  if (!correct) return 0;
  if (usedSteps) return 1;
  return hintsUsed > 0 ? 2 : 4;
}

/** round(0.7 × old + 30 × score), in tenths: floating point would round 59.5 down. */
export function nextMastery(old: number, answer: Graded): number {
  const tenths = 7 * old + 75 * scoreInQuarters(answer);
  return Math.floor((tenths + 5) / 10);
}

export function gradeSkill(skill: SkillProgress, attempt: Attempt): SkillProgress {
  const mastery = nextMastery(skill.mastery, attempt);
  const attempts = skill.attempts + 1;
  const holds = isPassed(skill) && mastery >= SLIPS_BELOW;
  const masters = mastery >= MASTERED_FROM && attempts >= ATTEMPTS_TO_MASTER;
  return {
    ...skill,
    mastery,
    attempts,
    state: masters ? "mastered" : holds ? skill.state : "learning",
    everPassed: skill.everPassed || masters,
    correct: skill.correct + Number(attempt.correct),
    lastPracticedAt: attempt.at,
  };
}

/** A retaken placement never lowers progress. */
export function placeSkill(skill: SkillProgress): SkillProgress {
  if (skill.state === "mastered") return skill;
  const mastery = Math.max(skill.mastery, MASTERED_FROM);
  return { ...skill, mastery, state: "placed", everPassed: true };
}

export function finishLesson(skill: SkillProgress): SkillProgress {
  return { ...skill, lessonDone: true, state: isPassed(skill) ? skill.state : "learning" };
}

/** How many right answers in a row, without help, make the skill mastered. */
export function answersToMaster(skill: SkillProgress): number {
  if (skill.state === "mastered") return 0;
  const unaided = { correct: true, hintsUsed: 0, usedSteps: false };
  let answers = 0;
  for (let mastery = skill.mastery; mastery < MASTERED_FROM; answers++) {
    mastery = nextMastery(mastery, unaided);
  }
  return Math.max(1, answers, ATTEMPTS_TO_MASTER - skill.attempts);
}
