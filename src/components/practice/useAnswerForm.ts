import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { checkQuestion } from "../../domain/algebra/checking/check-question";
import type { Question } from "../../domain/models/course";
import type { AnswerStore, Submission } from "../../domain/practice/submission";
import { useMathEntry } from "../keypad/useMathEntry";

export interface AnswerFormOptions {
  readonly question: Question;
  readonly savedAnswer: AnswerStore;
  /** Called only for an answer that can be graded. */
  readonly onSubmit: (submission: Submission) => void;
}

export interface AnswerForm {
  readonly entry: ReturnType<typeof useMathEntry>;
  readonly choice: string;
  /** Why the last submission was not graded. */
  readonly refusal?: string;
  readonly choose: (choice: string) => void;
  readonly edit: (text: string) => void;
  readonly submit: () => void;
}

export function useAnswerForm({ question, savedAnswer, onSubmit }: AnswerFormOptions): AnswerForm {
  const entry = useMathEntry();
  const [questionId, setQuestionId] = useState(question.id);
  const [choice, setChoice] = useState(() => savedAnswer.read(question.id));
  const [refusal, setRefusal] = useState<string>();
  /** When the question appeared, until it is submitted: a second tap then finds nothing open. */
  const openSince = useRef<number>(undefined);

  // Reset in place and not by a key, because remounting the keypad would slow each new question.
  if (questionId !== question.id) {
    setQuestionId(question.id);
    setChoice(savedAnswer.read(question.id));
    setRefusal(undefined);
  }

  const open = useEffectEvent(() => {
    entry.setText(question.choices ? "" : savedAnswer.read(question.id));
    openSince.current = performance.now();
  });
  useLayoutEffect(() => open(), [question.id]);

  const edit = (answer: string): void => {
    setRefusal(undefined);
    savedAnswer.write(question.id, answer);
  };

  const choose = (answer: string): void => {
    setChoice(answer);
    edit(answer);
  };

  const submit = (): void => {
    if (openSince.current === undefined) return;
    const answer = question.choices ? choice : entry.getText();
    const checked = checkQuestion(question, answer);
    if ("message" in checked) return setRefusal(checked.message);
    const ms = Math.round(performance.now() - openSince.current);
    openSince.current = undefined;
    savedAnswer.write(question.id, "");
    onSubmit({ answer, correct: checked.verdict === "correct", ms });
  };

  return { entry, choice, refusal, choose, edit, submit };
}
