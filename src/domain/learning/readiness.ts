import type { ChapterId } from "../models/course";
import type { SkillProgress, SkillTable } from "../models/progress";
import { isPassed } from "./mastery";
import { listSkills, weakestFirst } from "./skills";

const GAP_SKILLS = 3;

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

/** The weakest skills that are open to her, or with no gap left, the least certain ones. */
export function selectGapSkills(skills: SkillTable): SkillProgress[] {
  const { belowMastery, unconfirmed, ready } = getReadiness(skills);
  const open = belowMastery.filter(({ state }) => state !== "locked");
  const candidates = open.length > 0 ? open : [...unconfirmed, ...[...ready].sort(weakestFirst)];
  return candidates.slice(0, GAP_SKILLS);
}
