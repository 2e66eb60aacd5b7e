import type { Tone } from "../../constants/theme";
import type { Progress } from "../../domain/learning/progress";
import { STREAK_GOAL } from "../../domain/learning/streak";
import type { Question } from "../../domain/models/course";
import type { SkillProgress } from "../../domain/models/progress";
import type { ItemResult } from "../../domain/practice/session";
import type { Markup } from "../../domain/typeset/markup";
import { describeMasteryGoal } from "../course/wording";
import type { IconName } from "../ui/Icon";

interface VerdictStyle {
  readonly label: string;
  readonly icon: IconName;
  readonly tone: Tone;
}

/** A wrong answer takes the warning tone, never the danger tone: it is not an error. */
export function getVerdictStyle(correct: boolean): VerdictStyle {
  return correct
    ? { label: "Correct", icon: "check", tone: "accent" }
    : { label: "Not quite", icon: "x", tone: "warning" };
}

/** Undefined unless the answer has just mastered `skill`, or `skill` has slipped below mastery. */
export function describeMasteryChange(
  skill: SkillProgress,
  result: ItemResult,
): string | undefined {
  if (skill.state === "mastered" && !result.masteredBefore) return "You mastered this skill!";
  return skill.state === "learning" && skill.everPassed ? describeMasteryGoal(skill) : undefined;
}

/** Undefined unless the latest answer is the one that met today's streak goal. */
export function describeStreakChange({ questionsToday, streak }: Progress): string | undefined {
  if (questionsToday !== STREAK_GOAL) return undefined;
  return `That's ${STREAK_GOAL} today: day ${streak.current} of your streak.`;
}

export function describeRightAnswer({ answer, choices }: Question): Markup {
  return `The answer was ${choices ? answer : `$${answer}$`}`;
}
