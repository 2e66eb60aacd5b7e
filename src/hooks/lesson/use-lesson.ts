import { useState } from "react";
import * as v from "valibot";
import type { LessonCard, Skill } from "../../domain/models/course";
import { findLikelyMistake } from "../../domain/practice/likely-mistake";
import type { GradedAnswer, Submission } from "../../domain/practice/submission";
import { useAnswerCue } from "../practice/use-answer-cue";
import { useServices } from "../services-context";
import { useDraft } from "../use-draft";

/** The index of the open card, and the number of revealed steps by card id. */
const positionSchema = v.object({ index: v.number(), steps: v.record(v.string(), v.number()) });

interface Lesson {
  readonly card: LessonCard;
  readonly index: number;
  readonly stepsShown: number;
  /** Any graded answer to the check question finishes the lesson. */
  readonly result?: GradedAnswer;
  readonly openCard: (index: number) => void;
  readonly revealStep: () => void;
  readonly submitAnswer: (submission: Submission) => Promise<void>;
}

/** Returns undefined until the stored position has been read. */
export function useLesson({ id: skillId, lessonCards }: Skill): Lesson | undefined {
  const { record } = useServices();
  const playCue = useAnswerCue();
  const { loaded, value, save, clear } = useDraft(`lesson.${skillId}`, positionSchema);
  const [result, setResult] = useState<GradedAnswer>();
  const steps = value?.steps ?? {};
  const lastIndex = lessonCards.length - 1;
  const index = result ? lastIndex : Math.min(value?.index ?? 0, lastIndex);
  const card = lessonCards[index];
  if (!loaded || !card) return undefined;
  const stepsShown = Math.min(steps[card.id] ?? 0, card.steps.length);

  const submitAnswer = async (submission: Submission): Promise<void> => {
    if (!card.question) return;
    await record.recordAttempt({
      ...submission,
      questionId: card.question.id,
      skillId,
      mode: "lessonCheck",
      hintsUsed: 0,
      usedSteps: false,
    });
    setResult({ ...submission, mistake: findLikelyMistake(card.question, submission) });
    clear();
    playCue(submission.correct);
  };

  return {
    card,
    index,
    stepsShown,
    result,
    submitAnswer,
    openCard: (nextIndex) => save({ index: nextIndex, steps }),
    revealStep: () => save({ index, steps: { ...steps, [card.id]: stepsShown + 1 } }),
  };
}
