import type { ChapterId, Question, SkillId } from "../models/course";
import { SKILLS } from "../models/outline";
import { Random } from "../random";
import { nearestTo, preferring, type QuestionSource } from "./question-source";
import { LAST_CHAPTER } from "./skills";

/** Each group gets one question, in this order, and a right answer places its skills. */
export const PLACEMENT_GROUPS: readonly (readonly SkillId[])[] = [
  ["number-operations", "expressions"],
  ["real-numbers"],
  ["two-step-equations", "multi-step-equations", "formulas-proportions"],
  ["linear-inequalities", "compound-inequalities"],
  ["functions"],
  ["slope", "graphing-lines", "writing-lines"],
  ["systems-substitution", "systems-elimination"],
  ["inequality-systems"],
  ["exponent-rules"],
  ["polynomial-operations", "factoring"],
  ["solving-quadratics", "quadratic-graphs"],
  ["linear-word-problems"],
  ["exponential-models"],
  ["data-problems"],
];

export const PLACEMENT_LENGTH = PLACEMENT_GROUPS.length;
const MISSES_THAT_END = 3;

export interface PlacementQuestion {
  readonly question: Question;
  /** The skills that a right answer places. */
  readonly skillIds: readonly SkillId[];
}

export interface PlacementResult {
  readonly startChapter: ChapterId;
  readonly placedSkillIds: readonly SkillId[];
}

/**
 * The question that follows these results, in which a skip is false, or undefined when the test is
 * over. The same results and seed give the same question, so a test can be resumed.
 */
export function nextPlacementQuestion(
  results: readonly boolean[],
  seed: number,
  source: QuestionSource,
): PlacementQuestion | undefined {
  const skillIds = PLACEMENT_GROUPS[results.length];
  const missesInARow = results.length - 1 - results.lastIndexOf(true);
  if (!skillIds || missesInARow >= MISSES_THAT_END) return undefined;

  const typed = skillIds
    .flatMap((id) => source.templatesOf(id))
    .filter(({ kind }) => kind !== "choice");
  const difficulty = results[results.length - 1] ? 3 : 2;
  const templates = nearestTo(
    difficulty,
    preferring(typed, (template) => template.placement),
  );
  const random = new Random(seed + results.length);
  return { question: source.makeQuestion(random.pick(templates).id, random.seed()), skillIds };
}

export function placementResult(results: readonly boolean[]): PlacementResult {
  const placedSkillIds = PLACEMENT_GROUPS.filter((_, index) => results[index]).flat();
  const firstUnplaced = SKILLS.find(({ id }) => !placedSkillIds.includes(id));
  return { startChapter: firstUnplaced?.chapterId ?? LAST_CHAPTER, placedSkillIds };
}
