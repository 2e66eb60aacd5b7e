import { templatesOf } from "../../src/content/catalog";
import { midnightOf, shiftDay } from "../../src/domain/learning/days";
import { applyAttempt, emptyFold, type FoldState } from "../../src/domain/learning/fold";
import { preferring } from "../../src/domain/learning/question-source";
import { dueReviews } from "../../src/domain/learning/review";
import { listSkills } from "../../src/domain/learning/skills";
import type { Attempt } from "../../src/domain/models/attempt";
import type { DayKey } from "../../src/domain/models/day";
import { questionId } from "../../src/domain/models/question-id";
import { Random } from "../../src/domain/random";

const ATTEMPTS_PER_SKILL = 36;
const PERCENT_RIGHT = 84;
const AFTER_SCHOOL_MS = 16 * 3_600_000;
const ANSWER_MS = 30_000;

interface HistoryOptions {
  /** The history ends on the day before. */
  readonly today: DayKey;
  readonly days: number;
  readonly attempts: number;
  readonly seed?: number;
}

/** The lesson of a skill just reached, then some reviews, and drills on whatever is not mastered. */
function nextTask(
  state: FoldState,
  day: DayKey,
  reached: number,
  random: Random,
): Pick<Attempt, "mode" | "skillId" | "reviewOf"> {
  const skills = listSkills(state.skills).slice(0, reached);
  const unread = skills.find((skill) => !skill.lessonDone);
  if (unread) return { mode: "lessonCheck", skillId: unread.skillId };
  const [due] = dueReviews(state.reviews, day);
  if (due && random.coin())
    return { mode: "review", skillId: due.skillId, reviewOf: due.questionId };
  const { skillId } = random.pick(preferring(skills, (skill) => skill.state !== "mastered"));
  return { mode: "drill", skillId };
}

/** A made-up learner who works through the course a little each day. */
export function makeHistory({ today, days, attempts, seed = 1 }: HistoryOptions): Attempt[] {
  const random = new Random(seed);
  const perDay = attempts / days;
  let state = emptyFold();

  return Array.from({ length: attempts }, (_, index) => {
    const dayIndex = Math.floor(index / perDay);
    const day = shiftDay(today, dayIndex - days);
    const at =
      midnightOf(day).getTime() +
      AFTER_SCHOOL_MS +
      Math.round((index - dayIndex * perDay) * ANSWER_MS);
    const task = nextTask(state, day, 1 + Math.floor(index / ATTEMPTS_PER_SKILL), random);
    const template = random.pick(templatesOf(task.skillId).filter(({ kind }) => kind !== "choice"));
    const correct = random.int(1, 100) <= PERCENT_RIGHT;
    const [mistakeId] = correct ? [] : template.mistakes;
    const attempt: Attempt = {
      ...task,
      ...(mistakeId && { mistakeId }),
      id: `made-up-${seed}-${index}`,
      questionId: questionId(template.id, random.seed()),
      answer: String(random.signed(11, 40)),
      correct,
      hintsUsed: Number(random.int(1, 12) === 1),
      usedSteps: false,
      ms: ANSWER_MS,
      at,
      day,
      order: at,
      resetCount: 0,
    };
    state = applyAttempt(state, attempt);
    return attempt;
  });
}
