import { memoize } from "es-toolkit/function";
import { useEffect } from "react";
import * as catalog from "../../content/catalog";
import type { QuestionSource } from "../../domain/learning/question-source";
import type { SkillTable } from "../../domain/models/progress";
import { questionId } from "../../domain/models/question-id";
import type { PracticeSession } from "../../domain/practice/session";
import { advanceSession } from "../../domain/practice/session-flow";

/** Leaves time for the feedback and its worked steps to paint. */
const PREFETCH_DELAY_MS = 400;

/** Building a question runs the step engine, so one set builds each of its questions once. */
export function createCachedSource(): QuestionSource {
  const questionById = memoize(catalog.questionById);
  return {
    ...catalog,
    questionById,
    makeQuestion: (templateId, seed) =>
      questionById(questionId(templateId, seed)) ?? catalog.makeQuestion(templateId, seed),
  };
}

/** Builds the next question into the cache of `source` while the feedback is being read. */
export function useQuestionPrefetch(
  session: PracticeSession,
  skills: SkillTable,
  source: QuestionSource,
): void {
  useEffect(() => {
    const timeout = setTimeout(() => advanceSession(session, skills, source), PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [session, skills, source]);
}
