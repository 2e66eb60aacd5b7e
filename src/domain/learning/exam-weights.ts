import type { ChapterId, SkillId } from "../models/course";
import { SKILLS } from "../models/outline";
import type { Random } from "../random";

/**
 * Each skill's percentage of a practice exam on the whole course: a blend of second-hand summaries
 * of the New York Regents and Texas STAAR blueprints, which stress quadratics and exponentials.
 */
const EXAM_WEIGHTS: Readonly<Record<SkillId, number>> = {
  "number-operations": 1,
  expressions: 2,
  "real-numbers": 4,
  "two-step-equations": 2,
  "multi-step-equations": 4,
  "formulas-proportions": 3,
  "linear-inequalities": 3,
  "compound-inequalities": 2,
  functions: 5,
  slope: 4,
  "graphing-lines": 4,
  "writing-lines": 4,
  "systems-substitution": 4,
  "systems-elimination": 3,
  "inequality-systems": 4,
  "exponent-rules": 4,
  "polynomial-operations": 4,
  factoring: 5,
  "solving-quadratics": 11,
  "quadratic-graphs": 7,
  "linear-word-problems": 6,
  "exponential-models": 8,
  "data-problems": 6,
};

/**
 * The skill of each question, in course order. Evenly spaced picks along the weights, from a random
 * start, give each skill its share rounded up or down, and its exact share over many exams.
 */
export function examSkills(
  size: number,
  chapterIds: readonly ChapterId[],
  random: Random,
): SkillId[] {
  const tickets = SKILLS.filter(({ chapterId }) => chapterIds.includes(chapterId)).flatMap(
    ({ id }) => new Array<SkillId>(EXAM_WEIGHTS[id]).fill(id),
  );
  const start = random.int(0, tickets.length - 1);
  return Array.from({ length: size }, (_, index) => start + index * tickets.length).flatMap(
    (position) => tickets[Math.floor(position / size)] ?? [],
  );
}
