import { useEffect, useState } from "react";
import { timedBest } from "../../domain/learning/scores";
import { planSet, type SetRequest } from "../../domain/learning/set-plan";
import type { Question } from "../../domain/models/course";
import { findLikelyMistake } from "../../domain/practice/likely-mistake";
import {
  getCurrentItem,
  getHelpUsage,
  getSessionKey,
  setSecondsLeft,
  updateCurrentItem,
  type ItemResult,
  type PracticeSession,
  type SessionItem,
} from "../../domain/practice/session";
import { advanceSession, openSession } from "../../domain/practice/session-flow";
import type { Submission } from "../../domain/practice/submission";
import { listAnswers, type AnsweredQuestion } from "../../domain/practice/summary";
import { useServices } from "../services-context";
import { useProgress, useRemaining, useSettings } from "../use-record";
import { createSeed } from "./create-seed";
import { createCachedSource, useQuestionPrefetch } from "./question-cache";
import { useAnswerCue } from "./use-answer-cue";

export interface CurrentQuestion {
  readonly question: Question;
  readonly item: SessionItem;
  /** The item's result, defined only after its attempt is stored. */
  readonly feedback?: ItemResult;
}

export interface PracticeSet {
  readonly request: SetRequest;
  readonly session: PracticeSession;
  readonly answers: readonly AnsweredQuestion[];
  /** Undefined once the set is finished or `limit` has stopped it. */
  readonly current?: CurrentQuestion;
  readonly limit?: "daily" | "sample";
  /** True from a submission until its attempt is stored. */
  readonly isSaving: boolean;
  readonly updateItem: (changes: Partial<SessionItem>) => void;
  readonly submitAnswer: (submission: Submission) => Promise<void>;
  readonly showNextQuestion: () => void;
  readonly restartSet: () => void;
  readonly startTimer: () => void;
  readonly updateTimer: (secondsLeft: number) => void;
}

/** Runs one set. `request` and `stored` are read on mount, so key the caller by the session key. */
export function usePracticeSet(request: SetRequest, stored?: PracticeSession): PracticeSet {
  const { record, sync, today, newId } = useServices();
  const { skills, scores } = useProgress();
  const { timedSeconds } = useSettings();
  const remaining = useRemaining();
  const playCue = useAnswerCue();
  const [source, setSource] = useState(createCachedSource);

  const createSession = (resumable?: PracticeSession): PracticeSession => {
    const { day, progress } = today.get();
    const fresh = { id: newId(), day, plan: planSet(request, progress, createSeed()) };
    return openSession(fresh, resumable, progress.skills, source);
  };

  const [session, setSession] = useState(() => createSession(stored));
  const [isSaving, setIsSaving] = useState(false);
  useQuestionPrefetch(session, skills, source);

  const sessionKey = getSessionKey(request);
  const item = getCurrentItem(session);
  const question = item && source.questionById(item.questionId);
  const answers = listAnswers(session.items, source);

  const isSampleUsed = request.set === "sample" && scores.samplesTaken.includes(request.chapterId);
  const reachedLimit = isSampleUsed ? "sample" : remaining.practice === 0 ? "daily" : undefined;
  // The answer that reaches a limit gets its feedback first.
  const limit = item?.result || session.plan.size === 0 ? undefined : reachedLimit;
  const feedback = isSaving ? undefined : item?.result;
  const current = item && question && !limit ? { question, item, feedback } : undefined;
  const hasEnded = !current && answers.length > 0;

  useEffect(() => {
    void record.drafts.write(sessionKey, session.isFinished ? null : session);
  }, [record, sessionKey, session]);

  useEffect(() => {
    if (hasEnded) void sync.run();
  }, [hasEnded, sync]);

  const updateItem = (changes: Partial<SessionItem>): void =>
    setSession((previous) => updateCurrentItem(previous, changes));

  // Reads the store because `skills` is stale when this follows an awaited attempt.
  const showNextQuestion = (): void =>
    setSession((previous) => advanceSession(previous, today.get().progress.skills, source));

  const submitAnswer = async (submission: Submission): Promise<void> => {
    if (!item || !question) return;
    const { id: questionId, skillId } = question;
    const { answer, correct } = submission;
    const { mode, testKind } = session.plan;
    const { mastery, state } = skills[skillId];
    const mistake = findLikelyMistake(question, submission, item.workLines);

    setIsSaving(true);
    updateItem({
      result: {
        answer,
        correct,
        mistake,
        masteryBefore: mastery,
        masteredBefore: state === "mastered",
      },
    });
    await record.recordAttempt({
      ...submission,
      ...getHelpUsage(item),
      questionId,
      skillId,
      mode,
      testKind,
      reviewOf: item.reviewOf,
      setId: mode === "timed" || mode === "test" ? session.id : undefined,
      timedSeconds: session.timer?.seconds,
      mistakeId: mistake?.id,
    });
    setIsSaving(false);
    playCue(correct);
    if (mode === "timed") showNextQuestion();
  };

  const startTimer = (): void => {
    if (session.timer || !question) return;
    const previousBest = timedBest(scores, question.skillId, timedSeconds);
    setSession({
      ...session,
      timer: { seconds: timedSeconds, secondsLeft: timedSeconds, previousBest },
    });
  };

  const restartSet = (): void => {
    setSession(createSession());
    setSource(createCachedSource());
  };

  return {
    request,
    session,
    answers,
    current,
    limit,
    isSaving,
    updateItem,
    submitAnswer,
    showNextQuestion,
    startTimer,
    updateTimer: (secondsLeft) => setSession((previous) => setSecondsLeft(previous, secondsLeft)),
    restartSet,
  };
}
