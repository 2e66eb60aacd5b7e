import { nextQuestion } from "../learning/next-question";
import type { QuestionSource } from "../learning/question-source";
import type { SkillTable } from "../models/progress";
import {
  appendItem,
  finishSession,
  getCurrentItem,
  getHelpUsage,
  type PracticeSession,
  type SessionItem,
} from "./session";
import { listAnswers } from "./summary";

type NewSession = Pick<PracticeSession, "id" | "day" | "plan">;

function appendNextQuestion(
  session: PracticeSession,
  skills: SkillTable,
  source: QuestionSource,
): PracticeSession {
  const asked = listAnswers(session.items, source).map(({ question }) => question);
  const next = nextQuestion(session.plan, asked, skills, source);
  return next ? appendItem(session, next) : finishSession(session);
}

/** Returns `session` unchanged unless its current item is graded, so a double tap skips nothing. */
export function advanceSession(
  session: PracticeSession,
  skills: SkillTable,
  source: QuestionSource,
): PracticeSession {
  return getCurrentItem(session)?.result ? appendNextQuestion(session, skills, source) : session;
}

function hasUngradedInput(item: SessionItem): boolean {
  const { hintsUsed, usedSteps } = getHelpUsage(item);
  return !item.result && (hintsUsed > 0 || usedSteps || item.workLines.length > 0);
}

function canResume(stored: PracticeSession, fresh: NewSession, source: QuestionSource): boolean {
  const item = getCurrentItem(stored);
  // An app update may have removed a template.
  if (!item || !stored.items.every(({ questionId }) => source.questionById(questionId))) {
    return false;
  }
  const { mode, size } = stored.plan;
  if (mode === "test" || hasUngradedInput(item)) return true;
  const isFullyAnswered = item.result !== undefined && stored.items.length === size;
  // A review's size is the due count, which the stored session's own answers have lowered.
  const isSameSize = mode === "review" || size === fresh.plan.size;
  return stored.day === fresh.day && isSameSize && !isFullyAnswered;
}

/** Resumes `stored` if it is still valid, and otherwise starts `fresh` at its first question. */
export function openSession(
  fresh: NewSession,
  stored: PracticeSession | undefined,
  skills: SkillTable,
  source: QuestionSource,
): PracticeSession {
  if (stored && canResume(stored, fresh, source)) return advanceSession(stored, skills, source);
  return appendNextQuestion({ ...fresh, items: [], isFinished: false }, skills, source);
}
