import type { Attempt } from "../models/attempt";
import { SKILL_IDS, type ChapterId, type SkillId } from "../models/course";
import { SKILLS, skillOutline, skillsOfChapter } from "../models/outline";
import type { SkillProgress, SkillTable } from "../models/progress";
import { finishLesson, gradeSkill, placeSkill } from "./mastery";

export const LAST_CHAPTER: ChapterId = 7;

function tableOf(skillFor: (skillId: SkillId) => SkillProgress): SkillTable {
  return Object.fromEntries(SKILL_IDS.map((id) => [id, skillFor(id)])) as SkillTable;
}

export function untouchedSkills(): SkillTable {
  return tableOf((skillId) => ({
    skillId,
    mastery: 0,
    state: skillOutline(skillId).prerequisites.length > 0 ? "locked" : "new",
    everPassed: false,
    lessonDone: false,
    attempts: 0,
    correct: 0,
    lastPracticedAt: null,
  }));
}

/** The skills of the given chapters, or all of them, in course order. */
export function listSkills(skills: SkillTable, chapterIds?: readonly ChapterId[]): SkillProgress[] {
  return SKILLS.filter(({ chapterId }) => chapterIds?.includes(chapterId) ?? true).map(
    ({ id }) => skills[id],
  );
}

function inCourseOrder(a: SkillProgress, b: SkillProgress): number {
  return SKILL_IDS.indexOf(a.skillId) - SKILL_IDS.indexOf(b.skillId);
}

export function weakestFirst(a: SkillProgress, b: SkillProgress): number {
  return a.mastery - b.mastery || inCourseOrder(a, b);
}

export function stalestFirst(a: SkillProgress, b: SkillProgress): number {
  return (a.lastPracticedAt ?? 0) - (b.lastPracticedAt ?? 0) || inCourseOrder(a, b);
}

export function missingPrerequisites(skills: SkillTable, skillId: SkillId): SkillId[] {
  return skillOutline(skillId).prerequisites.filter((id) => !skills[id].everPassed);
}

function unlock(skills: SkillTable): SkillTable {
  return tableOf((id) => {
    const opens = skills[id].state === "locked" && missingPrerequisites(skills, id).length === 0;
    return opens ? { ...skills[id], state: "new" } : skills[id];
  });
}

export function updateSkills(skills: SkillTable, attempt: Attempt): SkillTable {
  if (attempt.mode === "placement") {
    const placed = (attempt.correct && attempt.placedSkillIds) || [];
    return unlock(tableOf((id) => (placed.includes(id) ? placeSkill(skills[id]) : skills[id])));
  }
  const before = skills[attempt.skillId];
  const after = attempt.mode === "lessonCheck" ? finishLesson(before) : gradeSkill(before, attempt);
  const updated = { ...skills, [attempt.skillId]: after };
  return after.everPassed === before.everPassed ? updated : unlock(updated);
}

/** The skill behind Home's Continue card. With none left, it offers mixed practice. */
export function continueSkill(skills: SkillTable, startChapter: number): SkillId | undefined {
  const unpassed = SKILLS.filter(({ id }) => !skills[id].everPassed);
  const next =
    unpassed.find(({ chapterId }) => chapterId >= startChapter) ??
    unpassed[0] ??
    [...skillsOfChapter(LAST_CHAPTER), ...SKILLS].find(({ id }) => skills[id].state !== "mastered");
  return next?.id;
}
