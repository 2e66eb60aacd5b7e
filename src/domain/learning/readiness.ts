import type { ChapterId } from "../models/course";
import type { SkillProgress, SkillTable } from "../models/progress";
import { isPassed } from "./mastery";
import { listSkills, weakestFirst } from "./skills";

/** Every skill is in one of the three lists. Readiness predicts no exam score. */
export interface Readiness {
  readonly ready: readonly SkillProgress[];
  /** Placed, and not practised since. */
  readonly unconfirmed: readonly SkillProgress[];
  /** Weakest first. */
  readonly belowMastery: readonly SkillProgress[];
}

export function readinessOf(skills: SkillTable, chapterIds?: readonly ChapterId[]): Readiness {
  const all = listSkills(skills, chapterIds);
  return {
    ready: all.filter((skill) => isPassed(skill) && skill.attempts > 0),
    unconfirmed: all.filter((skill) => isPassed(skill) && skill.attempts === 0),
    belowMastery: all.filter((skill) => !isPassed(skill)).sort(weakestFirst),
  };
}
