import { partition } from "es-toolkit/array";
import type { ChapterId } from "../models/course";
import type { SkillProgress, SkillTable } from "../models/progress";
import { isPassed } from "./mastery";
import { preferring } from "./question-source";
import { listSkills, weakestFirst } from "./skills";

const GAP_SKILL_COUNT = 3;

/** Every skill is in one of the three lists. Readiness predicts no exam score. */
export interface Readiness {
  readonly ready: readonly SkillProgress[];
  /** Placed, and not practised since. */
  readonly unconfirmed: readonly SkillProgress[];
  /** Weakest first. */
  readonly belowMastery: readonly SkillProgress[];
}

export function getReadiness(skills: SkillTable, chapterIds?: readonly ChapterId[]): Readiness {
  const all = listSkills(skills, chapterIds);
  return {
    ready: all.filter((skill) => isPassed(skill) && skill.attempts > 0),
    unconfirmed: all.filter((skill) => isPassed(skill) && skill.attempts === 0),
    belowMastery: all.filter((skill) => !isPassed(skill)).sort(weakestFirst),
  };
}

/**
 * The weakest unlocked skills. Started skills come first, because a new skill's mastery of 0 shows
 * no weakness. With every skill passed, it returns the least certain ones.
 */
export function selectGapSkills(
  skills: SkillTable,
  chapterIds?: readonly ChapterId[],
): SkillProgress[] {
  const { belowMastery, unconfirmed, ready } = getReadiness(skills, chapterIds);
  if (belowMastery.length === 0) {
    return [...unconfirmed, ...[...ready].sort(weakestFirst)].slice(0, GAP_SKILL_COUNT);
  }
  const unlocked = preferring(belowMastery, ({ state }) => state !== "locked");
  const [started, unstarted] = partition(unlocked, ({ state }) => state === "learning");
  return [...started, ...unstarted].slice(0, GAP_SKILL_COUNT);
}
