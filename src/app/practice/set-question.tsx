import type { ReactElement } from "react";
import { FormulaSheet } from "../../components/practice/FormulaSheet";
import { QuestionScreen } from "../../components/practice/QuestionScreen";
import { SetHeader } from "../../components/practice/SetHeader";
import { Verdict } from "../../components/practice/Verdict";
import { getSetHeading } from "../../components/practice/wording";
import { AppText } from "../../components/ui/AppText";
import { FORMULA_SHEET } from "../../content/formula-sheet";
import { skillOutline } from "../../domain/models/outline";
import type { CurrentQuestion, PracticeSet } from "../../hooks/practice/use-practice-set";
import type { SavedAnswer } from "../../hooks/practice/use-saved-answer";
import { useProgress, useRemaining } from "../../hooks/use-record";
import { AskAfterwards } from "./ask-afterwards";
import { QuestionHelp } from "./question-help";

export interface AskingProps {
  readonly set: PracticeSet;
  readonly current: CurrentQuestion;
  readonly savedAnswer: SavedAnswer;
}

export function SetQuestion({ set, current, savedAnswer }: AskingProps): ReactElement {
  const { skills } = useProgress();
  const left = useRemaining().practice;
  const { request, session, answers, updateItem, submitAnswer, showNextQuestion } = set;
  const { question, item, feedback } = current;
  const { label, tone } = getSetHeading(request);
  const number = session.items.length;
  const total = session.plan.size ?? number;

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
    session.plan.mode === "test" ? (
      <AppText variant="caption" color="muted" center>
        In a test, the steps come after you answer.
      </AppText>
    ) : (
      <QuestionHelp
        question={question}
        item={item}
        savedAnswer={savedAnswer}
        onChange={updateItem}
      />
    );

  return (
    <QuestionScreen
      header={header}
      question={question}
      help={help}
      savedAnswer={savedAnswer}
      onSubmit={submitAnswer}
      feedback={
        feedback && {
          result: feedback,
          more: (
            <AskAfterwards
              questionId={question.id}
              answer={feedback.answer}
              work={item.workLines}
            />
          ),
          footer: (
            <Verdict
              correct={feedback.correct}
              mastery={{ skill: skills[question.skillId], from: feedback.masteryBefore }}
              next={{ label: "Next", onPress: showNextQuestion }}
            />
          ),
        }
      }
    />
  );
}
