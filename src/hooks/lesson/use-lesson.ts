import { useState } from "react";
import * as v from "valibot";
import type { LessonCard, Skill } from "../../domain/models/course";
import { likelyMistake } from "../../domain/practice/likely-mistake";
import type { GradedAnswer, Submission } from "../../domain/practice/submission";
import { useAnswerCue } from "../practice/use-answer-cue";
import { useServices } from "../services-context";
import { useDraft } from "../use-draft";

/** The open card, and how many steps of each card have been revealed. */
const placeSchema = v.object({ index: v.number(), steps: v.record(v.string(), v.number()) });

export interface Lesson {
  readonly card: LessonCard;
  readonly index: number;
  readonly stepsShown: number;
  /** Answering the check question, rightly or not, finishes the lesson. */
  readonly result?: GradedAnswer;
  readonly turnTo: (index: number) => void;
  readonly revealStep: () => void;
  readonly submit: (submission: Submission) => Promise<void>;
}

/** Undefined until her place in the lesson has been read. */
export function useLesson({ id: skillId, lessonCards }: Skill): Lesson | undefined {
  const { record } = useServices();
  const cue = useAnswerCue();
  const { loaded, value, save, clear } = useDraft(`lesson.${skillId}`, placeSchema);
  const [result, setResult] = useState<GradedAnswer>();
  const steps = value?.steps ?? {};
  const last = lessonCards.length - 1;
  const index = result ? last : Math.min(value?.index ?? 0, last);
  const card = lessonCards[index];
  if (!loaded || !card) return undefined;
  const stepsShown = Math.min(steps[card.id] ?? 0, card.steps.length);

  const submit = async (submission: Submission): Promise<void> => {
    if (!card.question) return;
    await record.recordAttempt({
      ...submission,
      questionId: card.question.id,
      skillId,
      mode: "lessonCheck",
      hintsUsed: 0,
      usedSteps: false,
    });
    setResult({ ...submission, mistake: likelyMistake(card.question, submission) });
    clear();
    cue(submission.correct);
  };

  return {
    card,
    index,
    stepsShown,
    result,
    submit,
    turnTo: (next) => save({ index: next, steps }),
    revealStep: () => save({ index, steps: { ...steps, [card.id]: stepsShown + 1 } }),
  };
}
