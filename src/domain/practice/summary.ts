import { SKILL_IDS, type Question, type SkillId } from "../models/course";
import type { TurnResult } from "./sitting";

export interface Answered extends TurnResult {
  readonly question: Question;
}

export interface SkillTally extends Pick<TurnResult, "masteryBefore" | "masteredBefore"> {
  readonly skillId: SkillId;
  readonly asked: number;
  readonly right: number;
}

export function countRight(answers: readonly Answered[]): number {
  return answers.filter(({ correct }) => correct).length;
}

/** The skills that a set touched, in course order, each as it stood before its first question. */
export function tallyBySkill(answers: readonly Answered[]): SkillTally[] {
  return SKILL_IDS.flatMap((skillId) => {
    const own = answers.filter(({ question }) => question.skillId === skillId);
    if (!own[0]) return [];
    const { masteryBefore, masteredBefore } = own[0];
    return { skillId, asked: own.length, right: countRight(own), masteryBefore, masteredBefore };
  });
}
