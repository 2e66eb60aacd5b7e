import type { QuestionSource } from "../learning/question-source";
import { SKILL_IDS, type Question, type SkillId } from "../models/course";
import type { ItemResult, SessionItem } from "./session";

export interface AnsweredQuestion extends ItemResult {
  readonly question: Question;
}

interface SkillResult extends Pick<ItemResult, "masteryBefore" | "masteredBefore"> {
  readonly skillId: SkillId;
  readonly questionCount: number;
  readonly correctCount: number;
}

/** Joins each graded item, which stores only an id, to its question. */
export function listAnswers(
  items: readonly SessionItem[],
  source: QuestionSource,
): AnsweredQuestion[] {
  return items.flatMap(({ questionId, result }) => {
    const question = source.questionById(questionId);
    return question && result ? { question, ...result } : [];
  });
}

export function countCorrect(answers: readonly AnsweredQuestion[]): number {
  return answers.filter(({ correct }) => correct).length;
}

/** One result per skill, in course order. `masteryBefore` precedes the skill's first answer. */
export function summarizeBySkill(answers: readonly AnsweredQuestion[]): SkillResult[] {
  return SKILL_IDS.flatMap((skillId) => {
    const skillAnswers = answers.filter(({ question }) => question.skillId === skillId);
    if (!skillAnswers[0]) return [];
    const { masteryBefore, masteredBefore } = skillAnswers[0];
    return {
      skillId,
      questionCount: skillAnswers.length,
      correctCount: countCorrect(skillAnswers),
      masteryBefore,
      masteredBefore,
    };
  });
}
