import type { SkillProgress } from "../models/progress";

/** A skill starts with its lesson, unless the learner has placed out of it or begun to drill. */
export function needsLesson({ lessonDone, everPassed, attempts }: SkillProgress): boolean {
  return !lessonDone && !everPassed && attempts === 0;
}
