import type { QuestionSource } from "../learning/question-source";
import { SKILL_IDS, type LessonCard, type Skill, type SkillId } from "../models/course";

/** The course's lessons and questions. It is injected because the domain cannot import content. */
export interface CourseLibrary extends QuestionSource {
  getSkill(id: SkillId): Skill;
}

export interface SkillCard {
  readonly skill: Skill;
  readonly card: LessonCard;
}

/** Every lesson card of the course, except the check questions. */
export function listTeachingCards(library: CourseLibrary): SkillCard[] {
  return SKILL_IDS.map((id) => library.getSkill(id)).flatMap((skill) =>
    skill.lessonCards.filter(({ kind }) => kind !== "check").map((card) => ({ skill, card })),
  );
}
