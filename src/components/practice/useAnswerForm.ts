import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { checkQuestion } from "../../domain/algebra/checking/check-question";
import type { Question } from "../../domain/models/course";
import type { AnswerStore, Submission } from "../../domain/practice/submission";
import { useMathEntry, type MathEntry } from "../keypad/useMathEntry";

export interface AnswerFormOptions {
  readonly question: Question;
  readonly savedAnswer: AnswerStore;
  /** Called only for an answer that can be graded. */
  readonly onSubmit: (submission: Submission) => void;
}

export interface AnswerForm {
  readonly entry: MathEntry;
  readonly choice: string;
  /** Why the last submission was not graded. */
  readonly errorMessage?: string;
  readonly selectChoice: (choice: string) => void;
  readonly saveDraft: (text: string) => void;
  readonly submitAnswer: () => void;
}

export function useAnswerForm({ question, savedAnswer, onSubmit }: AnswerFormOptions): AnswerForm {
  const entry = useMathEntry();
  const [questionId, setQuestionId] = useState(question.id);
  const [choice, setChoice] = useState(() => savedAnswer.read(question.id));
  const [errorMessage, setErrorMessage] = useState<string>();
  /** When the question appeared. Undefined after submission, so a second tap submits nothing. */
  const startTime = useRef<number>(undefined);

  // Reset during render and not by a key, because remounting the keypad would slow each question.
  if (questionId !== question.id) {
    setQuestionId(question.id);
    setChoice(savedAnswer.read(question.id));
    setErrorMessage(undefined);
  }

  const startQuestion = useEffectEvent(() => {
    // The field stays hidden for a multiple-choice question, so it does not need to render.
    if (!question.choices) entry.setText(savedAnswer.read(question.id));
    startTime.current = performance.now();
  });
  useLayoutEffect(() => startQuestion(), [question.id]);

  const saveDraft = (answer: string): void => {
    setErrorMessage(undefined);
    savedAnswer.write(question.id, answer);
  };

  const selectChoice = (answer: string): void => {
    setChoice(answer);
    saveDraft(answer);
  };

  const submitAnswer = (): void => {
    if (startTime.current === undefined) return;
    // The field has rejected part of the input, and displays the reason itself.
    if (!question.choices && entry.getState().exceededLimit) return;
    const answer = question.choices ? choice : entry.getText();
    const checkResult = checkQuestion(question, answer);
    if ("message" in checkResult) return setErrorMessage(checkResult.message);
    const ms = Math.round(performance.now() - startTime.current);
    startTime.current = undefined;
    savedAnswer.write(question.id, "");
    onSubmit({ answer, correct: checkResult.verdict === "correct", ms });
  };

  return { entry, choice, errorMessage, selectChoice, saveDraft, submitAnswer };
}
