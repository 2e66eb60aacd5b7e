import { makeQuestion, templatesOf } from "../../src/content/catalog";
import { SKILL_IDS, type Question, type SkillId } from "../../src/domain/models/course";

export interface QuestionsRequest {
  readonly count: number;
}

/** Takes the skill's templates in turn, each time with a new seed. */
function drawQuestions(skillId: SkillId, count: number): Question[] {
  const templates = templatesOf(skillId);
  return Array.from({ length: count }, (_, seed) => seed).flatMap((seed) => {
    const template = templates[seed % templates.length];
    return template ? [makeQuestion(template.id, seed)] : [];
  });
}

export function questions({ count }: QuestionsRequest): { questions: Question[] } {
  if (!Number.isInteger(count) || count < 0) throw new Error("The count must be a whole number.");
  return { questions: SKILL_IDS.flatMap((skillId) => drawQuestions(skillId, count)) };
}
