import type { SkillTable } from "../../domain/models/progress";
import type { PracticeSession, SessionTimer } from "../../domain/practice/session";
import {
  countCorrect,
  summarizeBySkill,
  type AnsweredQuestion,
} from "../../domain/practice/summary";
import { formatCount } from "../../domain/words";
import { describeMasteryGoal } from "../course/wording";
import type { Score } from "./ScoreCard";

type Headline = Pick<Score, "icon" | "title" | "note">;

const GOOD_ACCURACY = 0.7;

function describeRound({ seconds, previousBest }: SessionTimer, correctCount: number): Headline {
  const best = Math.max(correctCount, previousBest);
  const note =
    best > 0
      ? `Personal best: ${best} in ${seconds} s`
      : "A drill, with no clock, is a good warm-up.";
  return correctCount > previousBest
    ? { icon: "award", title: "New personal best", note }
    : { icon: "clock", title: "Round over", note };
}

function describeSet(
  { plan, isFinished }: PracticeSession,
  answers: readonly AnsweredQuestion[],
  skills: SkillTable,
): Headline {
  const results = summarizeBySkill(answers);
  const drilled = results.length === 1 && plan.mode === "drill" ? results[0] : undefined;
  if (drilled && !drilled.masteredBefore && skills[drilled.skillId].state === "mastered") {
    return { icon: "award", title: "Skill mastered", note: "You're ready for what comes next." };
  }

  const correctCount = countCorrect(answers);
  const missCount = answers.length - correctCount;
  const reviewNote =
    missCount > 0
      ? `Smart Review brings back ${formatCount(missCount, "question")} tomorrow.`
      : "No misses to review.";
  const note = drilled ? describeMasteryGoal(skills[drilled.skillId]) : reviewNote;
  if (plan.testKind === "sample") return { icon: "clipboard", title: "Sample done", note };
  if (!isFinished) return { icon: "moon", title: "Done for today", note };
  if (missCount === 0) return { icon: "star", title: "Every one right", note };
  return correctCount / answers.length >= GOOD_ACCURACY
    ? { icon: "check", title: "Good work", note }
    : { icon: "trending-up", title: "Keep going", note };
}

export function describeScore(
  session: PracticeSession,
  answers: readonly AnsweredQuestion[],
  skills: SkillTable,
): Score {
  const correctCount = countCorrect(answers);
  const headline = session.timer
    ? describeRound(session.timer, correctCount)
    : describeSet(session, answers, skills);
  return { ...headline, correctCount, questionCount: answers.length };
}
