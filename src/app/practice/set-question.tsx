import type { ReactElement } from "react";
import { FormulaSheet } from "../../components/practice/FormulaSheet";
import { QuestionScreen } from "../../components/practice/QuestionScreen";
import { SetHeader } from "../../components/practice/SetHeader";
import { Verdict } from "../../components/practice/Verdict";
import { setHeading } from "../../components/practice/wording";
import { AppText } from "../../components/ui/AppText";
import { FORMULA_SHEET } from "../../content/formula-sheet";
import { skillOutline } from "../../domain/models/outline";
import type { OpenQuestion, PracticeSet } from "../../hooks/practice/use-practice-set";
import type { SavedAnswer } from "../../hooks/practice/use-saved-answer";
import { useProgress, useRemaining } from "../../hooks/use-record";
import { AskAfterwards } from "./ask-afterwards";
import { QuestionHelp } from "./question-help";

export interface AskingProps {
  readonly set: PracticeSet;
  readonly current: OpenQuestion;
  readonly savedAnswer: SavedAnswer;
}

export function SetQuestion({ set, current, savedAnswer }: AskingProps): ReactElement {
  const { skills } = useProgress();
  const left = useRemaining().practice;
  const { request, sitting, answers, change, submit, next } = set;
  const { question, turn, feedback } = current;
  const { label, tone } = setHeading(request);
  const number = sitting.turns.length;
  const total = sitting.plan.size ?? number;

  const header = (
    <SetHeader
      label={Number.isFinite(left) ? `${label} · ${left} left today` : label}
      title={request.set === "sample" ? "Sample question" : `Question ${number} of ${total}`}
      tone={tone}
      done={answers.length}
      total={total}
      right={
        <FormulaSheet
          formulas={FORMULA_SHEET}
          chapterId={skillOutline(question.skillId).chapterId}
        />
      }
    />
  );

  const help =
    sitting.plan.mode === "test" ? (
      <AppText variant="caption" color="muted" center>
        In a test, the steps come after you answer.
      </AppText>
    ) : (
      <QuestionHelp question={question} turn={turn} savedAnswer={savedAnswer} onChange={change} />
    );

  return (
    <QuestionScreen
      header={header}
      question={question}
      help={help}
      savedAnswer={savedAnswer}
      onSubmit={submit}
      feedback={
        feedback && {
          result: feedback,
          more: (
            <AskAfterwards questionId={question.id} answer={feedback.answer} work={turn.work} />
          ),
          footer: (
            <Verdict
              correct={feedback.correct}
              mastery={{ skill: skills[question.skillId], from: feedback.masteryBefore }}
              next={{ label: "Next", onPress: next }}
            />
          ),
        }
      }
    />
  );
}
