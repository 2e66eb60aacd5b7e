import { memoize } from "es-toolkit/function";
import { templatesOf } from "../../src/content/catalog";
import { midnightOf, shiftDay } from "../../src/domain/learning/days";
import { applyAttempt, emptyFold, type FoldState } from "../../src/domain/learning/fold";
import { preferring } from "../../src/domain/learning/question-source";
import { dueReviews } from "../../src/domain/learning/review";
import { listSkills } from "../../src/domain/learning/skills";
import type { Attempt } from "../../src/domain/models/attempt";
import type { SkillId } from "../../src/domain/models/course";
import type { DayKey } from "../../src/domain/models/day";
import { questionId } from "../../src/domain/models/question-id";
import { Random } from "../../src/domain/random";

const ATTEMPTS_PER_SKILL = 36;
const ACCURACY_PERCENT = 84;
const DAILY_START_MS = 16 * 3_600_000;
const ANSWER_MS = 30_000;

interface HistoryOptions {
  /** The history ends on the day before. */
  readonly today: DayKey;
  readonly days: number;
  readonly attempts: number;
  readonly seed?: number;
}

/** Generated answers are numbers, so multiple-choice templates are excluded. */
const getTypedTemplates = memoize((skillId: SkillId) =>
  templatesOf(skillId).filter(({ kind }) => kind !== "choice"),
);

/** Among the first `skillCount` skills: an unread lesson, else a due review or a drill. */
function selectNextTask(
  state: FoldState,
  day: DayKey,
  skillCount: number,
  random: Random,
): Pick<Attempt, "mode" | "skillId" | "reviewOf"> {
  const skills = listSkills(state.skills)
    .slice(0, skillCount)
    .filter(({ skillId }) => getTypedTemplates(skillId).length > 0);
  const unread = skills.find((skill) => !skill.lessonDone);
  if (unread) return { mode: "lessonCheck", skillId: unread.skillId };
  const [due] = dueReviews(state.reviews, day);
  if (due && random.coin())
    return { mode: "review", skillId: due.skillId, reviewOf: due.questionId };
  const { skillId } = random.pick(preferring(skills, (skill) => skill.state !== "mastered"));
  return { mode: "drill", skillId };
}

/** Generates `attempts` synthetic attempts in course order, spread evenly over `days`. */
export function makeHistory({ today, days, attempts, seed = 1 }: HistoryOptions): Attempt[] {
  const random = new Random(seed);
  const perDay = attempts / days;
  let state = emptyFold();

  return Array.from({ length: attempts }, (_, index) => {
    const dayIndex = Math.floor(index / perDay);
    const day = shiftDay(today, dayIndex - days);
    const at =
      midnightOf(day).getTime() +
      DAILY_START_MS +
      Math.round((index - dayIndex * perDay) * ANSWER_MS);
    const task = selectNextTask(state, day, 1 + Math.floor(index / ATTEMPTS_PER_SKILL), random);
    const template = random.pick(getTypedTemplates(task.skillId));
    const correct = random.int(1, 100) <= ACCURACY_PERCENT;
    const [mistakeId] = correct ? [] : template.mistakes;
    const attempt: Attempt = {
      ...task,
      ...(mistakeId && { mistakeId }),
      id: `seeded-${seed}-${index}`,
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
