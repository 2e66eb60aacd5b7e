import type { Tone } from "../../constants/theme";
import { isMistakeId, MISTAKES } from "../../domain/algebra/mistakes/catalog";
import { TEST_SIZES } from "../../domain/learning/scores";
import type { SetRequest } from "../../domain/learning/set-plan";
import { FREE } from "../../domain/learning/tier";
import { skillOutline } from "../../domain/models/outline";
import type { SkillTable } from "../../domain/models/progress";
import type { PracticeSession } from "../../domain/practice/session";
import {
  countCorrect,
  summarizeBySkill,
  type AnsweredQuestion,
} from "../../domain/practice/summary";
import { formatCount } from "../../domain/words";
import { chapterTitle, masteryAdvice } from "../course/wording";
import type { Limit } from "./PremiumSheet";
import type { Score } from "./ScoreCard";

export const LIMITS: Readonly<Record<"daily" | "sample" | "exam" | "targeted", Limit>> = {
  daily: {
    title: "Daily limit reached",
    message: `You've answered today's ${FREE.practicePerDay} free questions. More arrive at midnight, and lessons and Check my work stay open.`,
    offer: "Premium has unlimited practice and tutor asks.",
    declineLabel: "Come back tomorrow",
  },
  sample: {
    title: "The full test is in Premium",
    message: "You've answered this chapter's free sample question.",
    offer: `Premium gives you all ${TEST_SIZES.chapter} questions, a score and results by skill.`,
    declineLabel: "Not now",
  },
  targeted: {
    title: "Targeted sets are in Premium",
    message: "You can still drill any skill from the course.",
    offer: "Premium builds sets from your weakest skills and your recurring mistakes.",
    declineLabel: "Not now",
  },
  exam: {
    title: "Practice exams are in Premium",
    message: "Your exam plan, lessons and daily practice stay free.",
    offer: `Premium adds a ${TEST_SIZES.exam}-question exam with results by skill.`,
    declineLabel: "Not now",
  },
};

export function getSetHeading(request: SetRequest): { label: string; title: string; tone?: Tone } {
  switch (request.set) {
    case "drill":
    case "timed": {
      const { title, chapterId } = skillOutline(request.skillId);
      return { label: request.set === "drill" ? "Drill" : "Timed fluency", title, tone: chapterId };
    }
    case "test":
    case "sample":
      return {
        label: `Chapter ${request.chapterId} test`,
        title: chapterTitle(request.chapterId),
        tone: request.chapterId,
      };
    case "review":
      return { label: "Review", title: "Smart Review" };
    case "mixed":
      return { label: "Mixed set", title: "Mixed practice" };
    case "gap":
      return { label: "Close the gap", title: "Your weakest skills" };
    case "mistake":
      return {
        label: "Fix a mistake",
        title: isMistakeId(request.mistakeId) ? MISTAKES[request.mistakeId].title : "Practice",
      };
    case "exam":
      return { label: "Exam", title: "Practice exam" };
  }
}

const STRONG_SHARE = 0.7;

export function describeScore(
  { timer, plan, isFinished }: PracticeSession,
  answers: readonly AnsweredQuestion[],
  skills: SkillTable,
): Score {
  const score = { right: countCorrect(answers), asked: answers.length };
  const missed = score.asked - score.right;

  if (timer) {
    const isRecord = score.right > timer.previousBest;
    const best = Math.max(score.right, timer.previousBest);
    const note = `Personal best: ${best} in ${timer.seconds} s`;
    return isRecord
      ? { ...score, icon: "award", title: "New personal best", note }
      : { ...score, icon: "clock", title: "Round over", note };
  }

  const tallies = summarizeBySkill(answers);
  const only = tallies.length === 1 && plan.mode === "drill" ? tallies[0] : undefined;
  if (only && !only.masteredBefore && skills[only.skillId].state === "mastered") {
    return {
      ...score,
      icon: "award",
      title: "Skill mastered",
      note: "You're ready for what comes next.",
    };
  }

  const misses =
    missed > 0
      ? `Smart Review brings back ${formatCount(missed, "question")} tomorrow.`
      : "Nothing to review.";
  const note = only ? masteryAdvice(skills[only.skillId]) : misses;
  if (!isFinished) return { ...score, icon: "moon", title: "Done for today", note };
  if (missed === 0) return { ...score, icon: "star", title: "Every one right", note };
  const strong = score.right >= STRONG_SHARE * score.asked;
  return strong
    ? { ...score, icon: "check", title: "Good work", note }
    : { ...score, icon: "trending-up", title: "Keep going", note };
}
