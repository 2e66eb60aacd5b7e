import { useEffect, useState } from "react";
import { timedBest } from "../../domain/learning/scores";
import type { SetRequest } from "../../domain/learning/set-plan";
import type { Question } from "../../domain/models/course";
import { likelyMistake } from "../../domain/practice/likely-mistake";
import {
  changeTurn,
  currentTurn,
  endSitting,
  helpTaken,
  setName,
  type Sitting,
  type Turn,
  type TurnResult,
} from "../../domain/practice/sitting";
import type { Submission } from "../../domain/practice/submission";
import type { Answered } from "../../domain/practice/summary";
import { useServices } from "../services-context";
import { useProgress, useRemaining, useSettings } from "../use-record";
import { createSittingRunner } from "./sitting-runner";
import { useAnswerCue } from "./use-answer-cue";

export interface OpenQuestion {
  readonly question: Question;
  readonly turn: Turn;
  /** Its result, once that is safely stored. */
  readonly feedback?: TurnResult;
}

export interface PracticeSet {
  readonly request: SetRequest;
  readonly sitting: Sitting;
  readonly answers: readonly Answered[];
  /** Missing once the set is over or a limit has stopped it. */
  readonly current?: OpenQuestion;
  readonly limit?: "daily" | "sample";
  readonly change: (change: Partial<Turn>) => void;
  readonly submit: (submission: Submission) => Promise<void>;
  readonly next: () => void;
  readonly restart: () => void;
  readonly startClock: () => void;
  readonly tick: (secondsLeft: number) => void;
}

/** Runs one set. `request` and `stored` are read once, so key its owner by the set's name. */
export function usePracticeSet(request: SetRequest, stored: Sitting | undefined): PracticeSet {
  const services = useServices();
  const { record, sync } = services;
  const { skills, scores } = useProgress();
  const { timedSeconds } = useSettings();
  const remaining = useRemaining();
  const cue = useAnswerCue();
  const [runner] = useState(() => createSittingRunner(request, services));
  const [sitting, setSitting] = useState(() => runner.open(stored));
  const [saving, setSaving] = useState(false);

  const name = setName(request);
  const turn = currentTurn(sitting);
  const question = turn && runner.questionOf(turn.questionId);
  const answers = runner.answersOf(sitting.turns);

  const sampleTaken = request.set === "sample" && scores.samplesTaken.includes(request.chapterId);
  const limitMet = sampleTaken ? "sample" : remaining.practice === 0 ? "daily" : undefined;
  // The answer that meets a limit gets its feedback first.
  const limit = turn?.result || sitting.plan.size === 0 ? undefined : limitMet;
  const feedback = saving ? undefined : turn?.result;
  const current = turn && question && !limit ? { question, turn, feedback } : undefined;
  const finished = !current && answers.length > 0;

  useEffect(() => {
    void record.drafts.write(name, sitting.over ? null : sitting);
  }, [record, name, sitting]);

  useEffect(() => {
    if (finished) void sync.run();
  }, [finished, sync]);

  const submit = async (submission: Submission): Promise<void> => {
    if (!turn || !question) return;
    const { id: questionId, skillId } = question;
    const { answer, correct } = submission;
    const { mode, testKind } = sitting.plan;
    const { mastery, state } = skills[skillId];
    const mistake = likelyMistake(question, submission);
    const result = {
      answer,
      correct,
      mistake,
      masteryBefore: mastery,
      masteredBefore: state === "mastered",
    };

    setSaving(true);
    setSitting((before) => changeTurn(before, { result }));
    await record.recordAttempt({
      ...submission,
      ...helpTaken(turn),
      questionId,
      skillId,
      mode,
      testKind,
      reviewOf: turn.reviewOf,
      setId: mode === "timed" || mode === "test" ? sitting.id : undefined,
      timedSeconds: sitting.round?.seconds,
      mistakeId: mistake?.id,
    });
    setSaving(false);
    cue(correct);
    if (mode === "timed") setSitting(runner.advance);
  };

  const startClock = (): void => {
    if (sitting.round || !question) return;
    const bestBefore = timedBest(scores, question.skillId, timedSeconds);
    setSitting({
      ...sitting,
      round: { seconds: timedSeconds, secondsLeft: timedSeconds, bestBefore },
    });
  };

  const tick = (secondsLeft: number): void =>
    setSitting((before) => {
      const after = { ...before, round: before.round && { ...before.round, secondsLeft } };
      return secondsLeft > 0 ? after : endSitting(after);
    });

  return {
    request,
    sitting,
    answers,
    current,
    limit,
    submit,
    startClock,
    tick,
    change: (change) => setSitting((before) => changeTurn(before, change)),
    next: () => setSitting(runner.advance),
    restart: () => setSitting(runner.open()),
  };
}
